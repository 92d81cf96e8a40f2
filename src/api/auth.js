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

/**
 * @param {Schemas['AcceptInvitationRequest']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export function acceptInvitation(client, request) {
  return client.post('/auth/accept-invitation', request);
}

/** @param {Schemas['PasswordResetRequest']} request */
export function requestPasswordReset(client, request) {
  return client.post('/auth/password-reset', request);
}

/**
 * @param {Schemas['PasswordResetConfirmation']} request
 * @returns {Promise<Schemas['AuthResponse']>}
 */
export function confirmPasswordReset(client, request) {
  return client.post('/auth/password-reset/confirm', request);
}
