import RouteNavigator from './RouteNavigator';
import { STAFF_SCREENS } from './staffScreens';
import { AttendanceSyncProvider } from '../contexts/AttendanceSyncContext';
import { useMenuPrefetch } from '../hooks/prefetch';
import { useLocaleSync } from '../hooks/profile';
import SentNoticesScreen from '../screens/notices/SentNoticesScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

const ROUTES = {
  tabs: {
    Notices: SentNoticesScreen,
    Profile: ProfileScreen,
  },
  screens: {
    ...STAFF_SCREENS,
  },
};

export default function AdminNavigator() {
  useLocaleSync();
  useMenuPrefetch();
  return (
    <AttendanceSyncProvider>
      <RouteNavigator routes={ROUTES} />
    </AttendanceSyncProvider>
  );
}
