import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { es } from 'date-fns/locale/es';
import { parseISO } from 'date-fns/parseISO';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

import { getDateInTimeZone, shiftDate } from './dates';
import { capitalizeText } from './text';

const SHARED_PATTERNS = {
  short: 'd MMM',
  medium: 'd MMM yyyy',
  chip: 'EEE d',
  day: 'd',
  weekday: 'EEE',
  weekdayName: 'EEEE',
};

const DATE_FORMATS = {
  en: { locale: enGB, patterns: { ...SHARED_PATTERNS, long: 'EEEE d MMMM', month: 'MMMM yyyy' } },
  es: {
    locale: es,
    patterns: { ...SHARED_PATTERNS, long: "EEEE d 'de' MMMM", month: "MMMM 'de' yyyy" },
  },
};

/** Returns formatters for `language` that show instants in the school's `timeZone`. */
export function createFormatters({ language, timeZone, today }) {
  const { locale, patterns } = DATE_FORMATS[language];
  const numberFormat = new Intl.NumberFormat(language, { maximumFractionDigits: 2 });

  const formatDate = (date, patternName = 'long') =>
    capitalizeText(format(parseISO(date), patterns[patternName], { locale }));
  const formatTime = (instant) => formatInTimeZone(instant, timeZone, 'HH:mm');

  return {
    formatDate,
    formatTime,
    formatMonth: (month) => formatDate(month, 'month'),
    formatDateRange: ({ startDate, endDate }) =>
      startDate === endDate
        ? formatDate(startDate, 'medium')
        : `${formatDate(startDate, 'short')} – ${formatDate(endDate, 'medium')}`,
    formatDateTime: (instant, patternName) =>
      `${formatDate(getDateInTimeZone(instant, timeZone), patternName)}, ${formatTime(instant)}`,
    /** Returns the time for today, the weekday for the last week, and otherwise the date. */
    formatRecentInstant(instant) {
      const date = getDateInTimeZone(instant, timeZone);
      if (date === today) {
        return formatTime(instant);
      }
      return formatDate(date, date > shiftDate(today, -7) ? 'weekday' : 'short');
    },
    /** Returns a dash for a null `value`, which means unknown. */
    formatNumber: (value, unit) =>
      value === null ? '–' : [numberFormat.format(value), unit].filter(Boolean).join('\u00a0'),
  };
}
