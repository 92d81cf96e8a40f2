import { useAction } from './useAction';

/**
 * Returns the submit action of a react-hook-form `form`. The server's field errors go to their
 * fields and any other failure to `errors.root`; the entered values stay.
 */
export function useFormSubmit(form, submitValues) {
  async function submitValidValues(values) {
    try {
      await submitValues(values);
    } catch (error) {
      const fieldErrors = Object.entries(error.fieldErrors ?? {}).filter(
        ([name]) => form.getValues(name) !== undefined,
      );
      fieldErrors.forEach(([name, code], index) =>
        form.setError(name, { message: code }, { shouldFocus: index === 0 }),
      );
      if (fieldErrors.length === 0) {
        form.setError('root', { message: error.code ?? 'unknown' });
      }
    }
  }

  return useAction(() => form.handleSubmit(submitValidValues)());
}
