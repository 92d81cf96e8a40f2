/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['StudentList']['items']>} */
export async function listStudents(client, params) {
  return (await client.get('/students', { params })).items;
}
