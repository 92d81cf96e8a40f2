/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LoginRequest']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export function logInUser(client, request) {
  return client.post('/auth/login', request);
}

/**
 * @param {Schemas['RegistrationRequest']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export function registerParent(client, request) {
  return client.post('/auth/register', request);
}

export function logOutUser(client) {
  return client.post('/auth/logout');
}
