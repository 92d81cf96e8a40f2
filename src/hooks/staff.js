import { useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as staffApi from '../api/staff';
import { useApiClient } from '../contexts/SessionContext';
import { sortByName } from '../utils/text';

export function useStaffQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['staff'],
    queryFn: async () => sortByName(await staffApi.listStaff(client)),
  });
}

export function useInvitationsQuery() {
  const client = useApiClient();
  return useQuery({ queryKey: ['invitations'], queryFn: () => staffApi.listInvitations(client) });
}

export function useUpdateStaff() {
  return useApiMutation(staffApi.updateStaff, ['staff', 'classrooms', 'profile']);
}

export function useSendInvitation() {
  return useApiMutation(staffApi.sendInvitation, ['invitations']);
}

export function useResendInvitation() {
  return useApiMutation(staffApi.resendInvitation, ['invitations']);
}

export function useCancelInvitation() {
  return useApiMutation(staffApi.cancelInvitation, ['invitations']);
}
