import { registerRootComponent } from 'expo';

import { createApp } from './src/App';
import { createCrashReporter } from './src/platform/crashReporter';
import { createDeviceServices } from './src/platform/deviceServices';
import { createPushService } from './src/platform/push';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
}

registerRootComponent(
  createApp({
    ...createDeviceServices(apiUrl),
    push: createPushService(),
    crashReporter: createCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
  }),
);
