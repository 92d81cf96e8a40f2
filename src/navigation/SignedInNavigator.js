import { useTranslation } from 'react-i18next';

import AdminNavigator from './AdminNavigator';
import MonitorNavigator from './MonitorNavigator';
import ParentNavigator from './ParentNavigator';
import Button from '../components/Button';
import LoadState from '../components/LoadState';
import { ProfileProvider } from '../contexts/ProfileContext';
import { useSession } from '../contexts/SessionContext';
import { useCrashReportUser, useProfileQuery } from '../hooks/profile';
import { useRealtimeUpdates } from '../hooks/useRealtimeUpdates';
import { useLoadState } from '../hooks/useScreenQueries';
import { useSignOut } from '../hooks/useSignOut';
import NotEnrolledScreen from '../screens/auth/NotEnrolledScreen';
import StatusScreen from '../screens/auth/StatusScreen';
import DeleteAccountButton from '../screens/profile/DeleteAccountButton';

const NAVIGATORS_BY_ROLE = {
  parent: ParentNavigator,
  monitor: MonitorNavigator,
  admin: AdminNavigator,
};

export default function SignedInNavigator() {
  const { t } = useTranslation();
  const { isSchoolEnrolled } = useSession();
  const profileQuery = useProfileQuery();
  const load = useLoadState([profileQuery]);
  const signOut = useSignOut();
  useRealtimeUpdates();
  useCrashReportUser(profileQuery.data?.role);

  const signOutButton = (
    <Button variant="link" label={t('profile.signOut')} onPress={signOut.run} />
  );

  if (!isSchoolEnrolled) {
    return (
      <NotEnrolledScreen>
        <Button
          label={t('common.checkAgain')}
          isBusy={load.isRefreshing}
          onPress={load.refreshData}
        />
        {signOutButton}
        <DeleteAccountButton />
      </NotEnrolledScreen>
    );
  }
  if (load.status !== 'ready') {
    return (
      <StatusScreen>
        <LoadState load={load} />
        {load.status !== 'loading' && signOutButton}
      </StatusScreen>
    );
  }

  const RoleNavigator = NAVIGATORS_BY_ROLE[profileQuery.data.role];
  return (
    <ProfileProvider profile={profileQuery.data}>
      <RoleNavigator />
    </ProfileProvider>
  );
}
