import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import InputFrame from './InputFrame';
import { useColors, usePreferences } from '../contexts/PreferencesContext';
import { maxFontScales, sizes, spacing, typography } from '../theme/metrics';

export default function Input({ leading, trailing, hasError, onBlur, ...inputProps }) {
  const colors = useColors();
  const { isDark } = usePreferences();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputFrame hasError={hasError} isFocused={isFocused} style={leading && styles.withLeading}>
      {leading}
      <TextInput
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={maxFontScales.content}
        scrollEnabled={!inputProps.multiline}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  withLeading: { paddingLeft: spacing.md },
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    padding: spacing.md,
    fontSize: typography.body.fontSize,
    // The frame draws the focus ring.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: sizes.multilineField, textAlignVertical: 'top' },
});
