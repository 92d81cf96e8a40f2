export function createPushStandIn({
  permission = 'granted',
  token = `stand-in-${Date.now()}`,
  initialNoticeId = null,
} = {}) {
  return {
    getPermission: async () => permission,
    requestPermission: async () => permission,
    openSettings: async () => console.info('A phone would open its notification settings.'),
    getToken: async () => ({ token, platform: 'android' }),
    subscribeToTokens: () => () => {},
    consumeInitialNoticeId: () => initialNoticeId,
    subscribeToNoticeTaps: () => () => {},
  };
}
