import { useTranslation } from 'react-i18next';

import NoticeList from './NoticeList';
import ActionBar from '../../components/ActionBar';
import Button from '../../components/Button';
import Screen from '../../components/Screen';

export default function SentNoticesScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <NoticeList title={t('notices.sentTitle')} emptyMessage={t('notices.emptySentMessage')} />
      <ActionBar isAboveTabBar>
        <Button
          grow
          icon="pencil-outline"
          label={t('notices.newNote')}
          onPress={() => navigation.navigate('ComposeDiningNote')}
        />
      </ActionBar>
    </Screen>
  );
}
