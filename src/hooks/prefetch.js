// These hooks stay mounted with a role's navigator. Their queries are therefore fetched after
// sign-in and on each foreground or reconnect, and stored for offline use.
import { useQueries } from '@tanstack/react-query';

import { useAbsencesQuery } from './absences';
import { getAttendanceDayOptions } from './attendance';
import { useClassroomsQuery } from './classrooms';
import { useMenuMonthQuery } from './menus';
import { useCalendarQuery } from './school';
import { useStudentsQuery } from './students';
import { useToday } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { getMonth, shiftMonth } from '../utils/dates';
import { listMonitorDates } from '../utils/schoolDays';

export function useMenuPrefetch() {
  const month = getMonth(useToday());
  useCalendarQuery();
  useMenuMonthQuery(month);
  useMenuMonthQuery(shiftMonth(month, 1));
}

export function useAttendancePrefetch() {
  const client = useApiClient();
  const today = useToday();
  const calendar = useCalendarQuery().data;
  const dates = calendar ? listMonitorDates(calendar, today) : [];
  useClassroomsQuery();
  useStudentsQuery();
  useAbsencesQuery();
  // Early in a month, the oldest editable day is in the previous one.
  useMenuMonthQuery(getMonth(dates[0] ?? today));
  useQueries({ queries: dates.map((date) => getAttendanceDayOptions(client, 'monitor', date)) });
}
