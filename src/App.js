import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import ErrorBoundary from './components/ErrorBoundary';
import { FeedbackProvider } from './contexts/FeedbackContext';
import { PreferencesProvider } from './contexts/PreferencesContext';
import { ServicesContext } from './contexts/ServicesContext';
import { SessionProvider } from './contexts/SessionContext';
import { useDeviceStateListeners } from './hooks/deviceState';
import RootNavigator from './navigation/RootNavigator';
import CrashScreen from './screens/CrashScreen';

/** Returns the root component. `services` holds everything that depends on the device. */
export function createApp(services) {
  preventAutoHideAsync();

  return function App() {
    useDeviceStateListeners(services.network);
    const [contextValue] = useState(() => ({ ...services, launchLink: { isConsumed: false } }));
    return (
      <ServicesContext value={contextValue}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <StatusBar style="light" />
            <PreferencesProvider>
              <ErrorBoundary Fallback={CrashScreen} onError={services.crashReporter.captureError}>
                <FeedbackProvider>
                  <SessionProvider>
                    <RootNavigator />
                  </SessionProvider>
                </FeedbackProvider>
              </ErrorBoundary>
            </PreferencesProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ServicesContext>
    );
  };
}
