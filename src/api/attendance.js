/** @typedef {import('./schema').components['schemas']} Schemas */

export const MAX_BATCH_SIZE = 500;

/** @returns {Promise<Schemas['AttendanceResponse'][]>} */
export async function listAttendance(client, params) {
  return (await client.get('/attendance', { params })).items;
}

/**
 * Resolves to one result for each record, also when the server rejects all of them.
 *
 * @param {Schemas['AttendanceWrite'][]} records
 * @returns {Promise<Schemas['AttendanceBatchResponse']>}
 */
export async function saveAttendance(client, records) {
  try {
    return await client.put('/attendance', {
      records: records.map(({ studentId, date, state, updatedAt }) => ({
        studentId,
        date,
        state,
        updatedAt,
      })),
    });
  } catch (error) {
    if (error.code === 'attendance_rejected') {
      return error.body;
    }
    throw error;
  }
}
