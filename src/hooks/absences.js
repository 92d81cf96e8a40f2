import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as absencesApi from '../api/absences';
import { useToday } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { getAbsenceWindow } from '../utils/absences';

/** Its key holds no date, so the cached reports still apply on a later day without a connection. */
export function useAbsencesQuery() {
  const client = useApiClient();
  const today = useToday();
  return useQuery({
    queryKey: ['absences'],
    queryFn: () => absencesApi.listAbsences(client, getAbsenceWindow(today)),
    meta: { offlineDays: 30 },
  });
}

export function useReportAbsence() {
  return useApiMutation(absencesApi.reportAbsence, ['absences']);
}

export function useCancelAbsence() {
  return useApiMutation(absencesApi.cancelAbsence, ['absences']);
}
