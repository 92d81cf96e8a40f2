import { useQuery, useQueryClient } from '@tanstack/react-query';

import * as attendanceApi from '../api/attendance';
import { useProfile } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { mergeRecords } from '../utils/attendanceQueue';
import { getMonthRange } from '../utils/dates';

function getDayKey(date) {
  return ['attendance', 'day', date];
}

export function getAttendanceDayOptions(client, role, date) {
  return {
    queryKey: getDayKey(date),
    queryFn: () => attendanceApi.listAttendance(client, { startDate: date, endDate: date }),
    // An admin's days cover the whole school and can exceed the storage limit.
    meta: { offlineDays: role === 'admin' ? 0 : 10 },
  };
}

/** Returns every record of `date` that the user may see. */
export function useAttendanceDayQuery(date) {
  return useQuery(getAttendanceDayOptions(useApiClient(), useProfile().role, date));
}

export function useStudentMonthQuery(studentId, month) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['attendance', 'student', studentId, month],
    queryFn: () => attendanceApi.listAttendance(client, { studentId, ...getMonthRange(month) }),
    meta: { offlineDays: 30 },
  });
}

/** Returns a function that adds acknowledged records to the cache, before they leave the queue. */
export function useCacheStoredRecords() {
  const queryClient = useQueryClient();
  return async (storedRecords) => {
    // A response that was computed before the upload would overwrite these records.
    await queryClient.cancelQueries({ queryKey: ['attendance'] });
    for (const date of new Set(storedRecords.map((record) => record.date))) {
      const dayRecords = storedRecords.filter((record) => record.date === date);
      queryClient.setQueryData(getDayKey(date), (records = []) =>
        mergeRecords(records, dayRecords),
      );
    }
    queryClient.invalidateQueries({ queryKey: ['attendance'] });
  };
}
