import { useMemo } from 'react';

import { useClassroomsQuery } from './classrooms';
import { useAttendanceDay } from './useAttendanceDay';
import { useToday } from '../contexts/ProfileContext';
import { isSchoolDay } from '../utils/schoolDays';
import { summarizeSchoolDay } from '../utils/schoolSummary';

/** `summary` is null until every part of it is loaded, and on a day that is not a school day. */
export function useTodaySummary() {
  const today = useToday();
  const classroomsQuery = useClassroomsQuery();
  const { day, calendar, completeLoad } = useAttendanceDay(today, classroomsQuery);
  const isAvailable = completeLoad.status === 'ready' && isSchoolDay(calendar, today);
  const summary = useMemo(
    () => (isAvailable ? summarizeSchoolDay(classroomsQuery.data, day) : null),
    [isAvailable, classroomsQuery.data, day],
  );
  return { summary, menuDay: day.menuDay, load: completeLoad };
}
