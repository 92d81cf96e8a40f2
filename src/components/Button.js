import { ActivityIndicator, StyleSheet } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';
import { useColors } from '../contexts/PreferencesContext';
import { opacities, radii, sizes, spacing } from '../theme/metrics';

const VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'primarySoft', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onPrimary' },
  link: { foreground: 'primary' },
  dangerLink: { foreground: 'danger' },
};

export default function Button({
  label,
  icon,
  variant = 'primary',
  isBusy = false,
  disabled = false,
  grow,
  ...props
}) {
  const colors = useColors();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[
        styles.button,
        background && [styles.filled, { backgroundColor: colors[background] }],
        disabled && styles.disabled,
        grow && styles.grow,
      ]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={background ? 'md' : 'sm'} color={foreground} />}
      <AppText variant={background ? 'body' : 'label'} weight="bold" color={foreground} centered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, maxWidth: '100%' },
  filled: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.card,
  },
  disabled: { opacity: opacities.disabled },
  grow: { flexGrow: 1 },
});
