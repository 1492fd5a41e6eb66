import { unparse } from 'papaparse';

const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses multi-line cells and the full-width forms. */
const FORMULA_PREFIX = /^[=+\-@\t\r＝＋－＠]/;

export type CsvCell = string | number | undefined;

/** Encodes rows for Excel, which expects semicolons wherever the decimal mark is a comma. */
export const encodeCsv = (rows: CsvCell[][], decimalMark: string): string => {
  const encodeCell = (cell: CsvCell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : (cell ?? '');
  const csv = unparse(
    rows.map((row) => row.map(encodeCell)),
    { delimiter: decimalMark === ',' ? ';' : ',', escapeFormulae: FORMULA_PREFIX },
  );
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
};
