import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { useColors } from '../contexts/PreferencesContext';
import { tones } from '../theme/colors';
import { radii, spacing } from '../theme/metrics';

/** Shown at the top, where neither the keyboard nor an action bar can cover it. */
export default function Toast({ message, tone }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { strong, soft } = tones[tone];
  return (
    <Row
      style={[
        styles.toast,
        {
          top: insets.top + spacing.sm,
          backgroundColor: colors[soft],
          boxShadow: `0 4px 16px ${colors.backdrop}`,
        },
      ]}
    >
      <Icon name={tone === 'success' ? 'check-circle' : 'alert-circle'} color={strong} />
      <AppText weight="medium" color={strong} grow>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    padding: spacing.lg,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
