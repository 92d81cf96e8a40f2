import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useIsOnline } from './deviceState';

function getLoadStatus(queries, isOnline) {
  const missingQueries = queries.filter((query) => query.data === undefined);
  if (missingQueries.length === 0) {
    return 'ready';
  }
  if (!isOnline) {
    return 'offline';
  }
  return missingQueries.some((query) => query.isError) ? 'error' : 'loading';
}

function refetchQueries(queries) {
  const enabledQueries = queries.filter((query) => query.isEnabled);
  return Promise.all(enabledQueries.map((query) => query.refetch({ cancelRefetch: false })));
}

/** Combines `queries` into the `load` prop of `ScrollContent`, `List` and `LoadState`. */
export function useLoadState(queries) {
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const enabledQueries = queries.filter((query) => query.isEnabled);
  const updateTimes = queries.map((query) => query.dataUpdatedAt).filter(Boolean);
  const error = queries.find((query) => query.isError)?.error;

  return {
    status: getLoadStatus(enabledQueries, isOnline),
    error,
    isOnline,
    isOutdated: updateTimes.length > 0 && (!isOnline || Boolean(error)),
    updatedAt: Math.min(...updateTimes),
    isRefreshing: isRefreshing && isOnline,
    async refreshData() {
      setIsRefreshing(true);
      await refetchQueries(queries);
      setIsRefreshing(false);
    },
  };
}

export function useRefetchOnFocus(...queries) {
  const navigation = useNavigation();
  const handleFocus = useEffectEvent(() => refetchQueries(queries));
  useEffect(() => navigation.addListener('focus', () => handleFocus()), [navigation]);
}

/** Like `useLoadState`, and also refetches `queries` whenever the screen gains focus. */
export function useScreenQueries(...queries) {
  useRefetchOnFocus(...queries);
  return useLoadState(queries);
}
