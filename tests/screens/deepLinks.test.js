import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { advanceTime, launchApp, signIn, tapControl } from '../support/phone';

const MENU_EDITOR_URL = 'mantel://menus/2027-02-08/edit';

it.each([
  ['parent', 'Hello, Marta'],
  ['monitor', 'Your groups'],
])('shows Home to a %s whom a link to the menu editor launched', async (role, expectedText) => {
  await launchApp(role, { url: MENU_EDITOR_URL });

  expect(screen.getByText('Your account doesn’t have access to that.')).toBeOnTheScreen();
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('returns a running app to Home for a refused link', async () => {
  await launchApp('parent');
  await tapControl('tab', 'Profile');
  const [, handleUrl] = Linking.addEventListener.mock.lastCall;

  act(() => handleUrl({ url: MENU_EDITOR_URL }));
  await advanceTime();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

it('opens the launch link after sign-in', async () => {
  await launchApp('parent', { isSignedIn: false, url: 'mantel://notices' });

  await signIn();

  expect(screen.getByRole('tab', { name: 'Notices' })).toBeSelected();
});

it('does not replay a launch link that was already opened', async () => {
  await launchApp('parent', { isSignedIn: false, url: 'mantel://sign-in' });

  await signIn();

  expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
  expect(screen.queryByText('Your account doesn’t have access to that.')).toBeNull();
});
