import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { createContext, use, useCallback, useMemo, useState } from 'react';

import { useServices } from './ServicesContext';
import { createApiClient } from '../api/client';
import { useLoadedState } from '../hooks/useLoadedState';
import { useTokenRevocation } from '../hooks/useTokenRevocation';
import { readCredentials, removeCredentials, writeCredentials } from '../storage/credentials';
import { createQueryCache } from '../storage/queryCache';
import { loadClockOffset } from '../storage/serverClock';

const SessionContext = createContext(null);

/** Provides the credentials, and an API client and a query cache that live as long as they do. */
export function SessionProvider({ children }) {
  const { apiUrl, secureStore, sharing } = useServices();
  const revokeToken = useTokenRevocation();
  const loadCredentials = useCallback(async () => {
    await loadClockOffset();
    return readCredentials(secureStore);
  }, [secureStore]);
  const [credentials, setCredentials] = useLoadedState(loadCredentials);
  const [isSchoolEnrolled, setIsSchoolEnrolled] = useState(true);

  const session = useMemo(() => {
    const { token, userId } = credentials ?? {};
    const queryCache = createQueryCache(userId);

    async function startSession(authResponse) {
      const newCredentials = { token: authResponse.token, userId: authResponse.user.id };
      await writeCredentials(secureStore, newCredentials);
      setIsSchoolEnrolled(true);
      setCredentials(newCredentials);
    }

    async function clearSession() {
      await queryCache.destroyCache();
      await removeCredentials(secureStore);
      setCredentials(null);
      sharing.deleteCachedFiles();
    }

    async function endSession() {
      await revokeToken(token);
      await clearSession();
    }

    async function handleApiError(error) {
      // A late response to an earlier session must not affect the current one.
      const isCurrentSession = token && (await readCredentials(secureStore))?.token === token;
      if (isCurrentSession && error.status === 401) {
        await clearSession();
      } else if (isCurrentSession && error.code === 'school_not_enrolled') {
        setIsSchoolEnrolled(false);
      }
    }

    const client = createApiClient({ apiUrl, token, onError: handleApiError });
    return { token, userId, client, queryCache, startSession, endSession, clearSession };
  }, [apiUrl, secureStore, sharing, credentials, setCredentials, revokeToken]);

  const value = useMemo(
    () => ({ ...session, isSchoolEnrolled, setIsSchoolEnrolled }),
    [session, isSchoolEnrolled],
  );

  if (credentials === undefined) {
    return null;
  }
  return (
    <SessionContext value={value}>
      <PersistQueryClientProvider
        key={session.token}
        client={session.queryCache.client}
        persistOptions={session.queryCache.persistOptions}
      >
        {children}
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

export function useSession() {
  return use(SessionContext);
}

export function useApiClient() {
  return useSession().client;
}
