import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { configureGlobal } from 'fast-check';
import { Platform } from 'react-native';
import reactNativePackage from 'react-native/package.json';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 700 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 70 }),
}));
jest.mock('@expo/vector-icons/MaterialCommunityIcons', () => 'Icon');
jest.mock('@expo/vector-icons/FontAwesome6', () => 'Icon');
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('socket.io-client', () => ({ io: jest.fn() }));

// The preset reports version 1000.0.0, for which React Navigation loads a deprecated API.
const [major, minor] = reactNativePackage.version.split('.').map(Number);
Object.assign(Platform.constants.reactNativeVersion, { major, minor });

configureGlobal({ seed: 1, numRuns: 100 });
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  // Monday 8 February 2027, 13:00 in Madrid.
  jest.useFakeTimers({ now: new Date('2027-02-08T12:00:00Z') });
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});
