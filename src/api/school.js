/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CalendarResponse']>} */
export function getCalendar(client) {
  return client.get('/school/calendar');
}
