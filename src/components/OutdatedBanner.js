import { useTranslation } from 'react-i18next';

import Banner from './Banner';
import { useFormatters } from '../contexts/ProfileContext';

/** Says that the screen shows cached content, and how old it is. */
export default function OutdatedBanner({ load }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  return (
    <Banner
      icon="cloud-off-outline"
      tone="neutral"
      message={t(load.isOnline ? 'common.offline.refreshFailed' : 'common.offline.cached', {
        time: formatDateTime(load.updatedAt, 'short'),
      })}
      actionLabel={t('common.retry')}
      onPress={load.isOnline ? load.refreshData : undefined}
    />
  );
}
