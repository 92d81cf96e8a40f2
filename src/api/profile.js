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

/** @param {Schemas['LinkStudentRequest']} request */
export function linkStudent(client, request) {
  return client.post('/me/students', request);
}

/** @param {Schemas['PasswordChangeRequest']} request */
export function changePassword(client, request) {
  return client.post('/me/password', request);
}

export function deleteAccount(client) {
  return client.delete('/me');
}
