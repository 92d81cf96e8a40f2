import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as schoolApi from '../api/school';
import { useApiClient } from '../contexts/SessionContext';

export function useCalendarQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar'],
    queryFn: () => schoolApi.getCalendar(client),
    meta: { offlineDays: 365 },
  });
}

export function useOverviewQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['overview'],
    queryFn: () => schoolApi.getOverview(client),
    meta: { offlineDays: 30 },
  });
}

export function useUpdateSchool() {
  return useApiMutation(schoolApi.updateSchool, ['calendar']);
}

export function useSaveClosure() {
  return useApiMutation(schoolApi.saveClosure, ['calendar']);
}

export function useDeleteClosure() {
  return useApiMutation(schoolApi.deleteClosure, ['calendar']);
}
