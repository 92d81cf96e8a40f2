import { readJson, updateJson, writeJson } from './jsonStorage';

const CREDENTIALS_KEY = 'mantel.credentials.v1';
const PENDING_REVOCATIONS_KEY = 'mantel.pendingRevocations.v1';

/** @returns {Promise<{token: string, userId: string} | null>} */
export function readCredentials(secureStore) {
  return readJson(CREDENTIALS_KEY, null, secureStore);
}

export function writeCredentials(secureStore, credentials) {
  return writeJson(CREDENTIALS_KEY, credentials, secureStore);
}

export function removeCredentials(secureStore) {
  return secureStore.removeItem(CREDENTIALS_KEY);
}

/** Returns the tokens that signed out on this phone and that the server has yet to revoke. */
export function readPendingRevocations(secureStore) {
  return readJson(PENDING_REVOCATIONS_KEY, [], secureStore);
}

export function updatePendingRevocations(secureStore, transform) {
  return updateJson(PENDING_REVOCATIONS_KEY, [], transform, secureStore);
}
