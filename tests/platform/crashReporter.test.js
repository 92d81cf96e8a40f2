import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from '../../src/platform/crashReporter';
import { buildProfile } from '../support/builders';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));

const DSN = 'https://key@sentry.example.com/1';

beforeEach(() => jest.clearAllMocks());

it('stays off without a DSN', () => {
  createCrashReporter(undefined);

  expect(Sentry.init).not.toHaveBeenCalled();
});

it('identifies a user by id and role only', () => {
  createCrashReporter(DSN).setUser(buildProfile('monitor', { id: 'user-1' }));

  expect(Sentry.setUser).toHaveBeenCalledWith({ id: 'user-1', role: 'monitor' });
});

it('removes requests, extra data and breadcrumbs from events', () => {
  createCrashReporter(DSN);
  const [{ beforeSend }] = Sentry.init.mock.lastCall;

  const event = beforeSend({ level: 'error', request: {}, extra: {}, breadcrumbs: [] });

  expect(event).toEqual({ level: 'error' });
});
