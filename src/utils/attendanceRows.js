import { listConflicts } from './allergens';
import { sortByName } from './text';

function indexByStudentId(records) {
  return new Map(records.map((record) => [record.studentId, record]));
}

/**
 * Returns the rows of one attendance sheet: the classroom's current diners, and read-only rows
 * for students who have a record there but have since moved, unenrolled or been archived.
 */
export function buildAttendanceRows(classroomId, day) {
  const { date, students, records, queue, absences, menuDay } = day;
  const reportsByStudentId = indexByStudentId(absences.filter((report) => report.date === date));
  const storedByStudentId = indexByStudentId(records);
  const queuedByStudentId = indexByStudentId(queue.filter((record) => record.date === date));

  const diners = students.filter(
    (student) => student.classroomId === classroomId && student.diningEnrolled,
  );
  const dinerIds = new Set(diners.map(({ id }) => id));
  const formerDiners = records
    .filter((record) => record.classroomId === classroomId && !dinerIds.has(record.studentId))
    .map((record) => ({ id: record.studentId, name: record.studentName, allergens: [] }));

  return sortByName([...diners, ...formerDiners]).map((student) => {
    const queued = queuedByStudentId.get(student.id);
    const record = queued?.pendingSync ? queued : storedByStudentId.get(student.id);
    return {
      student,
      state: record?.state,
      updatedAt: record?.updatedAt,
      isPending: Boolean(queued?.pendingSync),
      rejectionCode: queued?.rejectionCode,
      isAbsenceReported: reportsByStudentId.has(student.id),
      isFormerDiner: !dinerIds.has(student.id),
      conflicts: listConflicts(menuDay, student),
    };
  });
}

export function summarizeRows(rows) {
  return {
    dinerCount: rows.length,
    markedCount: rows.filter((row) => row.state).length,
    pendingCount: rows.filter((row) => row.isPending).length,
    alertCount: rows.filter((row) => row.conflicts.length > 0).length,
  };
}

export function getDefaultState(row) {
  return row.isAbsenceReported ? 'excused' : 'present';
}

/** Returns `draftStates`, keyed by student id, with every unmarked row filled in. */
export function fillUnmarkedRows(rows, draftStates) {
  const defaultEntries = rows
    .filter((row) => !row.state)
    .map((row) => [row.student.id, getDefaultState(row)]);
  return { ...Object.fromEntries(defaultEntries), ...draftStates };
}

/** Returns one queue edit for each row whose draft differs from its saved state. */
export function listEdits(rows, draftStates, date) {
  return rows
    .filter(({ student, state }) => draftStates[student.id] && draftStates[student.id] !== state)
    .map(({ student, updatedAt }) => ({
      studentId: student.id,
      studentName: student.name,
      classroomId: student.classroomId,
      date,
      state: draftStates[student.id],
      previousUpdatedAt: updatedAt,
    }));
}
