import RouteNavigator from './RouteNavigator';
import { STAFF_SCREENS } from './staffScreens';
import { AttendanceSyncProvider } from '../contexts/AttendanceSyncContext';
import { useAttendancePrefetch, useMenuPrefetch } from '../hooks/prefetch';
import { useLocaleSync } from '../hooks/profile';
import MonitorHomeScreen from '../screens/home/MonitorHomeScreen';
import DayMenuScreen from '../screens/menus/DayMenuScreen';
import MenuCalendarScreen from '../screens/menus/MenuCalendarScreen';
import SentNoticesScreen from '../screens/notices/SentNoticesScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

const ROUTES = {
  tabs: {
    Home: MonitorHomeScreen,
    Menus: MenuCalendarScreen,
    Notices: SentNoticesScreen,
    Profile: ProfileScreen,
  },
  screens: { ...STAFF_SCREENS, DayMenu: DayMenuScreen },
};

export default function MonitorNavigator() {
  useLocaleSync();
  useMenuPrefetch();
  useAttendancePrefetch();
  return (
    <AttendanceSyncProvider>
      <RouteNavigator routes={ROUTES} />
    </AttendanceSyncProvider>
  );
}
