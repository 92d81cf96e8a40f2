import { findByDate } from './collections';
import { getMonthRange, listDates } from './dates';
import { isSchoolDay } from './schoolDays';

/** Returns `{date, menuDay, status}` for each day of `month` that is open or has a menu. */
export function listMenuStatuses(month, calendar, menuDays) {
  return listDates(getMonthRange(month))
    .map((date) => {
      const menuDay = findByDate(menuDays, date);
      return { date, menuDay, status: menuDay?.courses.length > 0 ? menuDay.status : 'empty' };
    })
    .filter(({ date, menuDay }) => menuDay || isSchoolDay(calendar, date));
}
