import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import { useServices } from '../../contexts/ServicesContext';
import { usePushPermission } from '../../hooks/push';
import { useAction } from '../../hooks/useAction';

export default function PushPermissionBanner() {
  const { t } = useTranslation();
  const { push } = useServices();
  const permission = usePushPermission();
  const openSettings = useAction(() => push.openSettings());
  return permission === 'denied' ? (
    <Banner
      icon="bell-off-outline"
      title={t('notices.permission.title')}
      message={t('notices.permission.message')}
      actionLabel={t('notices.permission.open')}
      onPress={openSettings.run}
    />
  ) : null;
}
