import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiMutation } from './useApiMutation';
import * as profileApi from '../api/profile';
import { usePreferences } from '../contexts/PreferencesContext';
import { useProfile } from '../contexts/ProfileContext';
import { useServices } from '../contexts/ServicesContext';
import { useApiClient, useSession } from '../contexts/SessionContext';
import { updateQueue } from '../storage/attendanceQueue';
import { measureClockOffset } from '../storage/serverClock';

export function useProfileQuery() {
  const { client, setIsSchoolEnrolled } = useSession();
  return useQuery({
    queryKey: ['profile'],
    async queryFn() {
      const profile = await measureClockOffset(() => profileApi.getProfile(client));
      setIsSchoolEnrolled(true);
      return profile;
    },
    meta: { offlineDays: 365 },
  });
}

export function useProfileMutation() {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (changes) => profileApi.updateProfile(client, changes),
    onSuccess: (_response, changes) =>
      queryClient.setQueryData(['profile'], (profile) => ({ ...profile, ...changes })),
  });
}

/** Tells the server the app's language, in which it writes pushes and mail. */
export function useLocaleSync() {
  const { language } = usePreferences();
  const { locale } = useProfile();
  const { mutate } = useProfileMutation();
  useEffect(() => {
    if (locale !== language) {
      mutate({ locale: language });
    }
  }, [locale, language, mutate]);
}

export function useLinkStudent() {
  return useApiMutation(profileApi.linkStudent, ['profile', 'attendance', 'notices']);
}

export function useChangePassword() {
  return useApiMutation(profileApi.changePassword);
}

export function useDeleteAccount() {
  const { client, userId, clearSession } = useSession();
  return async () => {
    await profileApi.deleteAccount(client);
    // No one can upload this user's queue any more.
    await updateQueue(userId, () => []);
    await clearSession();
  };
}

/** Attaches the user's id and role to crash reports while the caller is mounted. */
export function useCrashReportUser(role) {
  const { crashReporter } = useServices();
  const { userId } = useSession();
  useEffect(() => {
    crashReporter.setUser({ id: userId, role });
    return () => crashReporter.setUser(null);
  }, [crashReporter, userId, role]);
}
