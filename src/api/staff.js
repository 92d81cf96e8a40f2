/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StaffResponse'][]>} */
export async function listStaff(client) {
  return (await client.get('/staff')).items;
}

/** @param {{id: string} & Schemas['StaffUpdate']} request */
export function updateStaff(client, { id, ...changes }) {
  return client.patch(`/staff/${id}`, changes);
}

/** @returns {Promise<Schemas['InvitationResponse'][]>} */
export async function listInvitations(client) {
  return (await client.get('/invitations')).items;
}

/**
 * @param {Schemas['InvitationCreate']} request
 * @returns {Promise<Schemas['CreatedInvitationResponse']>}
 */
export function sendInvitation(client, request) {
  return client.post('/invitations', request);
}

/** @returns {Promise<Schemas['CreatedInvitationResponse']>} */
export function resendInvitation(client, invitationId) {
  return client.post(`/invitations/${invitationId}/resend`);
}

export function cancelInvitation(client, invitationId) {
  return client.delete(`/invitations/${invitationId}`);
}
