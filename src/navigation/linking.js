import { Linking } from 'react-native';

const URL_PREFIX = 'mantel://';

const PATHS_BY_ROUTE_NAME = {
  SignIn: 'sign-in',
  Registration: 'register',
  NotEnrolled: 'not-enrolled',
  Home: '',
  Notices: 'notices',
  Profile: 'profile',
  DayMenu: 'menus/:date',
  NoticeDetail: 'notices/:noticeId',
  ComposeDiningNote: 'compose/dining-note',
  AttendanceSheet: 'classrooms/:classroomId/attendance',
  RejectedRecords: 'attendance/rejected',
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

/** Returns React Navigation's linking options. A tapped push is a link to its notice. */
export function createLinking(routes, push) {
  return {
    prefixes: [URL_PREFIX],
    config: buildConfig(routes),
    async getInitialURL() {
      const noticeId = routes.tabs && push.consumeInitialNoticeId();
      return noticeId ? getNoticeUrl(noticeId) : Linking.getInitialURL();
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
