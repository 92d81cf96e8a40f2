import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getProfile, updateProfile } from '../api/profile';
import { usePreferences } from '../contexts/PreferencesContext';
import { useProfile } from '../contexts/ProfileContext';
import { useApiClient, useSession } from '../contexts/SessionContext';
import { updateClockOffset } from '../storage/serverClock';

export function useProfileQuery() {
  const { client, setIsSchoolEnrolled } = useSession();
  return useQuery({
    queryKey: ['profile'],
    async queryFn() {
      const { serverTime, ...profile } = await getProfile(client);
      await updateClockOffset(serverTime);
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
    mutationFn: (changes) => updateProfile(client, changes),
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
