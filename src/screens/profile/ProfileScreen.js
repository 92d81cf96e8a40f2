import { useTranslation } from 'react-i18next';

import ChildrenSection from './ChildrenSection';
import DeleteAccountButton from './DeleteAccountButton';
import SettingsSection from './SettingsSection';
import AppText from '../../components/AppText';
import Avatar from '../../components/Avatar';
import Button from '../../components/Button';
import HeaderPanel from '../../components/HeaderPanel';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Stack from '../../components/Stack';
import TabHeader from '../../components/TabHeader';
import { useProfile } from '../../contexts/ProfileContext';
import { useProfileQuery } from '../../hooks/profile';
import { useScreenQueries } from '../../hooks/useScreenQueries';
import { useSignOut } from '../../hooks/useSignOut';
import { joinDetails } from '../../utils/text';

export default function ProfileScreen() {
  const { t } = useTranslation();
  const { name, email, role, school } = useProfile();
  const load = useScreenQueries(useProfileQuery());
  const signOut = useSignOut();
  return (
    <Screen>
      <TabHeader
        overline={joinDetails(t(`common.roles.${role}`), school.name)}
        title={t('profile.title')}
      >
        <HeaderPanel>
          <Avatar name={name} colorIndex={2} />
          <Stack gap="none" grow>
            <AppText weight="bold" color="onHeader" numberOfLines={2}>
              {name}
            </AppText>
            <AppText variant="label" color="onHeader" numberOfLines={1}>
              {email}
            </AppText>
          </Stack>
        </HeaderPanel>
      </TabHeader>
      <ScrollContent load={load}>
        {role === 'parent' && <ChildrenSection />}
        <SettingsSection />
        <Button
          variant="secondary"
          icon="logout"
          label={t('profile.signOut')}
          onPress={signOut.run}
        />
        <DeleteAccountButton />
      </ScrollContent>
    </Screen>
  );
}
