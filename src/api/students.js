/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StudentList']['items']>} */
export async function listStudents(client, params) {
  return (await client.get('/students', { params })).items;
}

/** @returns {Promise<Schemas['StudentDetailResponse']>} */
export function getStudent(client, studentId) {
  return client.get(`/students/${encodeURIComponent(studentId)}`);
}

/**
 * @param {Schemas['StudentCreate'] | ({id: string} & Schemas['StudentUpdate'])} request
 * @returns {Promise<Schemas['StudentDetailResponse']>}
 */
export function saveStudent(client, { id, ...fields }) {
  return id ? client.patch(`/students/${id}`, fields) : client.post('/students', fields);
}

/** @param {Schemas['StudentBulkUpdate']} request */
export function updateStudents(client, request) {
  return client.patch('/students', request);
}

export function regenerateRegistrationCode(client, studentId) {
  return client.post(`/students/${studentId}/registration-code`);
}

export function unlinkParent(client, { studentId, userId }) {
  return client.delete(`/students/${studentId}/parents/${userId}`);
}
