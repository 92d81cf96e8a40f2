import * as fc from 'fast-check';

import {
  getDateInTimeZone,
  getMonthRange,
  isValidDate,
  listMonthWeeks,
  shiftDate,
  shiftMonth,
} from '../../src/utils/dates';
import { listMonitorDates } from '../../src/utils/schoolDays';
import { CALENDAR } from '../support/builders';

const getUtcDate = (dayIndex) => new Date(Date.UTC(2026, 0, dayIndex)).toISOString().slice(0, 10);

it.each([
  ['Europe/Madrid', '2027-02-01'],
  ['Atlantic/Canary', '2027-01-31'],
])('computes the date in %s', (timeZone, expectedDate) => {
  expect(getDateInTimeZone('2027-01-31T23:30:00Z', timeZone)).toBe(expectedDate);
});

it.each(['2027-02-30', '2027-2-3', 'edit', undefined])('rejects the date %s', (text) => {
  expect(isValidDate(text)).toBe(false);
});

it('shifts a month across a year boundary', () => {
  expect(shiftMonth('2026-12', 1)).toBe('2027-01');
});

it('shifts dates like UTC day arithmetic', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: -400, max: 400 }), (dayIndex, offset) => {
      expect(shiftDate(getUtcDate(dayIndex), offset)).toBe(getUtcDate(dayIndex + offset));
    }),
  );
});

it('covers any month with weeks that start on Monday', () => {
  fc.assert(
    fc.property(fc.nat(120), (offset) => {
      const month = shiftMonth('2026-01', offset);
      const weeks = listMonthWeeks(month);

      expect(weeks.map(([date]) => new Date(date).getUTCDay())).toEqual(weeks.map(() => 1));
      expect(weeks[0]).toContain(getMonthRange(month).startDate);
      expect(weeks.at(-1)).toContain(getMonthRange(month).endDate);
    }),
  );
});

it.each([
  ['2027-02-08', ['2027-02-04', '2027-02-05', '2027-02-08']],
  ['2027-02-07', ['2027-02-04', '2027-02-05']],
])('lists the dates that a monitor may write on %s', (today, expectedDates) => {
  expect(listMonitorDates(CALENDAR, today)).toEqual(expectedDates);
});
