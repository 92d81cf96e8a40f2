import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApiMutation } from './useApiMutation';
import * as exportsApi from '../api/exports';
import { useServices } from '../contexts/ServicesContext';
import { useApiClient } from '../contexts/SessionContext';
import { flattenPages } from '../utils/collections';

const POLL_INTERVAL_MS = 1000;

/** Its `data` is the runs of every loaded page. It polls while one of them is pending. */
export function useExportsQuery() {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey: ['exports'],
    queryFn: ({ pageParam }) => exportsApi.listExports(client, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
    refetchInterval: ({ state }) =>
      flattenPages(state.data).some(({ status }) => status === 'pending') && POLL_INTERVAL_MS,
  });
}

export function useExportPreviewQuery(scope) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['exportPreview', scope],
    queryFn: () => exportsApi.previewExport(client, scope),
    gcTime: 0,
  });
}

export function useCreateExport() {
  return useApiMutation(exportsApi.createExport, ['exports']);
}

export function useShareExport() {
  const client = useApiClient();
  const { sharing } = useServices();
  return async (run) =>
    sharing.shareFile(run.fileName, await exportsApi.downloadExport(client, run.id));
}
