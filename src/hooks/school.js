import { useQuery } from '@tanstack/react-query';

import * as schoolApi from '../api/school';
import { useApiClient } from '../contexts/SessionContext';

export function useCalendarQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['calendar'],
    queryFn: () => schoolApi.getCalendar(client),
    meta: { offlineDays: 365 },
  });
}
