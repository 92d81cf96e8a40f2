import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

// Must equal `defaultChannel` in app.json.
const ANDROID_CHANNEL_ID = 'notices';

function getNoticeId(response) {
  return response?.notification.request.content.data?.noticeId ?? null;
}

function convertDeviceToken({ data, type }) {
  return { token: data, platform: type };
}

async function getPermission() {
  return (await Notifications.getPermissionsAsync()).status;
}

async function requestPermission(channelName) {
  // Android shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  return (await Notifications.requestPermissionsAsync()).status;
}

function subscribeToTokens(listener) {
  const subscription = Notifications.addPushTokenListener((deviceToken) =>
    listener(convertDeviceToken(deviceToken)),
  );
  return () => subscription.remove();
}

/** Returns, once, the id of the notice whose push launched the app. */
function consumeInitialNoticeId() {
  const noticeId = getNoticeId(Notifications.getLastNotificationResponse());
  Notifications.clearLastNotificationResponse();
  return noticeId;
}

function subscribeToNoticeTaps(listener) {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    Notifications.clearLastNotificationResponse();
    const noticeId = getNoticeId(response);
    if (noticeId) {
      listener(noticeId);
    }
  });
  return () => subscription.remove();
}

export function createPushService() {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission,
    requestPermission,
    openSettings: () => Linking.openSettings(),
    getToken: async () => convertDeviceToken(await Notifications.getDevicePushTokenAsync()),
    subscribeToTokens,
    consumeInitialNoticeId,
    subscribeToNoticeTaps,
  };
}
