import { StyleSheet, View } from 'react-native';

import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';

/** `tone` tints the background and `stripeTone` draws a status stripe on the left. */
export default function Card({
  tone,
  stripeTone,
  isCompact,
  gap = 'md',
  style,
  children,
  ...props
}) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.card,
        isCompact && styles.compact,
        {
          gap: spacing[gap],
          backgroundColor: tone ? colors[tones[tone].soft] : colors.card,
          boxShadow: `0 2px 8px ${colors.shadow}`,
        },
        style,
      ]}
      {...props}
    >
      {stripeTone && (
        <View style={styles.stripeMask}>
          <View style={[styles.stripe, { backgroundColor: colors[tones[stripeTone].strong] }]} />
        </View>
      )}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card },
  compact: { paddingVertical: spacing.sm },
  stripeMask: {
    ...StyleSheet.absoluteFill,
    borderRadius: radii.card,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  stripe: { flex: 1, width: sizes.stripe },
});
