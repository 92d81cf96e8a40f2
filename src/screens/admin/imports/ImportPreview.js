import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import PartialList from '../../../components/PartialList';
import Row from '../../../components/Row';
import SectionTitle from '../../../components/SectionTitle';
import { useFormatters } from '../../../contexts/ProfileContext';
import { listReportNotes, listReportSections } from '../../../utils/importReport';

export default function ImportPreview({ report }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const notes = listReportNotes(t, report);
  return (
    <>
      {notes.length > 0 && (
        <Banner icon="information-outline" tone="neutral" message={notes.join('\n')} />
      )}
      {listReportSections(t, formatDate, report).map(({ name, icon, tone, entries }) => (
        <Card key={name} stripeTone={tone} gap="xs">
          <Row gap="sm">
            <Icon name={icon} color={tone} />
            <SectionTitle color={tone} grow>
              {t(`imports.sections.${name}`, { count: entries.length })}
            </SectionTitle>
          </Row>
          <PartialList
            items={entries}
            renderItem={(entry, index) => <ListRow key={index} {...entry} />}
          />
        </Card>
      ))}
    </>
  );
}
