import { isExists } from 'date-fns/isExists';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';

import { parseNumberByRule } from '../text/parseNumber';

export const MIN_TEST_YEAR = 1980;

export type DateTexts = Record<'day' | 'month' | 'year', string>;

export type DateError = 'invalidDate' | 'futureDate' | 'dateTooEarly';

export const getDateTexts = (date: Date): DateTexts => ({
  day: String(date.getDate()),
  month: String(date.getMonth() + 1),
  year: String(date.getFullYear()),
});

const parsePart = (text: string) => parseNumberByRule(text, { min: 0, max: 9999, step: 1 }) ?? NaN;

/** Parses a test date. It takes the time of day of `now`, so later entries for a day sort later. */
export const parseTestDate = (texts: DateTexts, now: Date): Date | DateError => {
  const typedYear = parsePart(texts.year);
  const year = typedYear < 100 ? 2000 + typedYear : typedYear;
  const month = parsePart(texts.month) - 1;
  const day = parsePart(texts.day);
  if (!isExists(year, month, day)) return 'invalidDate';
  if (year < MIN_TEST_YEAR) return 'dateTooEarly';
  const date = set(now, { year, month, date: day });
  if (isSameDay(date, now)) return now;
  return date > now ? 'futureDate' : date;
};
