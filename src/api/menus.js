/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MenuDayResponse'][]>} */
export async function listMenuDays(client, month) {
  return (await client.get('/menus', { params: { month } })).items;
}
