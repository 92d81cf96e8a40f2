import { StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';

export default function Badge({ label, icon, tone = 'neutral', isSolid }) {
  const colors = useColors();
  const { strong, soft } = tones[tone];
  const foreground = isSolid ? 'onPrimary' : strong;
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: colors[isSolid ? strong : soft] }]}>
      {icon && <Icon name={icon} size="xs" color={foreground} />}
      <AppText variant="caption" weight="bold" color={foreground}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: sizes.badge,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
});
