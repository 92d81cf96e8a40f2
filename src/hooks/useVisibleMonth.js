import { useState } from 'react';

import { useToday } from '../contexts/ProfileContext';
import { getMonth } from '../utils/dates';

/** Like `useState` for a month, which follows the current one until the user changes it. */
export function useVisibleMonth() {
  const today = useToday();
  const [chosenMonth, setMonth] = useState(null);
  return [chosenMonth ?? getMonth(today), setMonth];
}
