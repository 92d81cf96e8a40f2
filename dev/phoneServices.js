import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';
import { createPushStandIn } from './standIns/push';
import { createDeviceServices } from '../src/platform/deviceServices';

export function createServices() {
  // The phone loaded this bundle from the computer that also runs the API.
  const [hostname] = Constants.expoConfig.hostUri.split(':');
  return {
    ...createDeviceServices(getApiUrl(hostname)),
    // Expo Go has no remote notifications.
    push: isRunningInExpoGo()
      ? createPushStandIn()
      : require('../src/platform/push').createPushService(),
  };
}
