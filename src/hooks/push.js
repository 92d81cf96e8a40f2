import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useResumeEffect } from './deviceState';
import { savePushToken } from '../api/profile';
import { useServices } from '../contexts/ServicesContext';
import { useApiClient } from '../contexts/SessionContext';

const PERMISSION_KEY = ['pushPermission'];

/** Returns 'granted', 'denied' or 'undetermined'. It is read again on each foreground. */
export function usePushPermission() {
  const { push } = useServices();
  return useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
  }).data;
}

/** Asks for permission on mount and keeps the server's copy of the device token current. */
export function usePushRegistration() {
  const { t } = useTranslation();
  const { push, crashReporter } = useServices();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isGranted = usePushPermission() === 'granted';

  const { mutate: requestPermission } = useMutation({
    mutationFn: () => push.requestPermission(t('notices.title')),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: PERMISSION_KEY }),
  });
  const { mutate: registerToken } = useMutation({
    mutationFn: async (token) => savePushToken(client, token ?? (await push.getToken())),
    // A failed request is repeated on resume. Any other failure means a misconfigured build.
    onError: (error) => error.name !== 'ApiError' && crashReporter.captureError(error),
  });

  useEffect(() => requestPermission(), [requestPermission]);
  useEffect(() => push.subscribeToTokens(registerToken), [push, registerToken]);
  useResumeEffect(useCallback(() => isGranted && registerToken(), [isGranted, registerToken]));
}
