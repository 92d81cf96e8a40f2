import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import DemoLogins from './DemoLogins';
import { createApp } from '../src/App';

// Loaded on demand: several device modules fail or warn when a browser imports them.
const { createServices } =
  Platform.OS === 'web' ? require('./browserServices') : require('./phoneServices');

registerRootComponent(createApp({ ...createServices(), SignInFooter: DemoLogins }));
