import { ActivityIndicator, StyleSheet } from 'react-native';

import Icon from './Icon';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { opacities } from '../theme/metrics';

export default function IconButton({
  icon,
  label,
  color = 'primary',
  disabled = false,
  isBusy = false,
  style,
  onPress,
}) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, disabled && styles.disabled, style]}
      onPress={onPress}
    >
      {isBusy ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        <Icon name={icon} size="lg" color={color} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  disabled: { opacity: opacities.disabled },
});
