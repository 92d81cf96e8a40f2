import RouteNavigator from './RouteNavigator';
import { STAFF_SCREENS } from './staffScreens';
import { AttendanceSyncProvider } from '../contexts/AttendanceSyncContext';
import { useMenuPrefetch } from '../hooks/prefetch';
import { useLocaleSync } from '../hooks/profile';
import ClosureEditorScreen from '../screens/admin/calendar/ClosureEditorScreen';
import SchoolCalendarScreen from '../screens/admin/calendar/SchoolCalendarScreen';
import ClassroomEditorScreen from '../screens/admin/classrooms/ClassroomEditorScreen';
import ClassroomsScreen from '../screens/admin/classrooms/ClassroomsScreen';
import ExportScreen from '../screens/admin/exports/ExportScreen';
import ImportScreen from '../screens/admin/imports/ImportScreen';
import AdminMenusScreen from '../screens/admin/menus/AdminMenusScreen';
import CopyWeekScreen from '../screens/admin/menus/CopyWeekScreen';
import MenuEditorScreen from '../screens/admin/menus/MenuEditorScreen';
import InviteStaffScreen from '../screens/admin/staff/InviteStaffScreen';
import StaffEditorScreen from '../screens/admin/staff/StaffEditorScreen';
import StaffScreen from '../screens/admin/staff/StaffScreen';
import StudentEditorScreen from '../screens/admin/students/StudentEditorScreen';
import StudentsScreen from '../screens/admin/students/StudentsScreen';
import TodayScreen from '../screens/admin/today/TodayScreen';
import AdminHomeScreen from '../screens/home/AdminHomeScreen';
import ComposeSchoolNoticeScreen from '../screens/notices/ComposeSchoolNoticeScreen';
import SentNoticesScreen from '../screens/notices/SentNoticesScreen';
import UnreadRecipientsScreen from '../screens/notices/UnreadRecipientsScreen';
import ProfileScreen from '../screens/profile/ProfileScreen';

const ROUTES = {
  tabs: {
    Home: AdminHomeScreen,
    Menus: AdminMenusScreen,
    Notices: SentNoticesScreen,
    Profile: ProfileScreen,
  },
  screens: {
    ...STAFF_SCREENS,
    Today: TodayScreen,
    ComposeSchoolNotice: ComposeSchoolNoticeScreen,
    UnreadRecipients: UnreadRecipientsScreen,
    Export: ExportScreen,
    ImportStudents: ImportScreen,
    ImportMenus: ImportScreen,
    MenuEditor: MenuEditorScreen,
    CopyWeek: CopyWeekScreen,
    Students: StudentsScreen,
    StudentEditor: StudentEditorScreen,
    Classrooms: ClassroomsScreen,
    ClassroomEditor: ClassroomEditorScreen,
    Staff: StaffScreen,
    StaffEditor: StaffEditorScreen,
    InviteStaff: InviteStaffScreen,
    SchoolCalendar: SchoolCalendarScreen,
    ClosureEditor: ClosureEditorScreen,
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
