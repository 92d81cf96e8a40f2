import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, spacing } from '../theme/metrics';

export default function Chip({ label, icon, isSelected, role = 'radio', onPress }) {
  const colors = useColors();
  const foreground = isSelected ? 'onPrimary' : 'text';
  const iconName = isSelected ? 'check' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      style={[styles.chip, { backgroundColor: isSelected ? colors.primary : colors.muted }]}
      onPress={onPress}
    >
      {iconName && <Icon name={iconName} size="sm" color={foreground} />}
      <AppText variant="label" weight="medium" color={foreground}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
