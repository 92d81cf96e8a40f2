import { Pressable, StyleSheet } from 'react-native';

import { opacities, sizes } from '../theme/metrics';

/** A pressable with the minimum touch target and a pressed state. */
export default function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [styles.touchable, style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  touchable: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    justifyContent: 'center',
  },
  pressed: { opacity: opacities.pressed },
});
