import { buildAttendanceRows, getDefaultState, summarizeRows } from './attendanceRows';

/** Returns the kitchen's view of `day`. A diner is expected unless marked or reported absent. */
export function summarizeSchoolDay(classrooms, day) {
  const sheets = classrooms.map((classroom) => ({
    classroom,
    rows: buildAttendanceRows(classroom.id, day),
  }));
  const allRows = sheets.flatMap(({ rows }) => rows);
  const expectedRows = allRows.filter((row) => (row.state ?? getDefaultState(row)) === 'present');
  const summaries = sheets.map(({ classroom, rows }) => ({
    ...classroom,
    summary: summarizeRows(rows),
  }));
  return {
    expectedCount: expectedRows.length,
    presentCount: allRows.filter((row) => row.state === 'present').length,
    absentCount: allRows.length - expectedRows.length,
    alertCount: summarizeRows(expectedRows).alertCount,
    kitchenRows: expectedRows.filter((row) => row.conflicts.length > 0 || row.student.dietNote),
    startedClassrooms: summaries.filter(({ summary }) => summary.markedCount > 0),
    unmarkedClassrooms: summaries.filter(
      ({ summary }) => summary.dinerCount > 0 && summary.markedCount === 0,
    ),
  };
}
