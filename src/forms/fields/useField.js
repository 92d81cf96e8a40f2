import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

/** Returns the react-hook-form field `name`, with its error code translated as `error`. */
export function useField(form, name, validate) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name, rules: { validate } });
  const code = fieldState.error?.message;
  return { ...field, error: code && t([`errors.fields.${code}`, 'errors.fields.invalid']) };
}
