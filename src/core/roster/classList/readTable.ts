import { parse } from 'papaparse';

import { normalizeSpaces, splitLines } from '../../text/characters';
import { hasListMarker, stripListMarker } from '../../text/listMarkers';
import { isNameLike } from './cells';
import { findHeaderRole, hasTitleWord, isNameRole, isTotalLine } from './terms';

export const MAX_CLASS_LIST_ROWS = 2000;
const MAX_CLASS_LIST_BYTES = 1_000_000;
const HEADER_SEARCH_ROWS = 12;
const DELIMITERS = ['\t', ';', '|', ',', '、', '，', ' - ', ' – '];

/** A line of a message, such as "Léa De Brival f 2014" or "Léa De Brival (2014)". */
const SPACED_ROW = /^(\D{1,60}?)(?: ([mfwvkh]))? \(?((?:19|20)\d\d)\)?(?: ([mfwvkh]))?$/i;

export interface ClassTable {
  header?: string[];
  rows: string[][];
  /** Title and total lines, listed in the preview so that nothing is dropped unseen. */
  skippedLines: string[];
}

const listFilledCells = (row: string[]) => row.filter((cell) => /[^\s\-–—_=:|]/.test(cell));

const joinCells = (row: string[]) => listFilledCells(row).join(' ');

const splitRows = (lines: string[]): string[][] => {
  const delimiter = DELIMITERS.find(
    (candidate) => lines.filter((line) => line.includes(candidate)).length * 2 >= lines.length,
  );
  // Without a dominant delimiter, the few rows that have details still split at theirs.
  const rowDelimiter =
    delimiter ?? DELIMITERS.find((candidate) => lines.some((line) => line.includes(candidate)));
  if (!rowDelimiter) {
    return lines.map(normalizeSpaces).map((line) => {
      const [, name, sexBefore, year = '', sexAfter] = SPACED_ROW.exec(stripListMarker(line)) ?? [];
      return name ? [name, sexBefore ?? sexAfter ?? '', year] : [line.replace(/^"(.*)"$/, '$1')];
    });
  }

  const parseText = (text: string) => parse<string[]>(text, { delimiter: rowDelimiter });
  const { data, errors } = parseText(lines.join('\n'));
  // An unbalanced quote would swallow the following lines, so each line is then parsed alone.
  const rows = errors.length === 0 ? data : lines.flatMap((line) => parseText(line).data);
  return rows.map((row) => row.map(normalizeSpaces));
};

const findHeaderIndex = (rows: string[][]) => {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const roles = row.map(findHeaderRole).filter(Boolean);
    return roles.length > 1 || roles.some(isNameRole) ? roles.length : 0;
  });
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
};

/** Without a header, a leading row is a title if it has a trait that most rows lack. */
const countTitleRows = (rows: string[][]) => {
  const firstCells = rows.map((row) => listFilledCells(row)[0] ?? '');
  const traits = [
    (cell: string) => /[:：]$/.test(cell),
    (cell: string) => /\d/.test(stripListMarker(cell)),
    (cell: string) => !hasListMarker(cell) && !/^\d/.test(cell),
    hasTitleWord,
  ];
  const titleTraits = traits.filter((trait) => firstCells.filter(trait).length * 2 < rows.length);
  const firstDataIndex = firstCells.findIndex((cell) => !titleTraits.some((trait) => trait(cell)));
  return Math.max(0, firstDataIndex);
};

/** "Léa, Timéo, Jette" lists three people, whereas "De Brival, Léa" is one. */
const isInlineNameList = (cells: string[]) =>
  cells.every(isNameLike) && (cells.length > 2 || cells.every((cell) => cell.includes(' ')));

/** Splits pasted text into a header and data rows. Returns undefined if it exceeds the limits. */
export const readTable = (text: string): ClassTable | undefined => {
  const byteLength = new TextEncoder().encode(text.slice(0, MAX_CLASS_LIST_BYTES + 1)).length;
  if (byteLength > MAX_CLASS_LIST_BYTES) return undefined;
  const lines = splitLines(text).filter((line) => /[^\s,;]/.test(line));
  if (lines.length > MAX_CLASS_LIST_ROWS + HEADER_SEARCH_ROWS) return undefined;

  const allRows = splitRows(lines).filter((row) => listFilledCells(row).length > 0);
  const headerIndex = findHeaderIndex(allRows);
  const header = allRows[headerIndex];
  const titleCount = header ? headerIndex : countTitleRows(allRows);
  const bodyRows = allRows.slice(titleCount).filter((row) => row.join() !== header?.join());
  const totalRows = bodyRows.filter((row) => isTotalLine(joinCells(row)));
  const rows = bodyRows.filter((row) => !totalRows.includes(row));
  if (rows.length > MAX_CLASS_LIST_ROWS) return undefined;

  const skippedLines = [...allRows.slice(0, titleCount), ...totalRows].map(joinCells);
  const cells = rows.length === 1 && !header ? rows.flatMap(listFilledCells) : [];
  if (cells.length > 1 && isInlineNameList(cells)) {
    return cells.length > MAX_CLASS_LIST_ROWS
      ? undefined
      : { rows: cells.map((cell) => [cell]), skippedLines };
  }
  return { header, rows, skippedLines };
};

export const listColumnCells = ({ rows }: ClassTable, columnIndex: number): string[] =>
  listFilledCells(rows.map((row) => row[columnIndex] ?? ''));
