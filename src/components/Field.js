import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';
import Stack from './Stack';
import { useAnnouncement } from '../hooks/useAnnouncement';

/** The label, hint, counter and error around an input. */
export default function Field({ label, hint, counter, error, children }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <Row>
        <Hint grow>{label}</Hint>
        {counter}
      </Row>
      {children}
      {error && (
        <AppText role="alert" variant="label" weight="medium" color="danger">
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
