import { readJson, updateJson } from './jsonStorage';

/**
 * @typedef {object} QueuedRecord
 * @property {string} studentId
 * @property {string} studentName
 * @property {string} classroomId
 * @property {string} date
 * @property {'present' | 'absent' | 'excused'} state
 * @property {string} updatedAt
 * @property {boolean} pendingSync False once the server has rejected the record.
 * @property {string} [rejectionCode]
 */

function getStorageKey(userId) {
  return `mantel.attendanceQueue.v1.${userId}`;
}

/** @returns {Promise<QueuedRecord[]>} */
export function readQueue(userId) {
  return readJson(getStorageKey(userId), []);
}

/** @returns {Promise<QueuedRecord[]>} */
export function updateQueue(userId, transform) {
  return updateJson(getStorageKey(userId), [], transform);
}
