import { useTranslation } from 'react-i18next';

import Button from './Button';
import EmptyState from './EmptyState';
import Skeleton from './Skeleton';
import { getErrorMessage } from '../utils/errorMessages';

/** What a screen shows while `load.status` is not 'ready'. */
export default function LoadState({ load }) {
  const { t } = useTranslation();
  if (load.status === 'loading') {
    return <Skeleton />;
  }
  if (load.status === 'offline') {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="warning"
        title={t('common.offline.unavailable')}
        message={t('common.offline.unavailableMessage')}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.loadFailed')}
      message={getErrorMessage(t, load.error)}
    >
      <Button label={t('common.retry')} isBusy={load.isRefreshing} onPress={load.refreshData} />
    </EmptyState>
  );
}
