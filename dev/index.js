import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import DemoLogins from './DemoLogins';
import { crashReporterStandIn } from './standIns/crashReporter';
import { createApp } from '../src/App';

// Loaded on demand: several device modules fail or warn when a browser imports them.
const { createServices } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

registerRootComponent(
  createApp({ ...createServices(), crashReporter: crashReporterStandIn, SignInFooter: DemoLogins }),
);
