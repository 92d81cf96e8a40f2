import { useQuery } from '@tanstack/react-query';

import * as studentsApi from '../api/students';
import { useProfile } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { sortByName } from '../utils/text';

export function useStudentsQuery() {
  const client = useApiClient();
  const { role } = useProfile();
  return useQuery({
    queryKey: ['students', 'active'],
    queryFn: async () => sortByName(await studentsApi.listStudents(client)),
    // An admin's list holds registration codes and can exceed the storage limit.
    meta: { offlineDays: role === 'monitor' ? 120 : 0 },
  });
}
