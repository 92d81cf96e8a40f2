/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['AbsenceResponse'][]>} */
export async function listAbsences(client, params) {
  return (await client.get('/absences', { params })).items;
}

/** @param {Schemas['StudentDateRange']} request */
export function reportAbsence(client, request) {
  return client.post('/absences', request);
}

/** @param {Schemas['StudentDateRange']} params */
export function cancelAbsence(client, params) {
  return client.delete('/absences', { params });
}
