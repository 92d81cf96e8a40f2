import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as classroomsApi from '../api/classrooms';
import { useApiClient } from '../contexts/SessionContext';
import { sortByName } from '../utils/text';

export function useClassroomsQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['classrooms'],
    queryFn: async () => sortByName(await classroomsApi.listClassrooms(client)),
    meta: { offlineDays: 120 },
  });
}

export function useSaveClassroom() {
  return useApiMutation(classroomsApi.saveClassroom, ['classrooms', 'students']);
}

export function useRemoveClassroom() {
  return useApiMutation(classroomsApi.removeClassroom, ['classrooms']);
}
