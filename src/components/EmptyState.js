import { StyleSheet, View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Stack from './Stack';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';

/** `children` are the buttons for the next action. */
export default function EmptyState({ icon, title, message, tone = 'primary', children }) {
  const colors = useColors();
  const { strong, soft } = tones[tone];
  return (
    <Stack style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors[soft] }]}>
        <Icon name={icon} size="xxl" color={strong} />
      </View>
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="textSecondary" centered style={styles.message}>
        {message}
      </AppText>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
  illustration: {
    width: sizes.illustration,
    height: sizes.illustration,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  message: { marginBottom: spacing.md },
});
