import { useMemo } from 'react';

import { useAttendanceDayQuery } from './attendance';
import { useMenuDayQuery } from './menus';
import { useCalendarQuery } from './school';
import { useStudentsQuery } from './students';
import { useScreenQueries } from './useScreenQueries';
import { useAttendanceSync } from '../contexts/AttendanceSyncContext';

/**
 * Loads the `day` argument of `buildAttendanceRows`. Only the roster and the calendar are
 * required, so that a sheet opens without a connection on a date that was never fetched.
 */
export function useAttendanceDay(date, ...extraQueries) {
  const { queue } = useAttendanceSync();
  const calendarQuery = useCalendarQuery();
  const studentsQuery = useStudentsQuery();
  const recordsQuery = useAttendanceDayQuery(date);
  const menuQuery = useMenuDayQuery(date);
  const load = useScreenQueries(
    calendarQuery,
    studentsQuery,
    recordsQuery,
    menuQuery,
    ...extraQueries,
  );

  const day = useMemo(
    () => ({
      date,
      queue,
      students: studentsQuery.data ?? [],
      records: recordsQuery.data ?? [],
      menuDay: menuQuery.data,
    }),
    [date, queue, studentsQuery.data, recordsQuery.data, menuQuery.data],
  );

  const isReady = Boolean(calendarQuery.data && studentsQuery.data);
  return {
    day,
    calendar: calendarQuery.data,
    hasLoadedRecords: recordsQuery.data !== undefined,
    load: isReady ? { ...load, status: 'ready' } : load,
  };
}
