import { NOW } from './support/builders';
import { getServerTime, measureClockOffset } from '../src/storage/serverClock';

it('ignores a response that arrives after the app was suspended', async () => {
  await measureClockOffset(async () => {
    jest.setSystemTime(new Date('2027-02-09T08:00:00Z'));
    return { serverTime: NOW };
  });

  expect(new Date(getServerTime()).toISOString()).toBe('2027-02-09T08:00:00.000Z');
});
