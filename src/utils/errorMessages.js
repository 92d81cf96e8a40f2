/** Returns the user-facing text for any thrown `error`. */
export function getErrorMessage(t, error) {
  return t([`errors.${error?.code}`, `errors.fields.${error?.code}`, 'errors.unknown']);
}
