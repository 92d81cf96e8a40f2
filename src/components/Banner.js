import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

/** With `onPress`, the whole banner is a button and `actionLabel` says what it does. */
export default function Banner({ icon, title, message, tone = 'primary', actionLabel, onPress }) {
  const colors = useColors();
  const { strong, soft } = tones[tone];
  const Container = onPress ? Touchable : View;
  const containerProps = onPress ? { onPress } : { role: 'alert', accessible: true };
  return (
    <Container style={[styles.banner, { backgroundColor: colors[soft] }]} {...containerProps}>
      <Icon name={icon} color={strong} />
      <Stack gap="none" grow>
        {title && (
          <AppText weight="bold" color={strong}>
            {title}
          </AppText>
        )}
        {message && (
          <AppText variant="label" color={strong}>
            {message}
          </AppText>
        )}
      </Stack>
      {onPress && actionLabel && (
        <AppText variant="label" weight="bold" color={strong}>
          {actionLabel}
        </AppText>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
  },
});
