import terms from '@assets/class-list-terms.json';

import { foldText } from '../../text/foldText';
import { SEXES } from '../athlete';

const DATA_ROLES = [
  'name',
  'givenName',
  'surname',
  'sex',
  'birthYear',
  'group',
  'weightKg',
] as const;
export const COLUMN_ROLES = [...DATA_ROLES, 'ignored'] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const getTermKey = (text: string): string => foldText(text).replaceAll(' ', '');

const createLookup = <Value extends string>(
  values: readonly Value[],
  table: Record<Value, string[]>,
) => new Map(values.flatMap((value) => table[value].map((term) => [getTermKey(term), value])));

const ROLE_BY_HEADER = createLookup(DATA_ROLES, terms.headers);
const TITLE_WORDS = new Set(terms.titleWords.map(foldText));
const TOTAL_WORDS = new Set(terms.totalWords.map(foldText));

/** The codes that mean the same in every language. */
export const SEX_BY_CODE = createLookup(SEXES, terms.sexCodes);

/** Also tries the header without a bracketed note, as in "Weight (kg)". */
export const findHeaderRole = (cell: string): ColumnRole | undefined =>
  ROLE_BY_HEADER.get(getTermKey(cell)) ??
  ROLE_BY_HEADER.get(getTermKey(cell.replace(/[([（].*$|\s(?:in\s|en\s)?kg$/i, '')));

export const isNameRole = (role: ColumnRole | undefined): boolean =>
  role === 'name' || role === 'givenName' || role === 'surname';

/** A capitalised title word counts only at the start, because "List" and "Team" are surnames too. */
export const hasTitleWord = (text: string): boolean =>
  text
    .split(' ')
    .some(
      (word, index) =>
        TITLE_WORDS.has(foldText(word)) && (index === 0 || word === word.toLowerCase()),
    );

/** Matches "Total: 28" and "28 pupils". */
export const isTotalLine = (text: string): boolean => {
  const [firstWord = '', ...otherWords] = foldText(text.replace(/\d+/g, ' ')).split(' ');
  const isHeadCount = /^\d+\s?\p{L}+$/u.test(text) && otherWords.length === 0;
  return TOTAL_WORDS.has(firstWord) || (isHeadCount && isNameRole(findHeaderRole(firstWord)));
};
