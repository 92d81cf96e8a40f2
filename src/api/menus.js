/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MenuDayResponse'][]>} */
export async function listMenuDays(client, month) {
  return (await client.get('/menus', { params: { month } })).items;
}

/** @returns {Promise<Schemas['Dish'][]>} */
export async function listKnownDishes(client) {
  return (await client.get('/menus/dishes')).items;
}

/** @param {{date: string} & Schemas['MenuDayRequest']} request */
export function saveMenuDay(client, { date, ...fields }) {
  return client.put(`/menus/${date}`, fields);
}

/** @returns {Promise<Schemas['AlertPreview'][]>} */
export async function previewAllergenAlerts(client, { date, ...fields }) {
  return (await client.post(`/menus/${date}/alert-preview`, fields)).items;
}

export function deleteMenuDay(client, date) {
  return client.delete(`/menus/${date}`);
}

export function unpublishMenuDay(client, date) {
  return client.post(`/menus/${date}/unpublish`);
}

/** @returns {Promise<Schemas['PublishMonthResponse']>} */
export function publishMonth(client, month) {
  return client.post('/menus/publish', { month });
}

/**
 * @param {Schemas['CopyWeekRequest']} request
 * @returns {Promise<Schemas['CopyWeekResponse']>}
 */
export function copyWeek(client, request) {
  return client.post('/menus/copy-week', request);
}
