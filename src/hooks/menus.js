import { useQuery } from '@tanstack/react-query';

import * as menusApi from '../api/menus';
import { useApiClient } from '../contexts/SessionContext';
import { getMonth } from '../utils/dates';

export function useMenuMonthQuery(month, select) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['menus', 'month', month],
    queryFn: () => menusApi.listMenuDays(client, month),
    select,
    meta: { offlineDays: 70 },
  });
}

/** Its `data` is null if the month is loaded and has no menu on `date`. */
export function useMenuDayQuery(date) {
  return useMenuMonthQuery(
    getMonth(date),
    (menuDays) => menuDays.find((menuDay) => menuDay.date === date) ?? null,
  );
}
