import { getStateFromPath } from '@react-navigation/native';
import { Linking } from 'react-native';

const URL_PREFIX = 'mantel://';

const PATHS_BY_ROUTE_NAME = {
  SignIn: 'sign-in',
  Registration: 'register',
  AcceptInvitation: 'invitation',
  ForgotPassword: 'forgot-password',
  ResetPassword: 'reset-password/:email',
  NotEnrolled: 'not-enrolled',
  Home: '',
  Menus: 'menus',
  Notices: 'notices',
  Profile: 'profile',
  LinkChild: 'profile/link-child',
  ChangePassword: 'profile/password',
  DayMenu: 'menus/:date',
  NoticeDetail: 'notices/:noticeId',
  ComposeDiningNote: 'compose/dining-note',
  AttendanceSheet: 'classrooms/:classroomId/attendance',
  RejectedRecords: 'attendance/rejected',
  ChildAttendance: 'children/:studentId/attendance',
  ReportAbsence: 'children/:studentId/absence',
  Today: 'today',
  ComposeSchoolNotice: 'compose/school-notice',
  UnreadRecipients: 'notices/:noticeId/unread',
  Export: 'export',
  ImportStudents: 'import/students',
  ImportMenus: 'import/menus',
  MenuEditor: 'menus/:date/edit',
  CopyWeek: 'menus/:date/copy-week',
  Students: 'students',
  StudentEditor: 'students/edit/:studentId?',
  Classrooms: 'classrooms',
  ClassroomEditor: 'classrooms/edit/:classroomId?',
  Staff: 'staff',
  StaffEditor: 'staff/edit/:userId',
  InviteStaff: 'staff/invite',
  SchoolCalendar: 'calendar',
  ClosureEditor: 'calendar/closure',
};

function selectPaths(components) {
  return Object.fromEntries(
    Object.keys(components).map((name) => [name, PATHS_BY_ROUTE_NAME[name]]),
  );
}

function buildConfig({ tabs, screens }) {
  if (!tabs) {
    return { initialRouteName: 'SignIn', screens: selectPaths(screens) };
  }
  return {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: selectPaths(tabs) }, ...selectPaths(screens), RefusedLink: '*' },
  };
}

function getNoticeUrl(noticeId) {
  return `${URL_PREFIX}notices/${noticeId}`;
}

/** Returns the URL that launched the app to the first navigator that has a route for it. */
async function consumeLaunchUrl(launchLink, config) {
  const url = await Linking.getInitialURL();
  if (launchLink.isConsumed || !url || !getStateFromPath(url.replace(URL_PREFIX, ''), config)) {
    return null;
  }
  launchLink.isConsumed = true;
  return url;
}

/** Returns React Navigation's linking options. A tapped push is a link to its notice. */
export function createLinking(routes, { push, launchLink }) {
  const config = buildConfig(routes);
  return {
    prefixes: [URL_PREFIX],
    config,
    async getInitialURL() {
      const noticeId = routes.tabs && push.consumeInitialNoticeId();
      return noticeId ? getNoticeUrl(noticeId) : consumeLaunchUrl(launchLink, config);
    },
    subscribe(listener) {
      const urlSubscription = Linking.addEventListener('url', ({ url }) => listener(url));
      const unsubscribeFromTaps = push.subscribeToNoticeTaps((noticeId) =>
        listener(getNoticeUrl(noticeId)),
      );
      return () => {
        urlSubscription.remove();
        unsubscribeFromTaps();
      };
    },
  };
}
