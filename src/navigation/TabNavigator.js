import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

export default function TabNavigator({ tabs }) {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {Object.entries(tabs).map(([name, component]) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}
