import { StyleSheet, View } from 'react-native';

import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { radii, spacing } from '../theme/metrics';

export default function HeaderPanel({ style, ...props }) {
  const colors = useColors();
  const Container = props.onPress ? Touchable : View;
  return (
    <Container
      style={[
        styles.panel,
        { backgroundColor: colors.headerPanel, borderColor: colors.headerBorder },
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 1,
    borderRadius: radii.panel,
  },
});
