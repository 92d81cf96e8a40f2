import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, spacing } from '../theme/metrics';

export default function HeaderChip({ label, isSelected, leading, trailing, ...props }) {
  const colors = useColors();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[
        styles.chip,
        leading && styles.withLeading,
        {
          backgroundColor: isSelected ? colors.headerSelected : colors.headerPanel,
          borderColor: colors.headerBorder,
        },
      ]}
      {...props}
    >
      {leading}
      <AppText variant="label" weight="bold" color={isSelected ? 'onHeaderSelected' : 'onHeader'}>
        {label}
      </AppText>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  withLeading: { paddingLeft: spacing.xs + 1 },
});
