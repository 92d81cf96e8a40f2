// Pure transitions of the attendance queue. It holds at most one record for each student and date.

export function getRecordKey({ studentId, date }) {
  return `${studentId}_${date}`;
}

/** Returns `records` with each of `replacements` added, or replacing the record with its key. */
export function mergeRecords(records, replacements) {
  const entries = [...records, ...replacements].map((record) => [getRecordKey(record), record]);
  return [...new Map(entries).values()];
}

/**
 * Stamps `edit` with `now`. An edit always outranks the record that its author was looking at,
 * `edit.previousUpdatedAt`, even if that one came from a clock that ran slightly ahead.
 */
export function createQueuedRecord(edit, now) {
  const { studentId, studentName, classroomId, date, state, previousUpdatedAt } = edit;
  const minimumTime = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  const updatedAt = new Date(Math.max(now, minimumTime)).toISOString();
  return { studentId, studentName, classroomId, date, state, updatedAt, pendingSync: true };
}

/** Applies the server's `results`, which are in the order of `sentRecords`. */
export function applyUploadResults(queue, sentRecords, results) {
  const uploadsByKey = new Map(
    sentRecords.map((sent, index) => [getRecordKey(sent), { sent, result: results[index] }]),
  );
  return queue.flatMap((record) => {
    const { sent, result } = uploadsByKey.get(getRecordKey(record)) ?? {};
    const isUploadedVersion = sent?.updatedAt === record.updatedAt && sent.state === record.state;
    if (!isUploadedVersion) {
      return [record];
    }
    if (result.status === 'rejected') {
      return [{ ...record, pendingSync: false, rejectionCode: result.code }];
    }
    return [];
  });
}

/** Returns the accepted `sentRecords` with the state and timestamp that the server holds. */
export function listStoredRecords(sentRecords, results) {
  return sentRecords.flatMap(({ studentId, studentName, classroomId, date }, index) => {
    const { status, state, updatedAt } = results[index];
    return status === 'rejected'
      ? []
      : [{ studentId, studentName, classroomId, date, state, updatedAt }];
  });
}

export function removeRejectedRecords(queue, records) {
  const keys = new Set(records.map(getRecordKey));
  return queue.filter((record) => record.pendingSync || !keys.has(getRecordKey(record)));
}
