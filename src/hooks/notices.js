import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiMutation } from './useApiMutation';
import * as noticesApi from '../api/notices';
import { useApiClient } from '../contexts/SessionContext';

const LIST_KEY = ['notices', 'list'];

function flattenPages(data) {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Its `data` is the notices of every loaded page. `type` is 'all', 'dining' or 'school'. */
export function useNoticesQuery(type = 'all', select = flattenPages) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, type],
    queryFn: ({ pageParam }) =>
      noticesApi.listNotices(client, { cursor: pageParam, type: type === 'all' ? null : type }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A filter that was never fetched starts from the unfiltered list, which also works offline.
    placeholderData() {
      const items = flattenPages(queryClient.getQueryData([...LIST_KEY, 'all'])).filter(
        (notice) => notice.type === type,
      );
      return items.length > 0 ? { pages: [{ items }], pageParams: [null] } : undefined;
    },
    select,
    meta: { offlineDays: 365 },
  });
}

export function useNoticeQuery(noticeId) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['notices', 'detail', noticeId],
    queryFn: () => noticesApi.getNotice(client, noticeId),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: LIST_KEY })
        .flatMap(([, data]) => flattenPages(data))
        .find((notice) => notice.id === noticeId),
    initialDataUpdatedAt: 0,
    gcTime: 0,
  });
}

/** Marks the notice as read when `isUnread`. Offline, the request waits for the connection. */
export function useReadReceipt(noticeId, isUnread) {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    networkMode: 'online',
    mutationFn: (id) => noticesApi.markNoticeRead(client, id),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['notices'] }),
  });
  useEffect(() => {
    if (isUnread) {
      mutate(noticeId);
    }
  }, [noticeId, isUnread, mutate]);
}

export function useSendNotice() {
  return useApiMutation(noticesApi.sendNotice, ['notices']);
}
