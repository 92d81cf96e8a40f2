import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { failWith, failWithTimeout } from '../support/fakeServer';
import { launchApp, signIn, signOut, tapButton, tapControl } from '../support/phone';

const NOT_ENROLLED_TEXT = 'Your school is not enrolled in the service';

async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

it('opens Home after sign-in', async () => {
  await launchApp('parent', { isSignedIn: false });

  await signIn();

  expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
});

it('shows a retry message and keeps the form when the server is unreachable', async () => {
  await launchApp('parent', { isSignedIn: false, routes: { 'POST /auth/login': failWithTimeout } });

  await signIn();

  expect(screen.getByText(/We can’t reach the server/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('marta@example.com');
});

it('asks for push permission after sign-in, not at launch', async () => {
  const { services } = await launchApp('parent', { isSignedIn: false });
  expect(services.push.requestPermission).not.toHaveBeenCalled();

  await signIn();

  expect(services.push.requestPermission).toHaveBeenCalledTimes(1);
});

it('goes to Sign in and clears the cache after a 401', async () => {
  const { server, returnToForeground } = await launchApp('parent');
  server.routes['GET /me'] = failWith(401, 'invalid_token');

  await returnToForeground();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  expect(await readAllStorage()).not.toContain('Lucía');
});

it('clears the cache on sign-out', async () => {
  await launchApp('parent');
  await tapControl('tab', 'Profile');
  expect(await readAllStorage()).toContain('Lucía');

  await signOut();

  expect(await readAllStorage()).not.toContain('Lucía');
});

it('revokes the session of an offline sign-out on reconnect', async () => {
  const { server, setOnline } = await launchApp('parent');
  await setOnline(false);
  await signOut();

  await setOnline(true);

  expect(server.listRequests('POST /auth/logout')).toMatchObject([
    { authorization: 'Bearer token-parent' },
  ]);
});

it('shows the not-enrolled screen at the next check', async () => {
  const { server, returnToForeground } = await launchApp('parent');
  server.routes['GET /me'] = failWith(403, 'school_not_enrolled');

  await returnToForeground();

  expect(screen.getByText(NOT_ENROLLED_TEXT)).toBeOnTheScreen();
});

it('returns to Home once the school is enrolled again', async () => {
  const routes = { 'GET /me': failWith(403, 'school_not_enrolled') };
  const { server } = await launchApp('parent', { routes });
  server.routes['GET /me'] = { ...server.profile, serverTime: server.getTime() };

  await tapButton('Check again');

  expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
});

it('keeps the chosen language after a restart', async () => {
  const { restartApp } = await launchApp('parent');
  await tapControl('tab', 'Profile');
  await tapButton(/Language/);
  await tapControl('radio', 'Español');

  await restartApp();

  expect(screen.getByText('Hola, Marta')).toBeOnTheScreen();
});
