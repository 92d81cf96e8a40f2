import AppText from '../../components/AppText';
import Field from '../../components/Field';
import Input from '../../components/Input';
import { countCodePoints } from '../../utils/text';
import { validateMaxLength } from '../validators';
import { useField } from './useField';

/**
 * The return key moves to the field `nextName`, or calls `onSubmit`. `characterLimit` shows a
 * counter and validates the length; unlike `maxLength`, it never cuts pasted text.
 */
export default function TextField({
  form,
  name,
  label,
  hint,
  validate,
  characterLimit = Infinity,
  nextName,
  onSubmit,
  ...inputProps
}) {
  const { ref, value, error, onChange, onBlur } = useField(
    form,
    name,
    (text, values) => validate?.(text, values) ?? validateMaxLength(text, characterLimit),
  );
  const length = countCodePoints(value.trim());
  const counter = Number.isFinite(characterLimit) && (
    <AppText variant="caption" color={length > characterLimit ? 'danger' : 'textSecondary'}>
      {`${length} / ${characterLimit}`}
    </AppText>
  );
  const returnKeyProps = nextName
    ? {
        enterKeyHint: 'next',
        submitBehavior: 'submit',
        onSubmitEditing: () => form.setFocus(nextName),
      }
    : { enterKeyHint: onSubmit && 'done', onSubmitEditing: onSubmit };

  return (
    <Field label={label} hint={hint} counter={counter} error={error}>
      <Input
        ref={ref}
        aria-label={label}
        value={value}
        hasError={Boolean(error)}
        onChangeText={onChange}
        onBlur={onBlur}
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}
