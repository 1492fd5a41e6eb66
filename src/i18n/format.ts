import { intlFormat } from 'date-fns/intlFormat';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { t } from 'i18next';

import { roundToDigits } from '@/core/math';

const DATE_STYLES = {
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  dateTime: { day: 'numeric', month: 'short', year: 'numeric', hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short', day: 'numeric', month: 'short' },
  dayMonth: { day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
  shortMonth: { month: 'short', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

let formatLocale = 'en';
/** Constructing an Intl.NumberFormat is slow on Hermes. */
const numberFormats = new Map<string, Intl.NumberFormat>();

export const setFormatLocale = (locale: string): void => {
  formatLocale = locale;
  numberFormats.clear();
};

const getNumberFormat = (options: Intl.NumberFormatOptions) => {
  const cacheKey = JSON.stringify(options);
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(formatLocale, options);
  numberFormats.set(cacheKey, numberFormat);
  return numberFormat;
};

export const formatNumber = (value: number, digits = 0): string =>
  getNumberFormat({ minimumFractionDigits: digits, maximumFractionDigits: digits }).format(
    roundToDigits(value, digits),
  );

/** Formats a number as it would be typed: no grouping and no trailing zeros. */
export const formatPlainNumber = (value: number): string =>
  getNumberFormat({ useGrouping: false, maximumFractionDigits: 3 }).format(value);

export const formatDate = (
  date: string | number,
  style: keyof typeof DATE_STYLES = 'date',
): string => intlFormat(date, DATE_STYLES[style], { locale: formatLocale });

export const formatRecentDay = (date: string | number): string => {
  if (isToday(date)) return t('common.today');
  return isYesterday(date) ? t('common.yesterday') : formatDate(date, 'weekday');
};

/** Lists day, month and year in the order in which the locale writes them. */
export const getDatePartOrder = () => {
  const sample = intlFormat(new Date(2033, 10, 22), { locale: formatLocale });
  const samples = { day: '22', month: '11', year: '33' };
  return (['day', 'month', 'year'] as const)
    .slice()
    .sort((left, right) => sample.indexOf(samples[left]) - sample.indexOf(samples[right]));
};

/** Joins the parts of a summary line, skipping those that are absent. */
export const joinParts = (...parts: (string | false | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
