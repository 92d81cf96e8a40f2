import { useTranslation } from 'react-i18next';

import NoticeList from './NoticeList';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import { useProfile } from '../../contexts/ProfileContext';

export default function SentNoticesScreen({ navigation }) {
  const { t } = useTranslation();
  const isAdmin = useProfile().role === 'admin';
  return (
    <Screen>
      <NoticeList title={t('notices.sentTitle')} emptyMessage={t('notices.emptySentMessage')} />
      <ActionBar isAboveTabBar>
        <Button
          grow
          icon="pencil-outline"
          label={t(isAdmin ? 'notices.newNotice' : 'notices.newNote')}
          onPress={() => navigation.navigate(isAdmin ? 'ComposeSchoolNotice' : 'ComposeDiningNote')}
        />
      </ActionBar>
    </Screen>
  );
}
