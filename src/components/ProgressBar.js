import { StyleSheet, View } from 'react-native';

import { useColors } from '../contexts/PreferencesContext';
import { radii, sizes } from '../theme/metrics';

/** Decorative: the text beside it states `value` and `total`. */
export default function ProgressBar({ value, total }) {
  const colors = useColors();
  const width = `${total === 0 ? 0 : (100 * value) / total}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.muted }]}>
      <View style={[styles.bar, { width, backgroundColor: colors.success }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.progressBar, borderRadius: radii.pill },
});
