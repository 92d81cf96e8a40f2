import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from './deviceState';
import { removeCachedNotice } from './notices';
import { openSocket } from '../api/socket';
import { useServices } from '../contexts/ServicesContext';
import { useSession } from '../contexts/SessionContext';

/** Keeps a socket open while online and refetches the queries that its events outdate. */
export function useRealtimeUpdates() {
  const { apiUrl } = useServices();
  const { token } = useSession();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      return undefined;
    }
    async function refetchNotices() {
      // Invalidation alone would reuse a first fetch that started before the event.
      await queryClient.cancelQueries({ queryKey: ['notices'] });
      await queryClient.invalidateQueries({ queryKey: ['notices'] });
    }
    return openSocket(apiUrl, token, {
      connect: refetchNotices,
      'notice:new': refetchNotices,
      'notice:retracted': async ({ id }) => {
        await queryClient.cancelQueries({ queryKey: ['notices'] });
        removeCachedNotice(queryClient, id);
        await refetchNotices();
      },
      'access:changed': () => queryClient.invalidateQueries(),
    });
  }, [apiUrl, token, queryClient, isOnline]);
}
