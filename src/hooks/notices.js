import { useInfiniteQuery, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApiMutation } from './useApiMutation';
import * as noticesApi from '../api/notices';
import { useProfile } from '../contexts/ProfileContext';
import { useApiClient } from '../contexts/SessionContext';
import { flattenPages } from '../utils/collections';
import { sortByName } from '../utils/text';

const LIST_KEY = ['notices', 'list'];

/** Its `data` is the notices of every loaded page. `type` is 'all', 'dining' or 'school'. */
export function useNoticesQuery(type = 'all') {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useInfiniteQuery({
    queryKey: [...LIST_KEY, type],
    queryFn: ({ pageParam }) =>
      noticesApi.listNotices(client, { cursor: pageParam, type: type === 'all' ? null : type }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    // A filter starts from the unfiltered list, which also works offline.
    placeholderData() {
      const items = flattenPages(queryClient.getQueryData([...LIST_KEY, 'all'])).filter(
        (notice) => notice.type === type,
      );
      return items.length > 0 ? { pages: [{ items }], pageParams: [null] } : undefined;
    },
    select: flattenPages,
    // An unused filter is never refetched, so keeping it would keep retracted notices.
    ...(type === 'all' ? { meta: { offlineDays: 365 } } : { gcTime: 0 }),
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

export function removeCachedNotice(queryClient, noticeId) {
  const removeFromPage = (page) => ({
    ...page,
    items: page.items.filter(({ id }) => id !== noticeId),
  });
  queryClient.setQueriesData(
    { queryKey: LIST_KEY },
    (data) => data && { ...data, pages: data.pages.map(removeFromPage) },
  );
}

export function useRetractNotice() {
  return useApiMutation(noticesApi.retractNotice, ['notices']);
}

export function useRecipientsQuery(noticeId) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['notices', 'recipients', noticeId],
    queryFn: async () => sortByName(await noticesApi.listRecipients(client, noticeId)),
  });
}

export function useUnreadCount() {
  const client = useApiClient();
  const { role } = useProfile();
  const { data = 0 } = useQuery({
    queryKey: ['notices', 'unreadCount'],
    queryFn: () => noticesApi.countUnreadNotices(client),
    enabled: role === 'parent',
    meta: { offlineDays: 365 },
  });
  return data;
}

/** Returns how many parents `target` has, or undefined while it is incomplete or loading. */
export function useRecipientCount(target) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['recipientCount', target],
    queryFn: () => noticesApi.countTargetParents(client, target),
    enabled: target.targetType === 'school' || target.targetId !== null,
  }).data;
}
