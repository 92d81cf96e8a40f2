import { useQuery } from '@tanstack/react-query';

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
