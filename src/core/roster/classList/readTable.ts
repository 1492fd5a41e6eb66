import { splitLines } from '../../text/characters';
import { hasListMarker, stripListMarker } from '../../text/listMarkers';
import { isNameLike } from './cells';
import { splitRows } from './splitRows';
import { findHeaderRole, hasTitleWord, isNameRole, isTotalLine } from './terms';

export const MAX_CLASS_LIST_ROWS = 2000;
const MAX_CLASS_LIST_BYTES = 1_000_000;
const HEADER_SEARCH_ROWS = 12;

/** The start of a message such as "Class 7b: Léa, Timéo". */
const INLINE_TITLE = /^([^\t;,|:\r\n]{1,60}:) (?=\p{L}.*[,;])/u;

export interface ClassTable {
  header?: string[];
  rows: string[][];
  /** Title and total lines, listed in the preview so that nothing is dropped unseen. */
  skippedLines: string[];
}

const hasContent = (text: string) => /[^\s\-–—_=:|,;"]/.test(text);

const listFilledCells = (row: string[]) => row.filter(hasContent);

const joinCells = (row: string[]) => listFilledCells(row).join(' ');

const findHeaderIndex = (rows: string[][]) => {
  const scores = rows.slice(0, HEADER_SEARCH_ROWS).map((row) => {
    const roles = row.map(findHeaderRole).filter(Boolean);
    return roles.length > 1 || roles.some(isNameRole) ? roles.length : 0;
  });
  const bestScore = Math.max(0, ...scores);
  return bestScore > 0 ? scores.indexOf(bestScore) : -1;
};

const TITLE_TRAITS = [
  (cell: string) => /^#\D|[:：]/.test(stripListMarker(cell)),
  (cell: string) => /\d/.test(stripListMarker(cell)),
  (cell: string) => !hasListMarker(cell) && !/^\d/.test(cell),
  hasTitleWord,
];

/**
 * Without a header, a leading row is a title if it has a trait that most rows lack. So is a lone
 * cell that a blank line sets apart from a wider table.
 */
const countTitleRows = (rows: string[][], isFirstRowSetApart: boolean) => {
  const filledRows = rows.map(listFilledCells);
  const firstCells = filledRows.map(([firstCell = '']) => firstCell);
  const isRare = (count: number) => count * 2 <= rows.length;
  const traits = TITLE_TRAITS.filter((trait) => isRare(firstCells.filter(trait).length));
  const isLoneCellRare = isRare(filledRows.filter((cells) => cells.length === 1).length);
  const minCount = isFirstRowSetApart && isLoneCellRare && filledRows[0]?.length === 1 ? 1 : 0;
  return Math.max(
    minCount,
    firstCells.findIndex((cell) => !traits.some((trait) => trait(cell))),
  );
};

const hasRepeatedCell = (rows: string[][]) =>
  rows.some(
    (row, index) =>
      index > 0 && row.some((cell, column) => cell !== '' && cell === rows[index - 1]?.[column]),
  );

/** Finds totals, and subheadings or page footers among the rows: "Boys:", "Class 7b", "Page 2". */
const findNonDataRows = (rows: string[][]) => {
  const headingRows = rows.filter((row) => {
    const [firstCell = '', ...otherCells] = listFilledCells(row).map(stripListMarker);
    return (
      /[:：]/.test(firstCell) ||
      (otherCells.length === 0 && /\d/.test(firstCell) && hasTitleWord(firstCell))
    );
  });
  const areHeadingsRare = headingRows.length * 2 <= rows.length;
  return rows.filter(
    (row) => isTotalLine(joinCells(row)) || (areHeadingsRare && headingRows.includes(row)),
  );
};

/** "Léa, Timéo, Jette" lists three people, whereas "De Brival, Léa" is one. */
const expandInlineList = (rows: string[][], isFromSpreadsheet: boolean) => {
  const isWrappedList =
    !isFromSpreadsheet && listFilledCells(rows[0] ?? []).length >= 3 && !hasRepeatedCell(rows);
  const cells = rows.length === 1 || isWrappedList ? rows.flatMap(listFilledCells) : [];
  const minCellCount = cells.every((cell) => cell.includes(' ')) ? 2 : 3;
  return cells.length >= minCellCount && cells.every(isNameLike)
    ? cells.map((cell) => [cell])
    : rows;
};

/** Splits pasted text into a header and data rows. Returns undefined if it exceeds the limits. */
export const readTable = (text: string): ClassTable | undefined => {
  const byteLength = new TextEncoder().encode(text.slice(0, MAX_CLASS_LIST_BYTES + 1)).length;
  if (byteLength > MAX_CLASS_LIST_BYTES) return undefined;
  const allLines = splitLines(text.replace(INLINE_TITLE, '$1\n'));
  const lines = allLines.filter(hasContent);
  if (lines.length > MAX_CLASS_LIST_ROWS + HEADER_SEARCH_ROWS) return undefined;

  const allRows = splitRows(lines).filter((row) => row.some(hasContent));
  const headerIndex = findHeaderIndex(allRows);
  const headerRow = allRows[headerIndex];
  const isFirstRowSetApart = !hasContent(allLines[allLines.findIndex(hasContent) + 1] ?? '');
  const titleCount = headerRow ? headerIndex : countTitleRows(allRows, isFirstRowSetApart);
  const bodyRows = allRows.slice(titleCount).filter((row) => row.join() !== headerRow?.join());
  const nonDataRows = findNonDataRows(bodyRows);
  const dataRows = bodyRows.filter((row) => !nonDataRows.includes(row));
  // A single heading, such as "Names", says nothing about the columns beneath it.
  const header = headerRow && listFilledCells(headerRow).length > 1 ? headerRow : undefined;
  const rows = header ? dataRows : expandInlineList(dataRows, text.includes('\t'));
  if (rows.length > MAX_CLASS_LIST_ROWS) return undefined;
  return {
    header,
    rows,
    skippedLines: [...allRows.slice(0, titleCount), ...nonDataRows].map(joinCells),
  };
};

export const listColumnCells = ({ rows }: ClassTable, columnIndex: number): string[] =>
  listFilledCells(rows.map((row) => row[columnIndex] ?? ''));
