import { screen } from '@testing-library/react-native';

import { launchApp, tapButton, tapControl } from '../support/phone';

jest.mock('../../src/screens/profile/ProfileScreen', () => () => {
  throw new Error('render failure');
});

let phone;

beforeEach(async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone = await launchApp('parent');
  await tapControl('tab', 'Profile');
});

it('reports a render error', () => {
  expect(phone.services.crashReporter.captureError).toHaveBeenCalledWith(
    new Error('render failure'),
  );
});

it('offers a way back to Home', async () => {
  await tapButton('Start again');

  expect(screen.getByText('Hello, Marta')).toBeOnTheScreen();
});
