import RouteNavigator from './RouteNavigator';
import { SelectedChildProvider } from '../contexts/SelectedChildContext';
import { useMenuPrefetch } from '../hooks/prefetch';
import { useLocaleSync } from '../hooks/profile';
import { usePushRegistration } from '../hooks/push';
import ChildAttendanceScreen from '../screens/attendance/ChildAttendanceScreen';
import ReportAbsenceScreen from '../screens/attendance/ReportAbsenceScreen';
import ParentHomeScreen from '../screens/home/ParentHomeScreen';
import DayMenuScreen from '../screens/menus/DayMenuScreen';
import MenuCalendarScreen from '../screens/menus/MenuCalendarScreen';
import InboxScreen from '../screens/notices/InboxScreen';
import NoticeDetailScreen from '../screens/notices/NoticeDetailScreen';
import ChangePasswordScreen from '../screens/profile/ChangePasswordScreen';
import LinkChildScreen from '../screens/profile/LinkChildScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

const ROUTES = {
  tabs: {
    Home: ParentHomeScreen,
    Menus: MenuCalendarScreen,
    Notices: InboxScreen,
    Profile: ProfileScreen,
  },
  screens: {
    DayMenu: DayMenuScreen,
    NoticeDetail: NoticeDetailScreen,
    ChildAttendance: ChildAttendanceScreen,
    ReportAbsence: ReportAbsenceScreen,
    LinkChild: LinkChildScreen,
    ChangePassword: ChangePasswordScreen,
  },
};

export default function ParentNavigator() {
  useLocaleSync();
  useMenuPrefetch();
  usePushRegistration();
  return (
    <SelectedChildProvider>
      <RouteNavigator routes={ROUTES} />
    </SelectedChildProvider>
  );
}
