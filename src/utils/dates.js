// Dates are YYYY-MM-DD strings and months are YYYY-MM strings. `parseISO` reads both as local
// midnight, unlike `new Date()`, so no result depends on the phone's time zone.
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { formatISO } from 'date-fns/formatISO';
import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

function serializeDate(localDate) {
  return formatISO(localDate, { representation: 'date' });
}

export function isValidDate(text) {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

export function getDateInTimeZone(instant, timeZone) {
  return formatInTimeZone(instant, timeZone, 'yyyy-MM-dd');
}

export function shiftDate(date, dayCount) {
  return serializeDate(addDays(parseISO(date), dayCount));
}

export function getMonth(date) {
  return date.slice(0, 7);
}

export function shiftMonth(month, monthCount) {
  return getMonth(serializeDate(addMonths(parseISO(month), monthCount)));
}

export function getMonthRange(month) {
  return { startDate: `${month}-01`, endDate: serializeDate(endOfMonth(parseISO(month))) };
}

export function getWeekStart(date) {
  return serializeDate(startOfISOWeek(parseISO(date)));
}

export function listDates({ startDate, endDate }) {
  return eachDayOfInterval({ start: parseISO(startDate), end: parseISO(endDate) }).map(
    serializeDate,
  );
}

/** Returns the Monday-to-Sunday weeks that overlap `month`, as arrays of seven dates. */
export function listMonthWeeks(month) {
  const weekStarts = new Set(listDates(getMonthRange(month)).map(getWeekStart));
  return [...weekStarts].map((startDate) =>
    listDates({ startDate, endDate: shiftDate(startDate, 6) }),
  );
}
