import * as fc from 'fast-check';

import { groupConsecutiveDays } from '../../src/utils/absences';
import { CALENDAR } from '../support/builders';

it('joins a Friday and the next Monday into one range', () => {
  expect(groupConsecutiveDays(CALENDAR, ['2027-02-05', '2027-02-08', '2027-02-10'])).toEqual([
    { startDate: '2027-02-05', endDate: '2027-02-08' },
    { startDate: '2027-02-10', endDate: '2027-02-10' },
  ]);
});

it('covers exactly the given school days', () => {
  fc.assert(
    fc.property(fc.subarray(CALENDAR.schoolDays), (dates) => {
      const coveredDates = groupConsecutiveDays(CALENDAR, dates).flatMap(({ startDate, endDate }) =>
        CALENDAR.schoolDays.filter((date) => startDate <= date && date <= endDate),
      );

      expect(coveredDates).toEqual(dates);
    }),
  );
});
