import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as studentsApi from '../api/students';
import { useProfile } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { sortByName } from '../utils/text';

export function useStudentsQuery(archived = false) {
  const client = useApiClient();
  const { role } = useProfile();
  return useQuery({
    queryKey: ['students', 'list', { archived }],
    queryFn: async () => sortByName(await studentsApi.listStudents(client, { archived })),
    // An admin's list holds registration codes and can exceed the storage limit.
    meta: { offlineDays: role === 'monitor' ? 120 : 0 },
  });
}

export function useStudentQuery(studentId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['students', 'detail', studentId],
    queryFn: () => studentsApi.getStudent(client, studentId),
    enabled: studentId !== undefined,
    // The editor must not start from a cached copy.
    gcTime: 0,
  });
}

export function useSaveStudent() {
  return useApiMutation(studentsApi.saveStudent, ['students']);
}

export function useUpdateStudents() {
  return useApiMutation(studentsApi.updateStudents, ['students']);
}

export function useRegenerateCode() {
  return useApiMutation(studentsApi.regenerateRegistrationCode, ['students']);
}

export function useUnlinkParent() {
  return useApiMutation(studentsApi.unlinkParent, ['students']);
}
