import { useTranslation } from 'react-i18next';

import Banner from '../../../components/Banner';
import Card from '../../../components/Card';
import DietBadges from '../../../components/DietBadges';
import Hint from '../../../components/Hint';
import ListRow from '../../../components/ListRow';
import SectionTitle from '../../../components/SectionTitle';
import { joinDetails } from '../../../utils/text';

export default function KitchenList({ rows, hasMenu }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('today.kitchenList')}</SectionTitle>
      {!hasMenu && <Banner icon="alert-outline" tone="warning" message={t('today.noMenu')} />}
      <Card gap="sm">
        {rows.length === 0 && <Hint>{t('today.emptyKitchenList')}</Hint>}
        {rows.map(({ student, conflicts }) => (
          <ListRow key={student.id} title={joinDetails(student.name, student.classroomName)}>
            <DietBadges student={student} conflicts={conflicts} />
          </ListRow>
        ))}
      </Card>
    </>
  );
}
