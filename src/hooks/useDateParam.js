import { useRoute } from '@react-navigation/native';

import { useToday } from '../contexts/ProfileContext';
import { isValidDate } from '../utils/dates';

/** Returns the route's `date` param, or today if a deep link carried an invalid one. */
export function useDateParam() {
  const today = useToday();
  const { date } = useRoute().params;
  return isValidDate(date) ? date : today;
}
