import { useNavigation, useRoute } from '@react-navigation/native';

import { useToday } from '../contexts/ProfileContext';
import { getMonth, isValidDate } from '../utils/dates';

/** Like `useState` for the route's `month` param, which defaults to the current month. */
export function useVisibleMonth() {
  const navigation = useNavigation();
  const today = useToday();
  const month = useRoute().params?.month;
  const setMonth = (newMonth) => navigation.setParams({ month: newMonth });
  return [isValidDate(`${month}-01`) ? month : getMonth(today), setMonth];
}
