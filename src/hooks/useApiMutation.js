import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '../contexts/SessionContext';

/**
 * Returns an async function that calls `sendRequest(client, variables)` and, on success, refetches
 * the queries whose key starts with one of `resourceNames`.
 */
export function useApiMutation(sendRequest, resourceNames = []) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(client, variables),
    onSuccess: () =>
      resourceNames.forEach((name) => queryClient.invalidateQueries({ queryKey: [name] })),
  }).mutateAsync;
}
