import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import PreferenceRow from './PreferenceRow';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SectionTitle from '../../components/SectionTitle';
import SwitchRow from '../../components/SwitchRow';
import { useProfile } from '../../contexts/ProfileContext';
import { useProfileMutation } from '../../hooks/profile';
import { useAction } from '../../hooks/useAction';
import PushPermissionBanner from '../notices/PushPermissionBanner';

export default function SettingsSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useProfile();
  const { mutateAsync, isPending, variables } = useProfileMutation();
  const toggleNotifications = useAction((notificationsOn) => mutateAsync({ notificationsOn }));
  const receivesPushes = profile.role === 'parent';
  return (
    <>
      <SectionTitle>{t('profile.settings')}</SectionTitle>
      {receivesPushes && <PushPermissionBanner />}
      <Card gap="none" isCompact>
        {receivesPushes && (
          <SwitchRow
            leading={<IconTile icon="bell-outline" />}
            title={t('profile.notifications')}
            subtitle={t('profile.notificationsHint')}
            value={(isPending ? variables : profile).notificationsOn}
            onChange={toggleNotifications.run}
          />
        )}
        <PreferenceRow name="language" icon="translate" values={['system', 'es', 'en']} />
        <PreferenceRow name="theme" icon="theme-light-dark" values={['system', 'light', 'dark']} />
        <ListRow
          leading={<IconTile icon="lock-outline" />}
          title={t('profile.changePassword')}
          onPress={() => navigation.navigate('ChangePassword')}
        />
      </Card>
    </>
  );
}
