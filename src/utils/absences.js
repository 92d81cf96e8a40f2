import { shiftDate } from './dates';
import { findNextSchoolDay } from './schoolDays';

/** Returns the dates whose reports the app loads. A family can report up to its `endDate`. */
export function getAbsenceWindow(today) {
  return { startDate: shiftDate(today, -31), endDate: shiftDate(today, 300) };
}

export function hasAbsenceReport(absences, studentId, date) {
  return absences.some((absence) => absence.studentId === studentId && absence.date === date);
}

/** Groups the sorted `dates` into `{startDate, endDate}` ranges of consecutive school days. */
export function groupConsecutiveDays(calendar, dates) {
  const ranges = [];
  for (const date of dates) {
    const lastRange = ranges.at(-1);
    if (lastRange && date <= findNextSchoolDay(calendar, lastRange.endDate)) {
      lastRange.endDate = date;
    } else {
      ranges.push({ startDate: date, endDate: date });
    }
  }
  return ranges;
}
