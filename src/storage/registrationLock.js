import { readJson, updateJson } from './jsonStorage';

const STORAGE_KEY = 'mantel.registrationLock.v1';
const INITIAL_LOCK = { failureCount: 0, lockedUntil: 0 };
const MAX_FAILURE_COUNT = 5;
const LOCK_DURATION_MS = 15 * 60000;

export function readRegistrationLock() {
  return readJson(STORAGE_KEY, INITIAL_LOCK);
}

export function recordWrongCode(now) {
  return updateJson(STORAGE_KEY, INITIAL_LOCK, ({ failureCount }) =>
    failureCount + 1 < MAX_FAILURE_COUNT
      ? { failureCount: failureCount + 1, lockedUntil: 0 }
      : { failureCount: 0, lockedUntil: now + LOCK_DURATION_MS },
  );
}

export function resetRegistrationLock() {
  return updateJson(STORAGE_KEY, INITIAL_LOCK, () => INITIAL_LOCK);
}
