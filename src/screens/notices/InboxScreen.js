import { useTranslation } from 'react-i18next';

import NoticeList from './NoticeList';
import PushPermissionBanner from './PushPermissionBanner';
import Screen from '../../components/Screen';

export default function InboxScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <NoticeList
        title={t('notices.title')}
        banner={<PushPermissionBanner />}
        emptyMessage={t('notices.emptyInboxMessage')}
      />
    </Screen>
  );
}
