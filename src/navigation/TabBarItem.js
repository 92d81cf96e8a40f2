import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import AppText from '../components/AppText';
import Icon from '../components/Icon';
import Touchable from '../components/Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes, spacing } from '../theme/metrics';

const MAX_SHOWN_COUNT = 99;

const ICONS_BY_ROUTE_NAME = {
  Home: 'home-variant',
  Menus: 'calendar-month',
  Notices: 'bell',
  Profile: 'account-circle',
};

export default function TabBarItem({ routeName, unreadCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const colors = useColors();
  const label = t(`tabs.${routeName}`);
  const icon = ICONS_BY_ROUTE_NAME[routeName];
  const color = isSelected ? 'primary' : 'textSecondary';
  return (
    <Touchable
      role="tab"
      aria-label={unreadCount > 0 ? t('notices.unreadTab', { count: unreadCount }) : label}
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
        {unreadCount > 0 && (
          <View style={[styles.count, { backgroundColor: colors.danger }]}>
            <AppText variant="caption" weight="bold" color="onPrimary" centered isInFixedArea>
              {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
            </AppText>
          </View>
        )}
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
  count: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    minWidth: spacing.lg,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  indicator: {
    ...sizes.tabIndicator,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
