import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Row from './Row';
import Stack from './Stack';
import { useColors } from '../contexts/PreferencesContext';
import { spacing } from '../theme/metrics';

/** The buttons under a screen. `banner` goes above them, where it is always in view. */
export default function ActionBar({ banner, isAboveTabBar, children }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const paddingBottom = spacing.md + (isAboveTabBar ? 0 : insets.bottom);
  return (
    <Stack
      style={[
        styles.bar,
        { paddingBottom, backgroundColor: colors.card, borderColor: colors.divider },
      ]}
    >
      {banner}
      <Row gap="sm" wrap>
        {children}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, borderTopWidth: 1 },
});
