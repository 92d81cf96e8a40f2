import { StyleSheet, Text } from 'react-native';

import { useColors } from '../contexts/PreferencesContext';
import { fontWeights, maxFontScales, typography } from '../theme/metrics';

/** `variant`, `weight` and `color` name theme tokens. */
export default function AppText({
  variant = 'body',
  color = 'text',
  weight,
  centered,
  grow,
  isInFixedArea = color.startsWith('onHeader'),
  style,
  ...props
}) {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={isInFixedArea ? maxFontScales.fixedArea : maxFontScales.content}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color] },
        weight && { fontWeight: fontWeights[weight] },
        centered && styles.centered,
        grow && styles.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  centered: { textAlign: 'center' },
  grow: { flex: 1 },
});
