import { useLoadedState } from './useLoadedState';
import {
  readRegistrationLock,
  recordWrongCode,
  resetRegistrationLock,
} from '../storage/registrationLock';
import { getServerTime } from '../storage/serverClock';

/** Wraps `sendCode` in the device's lock against guessed codes. */
export function useRegistrationLock(sendCode) {
  const [lock, setLock] = useLoadedState(readRegistrationLock);

  async function sendCodeUnlessLocked(values) {
    if ((await readRegistrationLock()).lockedUntil > getServerTime()) {
      return;
    }
    try {
      await sendCode(values);
    } catch (error) {
      if (error.code === 'invalid_code') {
        setLock(await recordWrongCode(getServerTime()));
      }
      throw error;
    }
    await resetRegistrationLock();
  }

  return { lockedUntil: lock?.lockedUntil ?? 0, sendCodeUnlessLocked };
}
