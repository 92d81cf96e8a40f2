import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';
import Stack from './Stack';

/** The label, hint, counter and error around an input. */
export default function Field({ label, hint, counter, error, grow, children }) {
  return (
    <Stack gap="xs" grow={grow}>
      <Row>
        <Hint grow>{label}</Hint>
        {counter}
      </Row>
      {children}
      {error && (
        <AppText role="alert" aria-live="polite" variant="label" weight="medium" color="danger">
          {error}
        </AppText>
      )}
      {hint && !error && (
        <AppText variant="caption" weight="regular" color="textSecondary">
          {hint}
        </AppText>
      )}
    </Stack>
  );
}
