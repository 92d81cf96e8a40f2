/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClassroomResponse'][]>} */
export async function listClassrooms(client) {
  return (await client.get('/classrooms')).items;
}

/** @param {{id?: string} & Schemas['ClassroomCreate']} request */
export function saveClassroom(client, { id, ...fields }) {
  return id ? client.patch(`/classrooms/${id}`, fields) : client.post('/classrooms', fields);
}

export function removeClassroom(client, classroomId) {
  return client.delete(`/classrooms/${classroomId}`);
}
