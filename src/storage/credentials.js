import AsyncStorage from '@react-native-async-storage/async-storage';

import { readJson, updateJson } from './jsonStorage';

const TOKEN_KEY = 'mantel.token.v1';
// The iOS keychain outlives an uninstall. Without this AsyncStorage entry, its token is ignored.
const USER_ID_KEY = 'mantel.userId.v1';
const PENDING_REVOCATIONS_KEY = 'mantel.pendingRevocations.v1';

/** @returns {Promise<{token: string, userId: string} | null>} */
export async function readCredentials(secureStore) {
  const token = await secureStore.getItem(TOKEN_KEY);
  const userId = await AsyncStorage.getItem(USER_ID_KEY);
  return token && userId ? { token, userId } : null;
}

export async function writeCredentials(secureStore, { token, userId }) {
  await secureStore.setItem(TOKEN_KEY, token);
  await AsyncStorage.setItem(USER_ID_KEY, userId);
}

export async function removeCredentials(secureStore) {
  await AsyncStorage.removeItem(USER_ID_KEY);
  await secureStore.removeItem(TOKEN_KEY);
}

/** Returns the tokens that signed out on this phone and that the server has yet to revoke. */
export function readPendingRevocations(secureStore) {
  return readJson(PENDING_REVOCATIONS_KEY, [], secureStore);
}

export function updatePendingRevocations(secureStore, transform) {
  return updateJson(PENDING_REVOCATIONS_KEY, [], transform, secureStore);
}
