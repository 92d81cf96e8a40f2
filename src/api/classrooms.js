/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ClassroomResponse'][]>} */
export async function listClassrooms(client) {
  return (await client.get('/classrooms')).items;
}
