import { useTranslation } from 'react-i18next';

import IconButton from '../../../components/IconButton';
import IconTile from '../../../components/IconTile';
import RowCard from '../../../components/RowCard';
import { useFormatters } from '../../../contexts/ProfileContext';
import { joinDetails } from '../../../utils/text';

const TILES_BY_STATUS = {
  pending: { icon: 'file-clock-outline', tone: 'primary' },
  completed: { icon: 'file-delimited-outline', tone: 'success' },
  failed: { icon: 'file-alert-outline', tone: 'danger' },
};

export default function ExportRunRow({ run, onShare }) {
  const { t } = useTranslation();
  const { formatMonth, formatNumber, formatRecentInstant } = useFormatters();
  const title = formatMonth(run.month);
  return (
    <RowCard
      leading={<IconTile {...TILES_BY_STATUS[run.status]} />}
      title={title}
      subtitle={joinDetails(
        run.classroomName ?? t('common.wholeSchool'),
        t(`exports.statuses.${run.status}`, {
          count: run.rowCount,
          rowCount: formatNumber(run.rowCount),
        }),
        formatRecentInstant(run.createdAt),
      )}
      trailing={
        run.status !== 'failed' && (
          <IconButton
            icon="share-variant-outline"
            label={`${t('exports.share')}: ${title}`}
            isBusy={run.status === 'pending'}
            onPress={onShare}
          />
        )
      }
    />
  );
}
