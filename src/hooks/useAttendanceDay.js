import { useMemo } from 'react';

import { useAbsencesQuery } from './absences';
import { useAttendanceDayQuery } from './attendance';
import { useMenuDayQuery } from './menus';
import { useCalendarQuery } from './school';
import { useStudentsQuery } from './students';
import { useScreenQueries } from './useScreenQueries';
import { useAttendanceSync } from '../contexts/AttendanceSyncContext';

/**
 * Loads the `day` argument of `buildAttendanceRows`. `load` needs only the roster and the
 * calendar, so that a sheet opens without a connection on a date that was never fetched.
 * `completeLoad` needs every query.
 */
export function useAttendanceDay(date, ...extraQueries) {
  const { queue } = useAttendanceSync();
  const calendarQuery = useCalendarQuery();
  const studentsQuery = useStudentsQuery();
  const recordsQuery = useAttendanceDayQuery(date);
  const menuQuery = useMenuDayQuery(date);
  const absencesQuery = useAbsencesQuery();
  const load = useScreenQueries(
    calendarQuery,
    studentsQuery,
    recordsQuery,
    menuQuery,
    absencesQuery,
    ...extraQueries,
  );

  const day = useMemo(
    () => ({
      date,
      queue,
      students: studentsQuery.data ?? [],
      records: recordsQuery.data ?? [],
      absences: absencesQuery.data ?? [],
      menuDay: menuQuery.data,
    }),
    [date, queue, studentsQuery.data, recordsQuery.data, absencesQuery.data, menuQuery.data],
  );

  const isReady = Boolean(calendarQuery.data && studentsQuery.data);
  return {
    day,
    calendar: calendarQuery.data,
    hasLoadedRecords: recordsQuery.data !== undefined,
    completeLoad: load,
    load: isReady ? { ...load, status: 'ready' } : load,
  };
}
