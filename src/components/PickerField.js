import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import AppText from './AppText';
import Field from './Field';
import Icon from './Icon';
import InputFrame from './InputFrame';
import { spacing } from '../theme/metrics';

/** A field that shows `valueLabel` and opens a picker when pressed. */
export default function PickerField({ valueLabel, icon = 'chevron-down', onPress, ...fieldProps }) {
  const { t } = useTranslation();
  const text = valueLabel ?? t('common.choose');
  return (
    <Field {...fieldProps}>
      <InputFrame
        aria-label={`${fieldProps.label}: ${text}`}
        hasError={Boolean(fieldProps.error)}
        style={styles.frame}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
      >
        <AppText color={valueLabel ? 'text' : 'textSecondary'} grow>
          {text}
        </AppText>
        <Icon name={icon} color="text" />
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.sm, padding: spacing.md },
});
