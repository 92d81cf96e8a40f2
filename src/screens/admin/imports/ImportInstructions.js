import { useTranslation } from 'react-i18next';

import Button from '../../../components/Button';
import Card from '../../../components/Card';
import IconTile from '../../../components/IconTile';
import ListRow from '../../../components/ListRow';
import { useServices } from '../../../contexts/ServicesContext';
import { useAction } from '../../../hooks/useAction';

// Excel needs a byte order mark to read a CSV as UTF-8.
const BYTE_ORDER_MARK = '\ufeff';

export default function ImportInstructions({ kind }) {
  const { t } = useTranslation();
  const { sharing } = useServices();
  const getText = (key) => t(`imports.${kind}.${key}`);
  const shareTemplate = useAction(() =>
    sharing.shareFile(getText('templateName'), `${BYTE_ORDER_MARK}${getText('template')}\n`),
  );
  return (
    <>
      <Card gap="sm">
        <ListRow
          leading={<IconTile icon="table-check" />}
          title={t('imports.requiredColumns')}
          subtitle={getText('required')}
        />
        <ListRow
          leading={<IconTile icon="table-plus" />}
          title={t('imports.optionalColumns')}
          subtitle={getText('optional')}
        />
        <ListRow
          leading={<IconTile icon="eye-check-outline" tone="success" />}
          title={t('imports.previewFirst')}
          subtitle={getText('effect')}
        />
      </Card>
      <Button
        variant="secondary"
        icon="share-variant-outline"
        label={t('imports.shareTemplate')}
        onPress={shareTemplate.run}
      />
    </>
  );
}
