import { normalizeSpaces } from '../../text/characters';
import { stripListMarker } from '../../text/listMarkers';
import { getBirthYearRule } from '../athlete';
import { getTermKey, SEX_BY_CODE } from './terms';

/** Letters whose meaning depends on the other codes in their column. */
export const CONTEXTUAL_SEX_CODES = ['m', 'v', 'g'];

const FULL_YEAR = /(?<!\d)(?:19|20)\d\d(?!\d)|^(?:19|20)\d\d(?=(?:0\d|1[0-2])[0-3]\d$)/;
const SHORT_YEAR_DATE = /^\d{1,2}[./\- ]+(?:\d{1,2}|\p{L}{3,10})[./\- ]+(\d\d)$/u;
const JAPANESE_ERA_DATE = /^(昭和|平成|令和|[SHR])\s?(\d{1,2}|元)[年./]/;
const ERA_YEAR_OFFSETS: Record<string, number> = {
  昭和: 1925,
  S: 1925,
  平成: 1988,
  H: 1988,
  令和: 2018,
  R: 2018,
};

/** An unformatted spreadsheet date: days since 30 December 1899. */
export const isDateSerial = (cell: string): boolean => /^\d{5}$/.test(cell);

const extractYear = (text: string, currentYear: number) => {
  const fullYear = FULL_YEAR.exec(text)?.[0];
  if (fullYear) return Number(fullYear);

  if (isDateSerial(text)) return new Date(1899, 11, 30 + Number(text)).getFullYear();

  const [, era = '', eraYear] = JAPANESE_ERA_DATE.exec(text) ?? [];
  const eraOffset = ERA_YEAR_OFFSETS[era];
  if (eraOffset) return eraOffset + (eraYear === '元' ? 1 : Number(eraYear));

  const shortYear = SHORT_YEAR_DATE.exec(text)?.[1];
  if (!shortYear) return undefined;
  const year = 2000 + Number(shortYear);
  return year > currentYear ? year - 100 : year;
};

/** Reads the year from a year or a date. The order of day and month does not matter. */
export const parseBirthYear = (cell: string, currentYear: number): number | undefined => {
  const year = extractYear(cell.normalize('NFKC'), currentYear);
  const { min, max } = getBirthYearRule(currentYear);
  return year !== undefined && year >= min && year <= max ? year : undefined;
};

export const stripRowNumber = (cell: string): string =>
  stripListMarker(cell).replace(/^\d{1,4}\s+(?=\p{L})/u, '');

/** Turns "Surname, Given" into "Given Surname". Any other name keeps its order. */
export const parseFullName = (cell: string): string => {
  const [surname = '', ...givenNames] = stripRowNumber(cell).split(',');
  return normalizeSpaces([...givenNames, surname].join(' '));
};

export const isSexCode = (cell: string): boolean =>
  SEX_BY_CODE.has(getTermKey(cell)) || CONTEXTUAL_SEX_CODES.includes(getTermKey(cell));

export const isNameLike = (cell: string): boolean =>
  /\p{L}/u.test(cell) && !/[\d@]/.test(stripRowNumber(cell)) && !isSexCode(cell);
