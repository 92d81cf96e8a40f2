import logins from './demoLogins.json';
import AppText from '../src/components/AppText';
import Button from '../src/components/Button';
import Row from '../src/components/Row';
import Stack from '../src/components/Stack';
import { useSignIn } from '../src/hooks/auth';
import { useAction } from '../src/hooks/useAction';

export default function DemoLogins() {
  const signIn = useAction(useSignIn());
  return (
    <Stack gap="none">
      <AppText variant="caption" color="textSecondary" centered>
        Demo logins
      </AppText>
      <Row justify="center">
        {Object.entries(logins.emails).map(([role, email]) => (
          <Button
            key={role}
            variant="link"
            label={role}
            onPress={() => signIn.run({ email, password: logins.password })}
          />
        ))}
      </Row>
    </Stack>
  );
}
