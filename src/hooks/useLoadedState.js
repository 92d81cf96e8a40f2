import { useEffect, useState } from 'react';

/**
 * Like `useState`, but undefined until the stable function `loadValue` resolves. A rejection is
 * rethrown during render, where an error boundary catches it.
 */
export function useLoadedState(loadValue) {
  const [value, setValue] = useState(undefined);
  const [error, setError] = useState(null);
  useEffect(() => {
    loadValue().then(setValue, setError);
  }, [loadValue]);

  if (error) {
    throw error;
  }
  return [value, setValue];
}
