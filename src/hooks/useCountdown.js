import { useSyncExternalStore } from 'react';

import { getServerTime } from '../storage/serverClock';

function subscribeToSeconds(listener) {
  const timer = setInterval(listener, 1000);
  return () => clearInterval(timer);
}

/** Returns the time until `deadline` (epoch milliseconds) as m:ss, or null once it has passed. */
export function useCountdown(deadline) {
  const seconds = useSyncExternalStore(subscribeToSeconds, () =>
    Math.max(0, Math.ceil((deadline - getServerTime()) / 1000)),
  );
  return seconds === 0
    ? null
    : `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
