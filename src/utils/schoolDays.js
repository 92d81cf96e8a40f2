const MONITOR_PREVIOUS_DAY_COUNT = 2;

export function isSchoolDay(calendar, date) {
  return calendar.schoolDays.includes(date);
}

export function findClosure(calendar, date) {
  return calendar.closures.find(({ startDate, endDate }) => startDate <= date && date <= endDate);
}

export function findPreviousSchoolDay(calendar, date) {
  return calendar.schoolDays.findLast((schoolDay) => schoolDay < date);
}

export function findNextSchoolDay(calendar, date) {
  return calendar.schoolDays.find((schoolDay) => schoolDay > date);
}

/** Returns the dates on which a monitor may write attendance, oldest first. */
export function listMonitorDates(calendar, today) {
  const previousDays = calendar.schoolDays
    .filter((schoolDay) => schoolDay < today)
    .slice(-MONITOR_PREVIOUS_DAY_COUNT);
  return isSchoolDay(calendar, today) ? [...previousDays, today] : previousDays;
}

export function canEditAttendance({ role, calendar, today, date }) {
  if (role === 'admin') {
    return date <= today && isSchoolDay(calendar, date);
  }
  return listMonitorDates(calendar, today).includes(date);
}
