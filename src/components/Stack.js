import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';

export default function Stack({ gap = 'md', grow, style, ...props }) {
  return <View style={[{ gap: spacing[gap] }, grow && styles.grow, style]} {...props} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
});
