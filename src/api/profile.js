/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ProfileResponse']>} */
export function getProfile(client) {
  return client.get('/me');
}

/** @param {Schemas['ProfileUpdate']} request */
export function updateProfile(client, request) {
  return client.patch('/me', request);
}

/** @param {Schemas['PushTokenRequest']} request */
export function savePushToken(client, request) {
  return client.put('/me/push-token', request);
}
