/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CalendarResponse']>} */
export function getCalendar(client) {
  return client.get('/school/calendar');
}

/** @returns {Promise<Schemas['OverviewResponse']>} */
export function getOverview(client) {
  return client.get('/overview');
}

/** @param {Schemas['SchoolUpdate']} request */
export function updateSchool(client, request) {
  return client.patch('/school', request);
}

/** @param {{id?: string} & Schemas['ClosureRequest']} request */
export function saveClosure(client, { id, ...fields }) {
  return id
    ? client.put(`/school/closures/${id}`, fields)
    : client.post('/school/closures', fields);
}

export function deleteClosure(client, closureId) {
  return client.delete(`/school/closures/${closureId}`);
}
