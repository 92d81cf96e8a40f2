import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { createLinking } from './linking';
import RefusedLinkScreen from './RefusedLinkScreen';
import TabNavigator from './TabNavigator';
import { useColors, usePreferences } from '../contexts/PreferencesContext';
import { useServices } from '../contexts/ServicesContext';

const Stack = createStackNavigator();

/**
 * Builds a stack and its deep links from `routes`: `{tabs?, screens}`, each of which maps a route
 * name to its component. A screen that is not listed cannot be opened, also not by a link.
 */
export default function RouteNavigator({ routes }) {
  const services = useServices();
  const { isDark } = usePreferences();
  const { background, card, primary, text, divider } = useColors();
  const linking = useMemo(() => createLinking(routes, services), [routes, services]);

  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  const colors = { background, card, primary, text, border: divider, notification: primary };

  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...baseTheme, colors }}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card }}>
        {routes.tabs && (
          <>
            <Stack.Screen name="Tabs">{() => <TabNavigator tabs={routes.tabs} />}</Stack.Screen>
            <Stack.Screen
              name="RefusedLink"
              component={RefusedLinkScreen}
              options={{ animation: 'none' }}
            />
          </>
        )}
        {Object.entries(routes.screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
