import { StyleSheet } from 'react-native';

import TabBarItem from './TabBarItem';
import Row from '../components/Row';
import { useColors } from '../contexts/PreferencesContext';
import { useUnreadCount } from '../hooks/notices';

export default function TabBar({ state, navigation, insets }) {
  const colors = useColors();
  const unreadCount = useUnreadCount();
  return (
    <Row
      role="tablist"
      gap="none"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {state.routes.map(({ key, name }, index) => (
        <TabBarItem
          key={key}
          routeName={name}
          unreadCount={name === 'Notices' ? unreadCount : 0}
          isSelected={index === state.index}
          onPress={() => navigation.navigate(name)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
});
