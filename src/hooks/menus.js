import { useQuery } from '@tanstack/react-query';

import { useCalendarQuery } from './school';
import { useApiMutation } from './useApiMutation';
import * as menusApi from '../api/menus';
import { useApiClient } from '../contexts/SessionContext';
import { findByDate } from '../utils/collections';
import { getMonth } from '../utils/dates';
import { findClosure } from '../utils/schoolDays';

export function useMenuMonthQuery(month, select) {
  const client = useApiClient();
  return useQuery({
    queryKey: ['menus', 'month', month],
    queryFn: () => menusApi.listMenuDays(client, month),
    select,
    meta: { offlineDays: 70 },
  });
}

/** Its `data` is null if the month is loaded and `date` has no menu or is in a closure. */
export function useMenuDayQuery(date) {
  const calendar = useCalendarQuery().data;
  const isInClosure = calendar && findClosure(calendar, date);
  return useMenuMonthQuery(getMonth(date), (menuDays) =>
    isInClosure ? null : (findByDate(menuDays, date) ?? null),
  );
}

export function useKnownDishesQuery() {
  const client = useApiClient();
  return useQuery({
    queryKey: ['menus', 'dishes'],
    queryFn: () => menusApi.listKnownDishes(client),
  });
}

export function useSaveMenuDay() {
  return useApiMutation(menusApi.saveMenuDay, ['menus']);
}

export function usePreviewAllergenAlerts() {
  return useApiMutation(menusApi.previewAllergenAlerts);
}

export function useDeleteMenuDay() {
  return useApiMutation(menusApi.deleteMenuDay, ['menus']);
}

export function useUnpublishMenuDay() {
  return useApiMutation(menusApi.unpublishMenuDay, ['menus']);
}

export function usePublishMonth() {
  return useApiMutation(menusApi.publishMonth, ['menus']);
}

export function useCopyWeek() {
  return useApiMutation(menusApi.copyWeek, ['menus']);
}
