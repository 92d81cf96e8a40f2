import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes } from '../theme/metrics';

const ICONS_BY_ROUTE_NAME = {
  Home: 'home-variant',
  Menus: 'calendar-month',
  Notices: 'bell',
  Profile: 'account-circle',
};

export default function TabBarItem({ routeName, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`tabs.${routeName}`);
  const icon = ICONS_BY_ROUTE_NAME[routeName];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={label}
      aria-selected={isSelected}
      style={styles.item}
      onPress={onPress}
    >
      <View
        style={[
          styles.indicator,
          { backgroundColor: isSelected ? colors.primarySoft : colors.card },
        ]}
      >
        <Icon name={isSelected ? icon : `${icon}-outline`} size="lg" color={color} />
      </View>
      <AppText
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={color}
        isInFixedArea
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: { flex: 1, alignItems: 'center', minHeight: sizes.tabBar },
  indicator: {
    ...sizes.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
