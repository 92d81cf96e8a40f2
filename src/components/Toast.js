import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';
import { useColors } from '../contexts/PreferencesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { tones } from '../theme/colors';
import { radii, sizes, spacing } from '../theme/metrics';

/** Shown above the tab bar and the action bar. Touches pass through it. */
export default function Toast({ message, tone }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { strong, soft } = tones[tone];
  useAnnouncement(message);
  return (
    <Row
      style={[
        styles.toast,
        {
          bottom: insets.bottom + sizes.tabBar + sizes.control + spacing.xxxl,
          backgroundColor: colors[soft],
          boxShadow: `0 4px 16px ${colors.shadow}`,
          borderColor: colors[strong],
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
    borderWidth: 1,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
