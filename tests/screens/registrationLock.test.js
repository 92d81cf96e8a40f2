import { screen } from '@testing-library/react-native';

import { failWith, failWithTimeout } from '../support/fakeServer';
import { fillFields, launchApp, tapButton } from '../support/phone';

const rejectCode = failWith(422, 'invalid_code', { fieldErrors: { studentCode: 'invalid_code' } });

async function submitRegistration(handler, attemptCount) {
  const phone = await launchApp('parent', {
    isSignedIn: false,
    url: 'mantel://register',
    routes: { 'POST /auth/register': handler },
  });
  await fillFields({
    'School code': 'OLIVOS',
    'Student code': 'WRONG123',
    'Your name': 'Marta Gil',
    Email: 'marta@example.com',
    Password: 'correct horse',
  });
  for (let attempt = 0; attempt < attemptCount; attempt += 1) {
    await tapButton('Create account');
  }
  return phone;
}

const getSubmitButton = () => screen.getByRole('button', { name: 'Create account' });

it('stays unlocked after four wrong codes', async () => {
  await submitRegistration(rejectCode, 4);

  expect(getSubmitButton()).toBeEnabled();
});

it('locks after five wrong codes', async () => {
  await submitRegistration(rejectCode, 5);

  expect(getSubmitButton()).toBeDisabled();
});

it('shows the time left after a restart', async () => {
  const { restartApp } = await submitRegistration(rejectCode, 5);

  await restartApp(Date.now() + 5.5 * 60000);

  expect(screen.getByText('You can try again in 9:30.')).toBeOnTheScreen();
});

it('unlocks after 15 minutes', async () => {
  const { restartApp } = await submitRegistration(rejectCode, 5);

  await restartApp(Date.now() + 15 * 60000);

  expect(getSubmitButton()).toBeEnabled();
});

it('does not count timeouts', async () => {
  await submitRegistration(failWithTimeout, 5);

  expect(getSubmitButton()).toBeEnabled();
});
