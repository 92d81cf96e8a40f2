import { useCallback } from 'react';

import { useResumeEffect } from './deviceState';
import { logOutUser } from '../api/auth';
import { createApiClient } from '../api/client';
import { useServices } from '../contexts/ServicesContext';
import { readPendingRevocations, updatePendingRevocations } from '../storage/credentials';

/**
 * Returns a function that schedules the revocation of a token. The request is repeated until the
 * server answers, so that a sign-out made offline still ends the session and its pushes.
 */
export function useTokenRevocation() {
  const { apiUrl, secureStore } = useServices();

  const sendRevocations = useCallback(async () => {
    for (const token of await readPendingRevocations(secureStore)) {
      const isRevoked = await logOutUser(createApiClient({ apiUrl, token })).then(
        () => true,
        (error) => error.status === 401,
      );
      if (isRevoked) {
        await updatePendingRevocations(secureStore, (tokens) =>
          tokens.filter((pendingToken) => pendingToken !== token),
        );
      }
    }
  }, [apiUrl, secureStore]);
  useResumeEffect(sendRevocations);

  return useCallback(
    async (token) => {
      await updatePendingRevocations(secureStore, (tokens) => [...tokens, token]);
      sendRevocations();
    },
    [secureStore, sendRevocations],
  );
}
