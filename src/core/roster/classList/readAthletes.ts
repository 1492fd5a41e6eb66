import { parseNumberByRule } from '../../text/parseNumber';
import { WEIGHT_RULE, type Athlete, type Sex } from '../athlete';
import { parseBirthYear, parseFullName, stripRowNumber } from './cells';
import { listColumnCells, type ClassTable } from './readTable';
import { resolveSexCodes } from './resolveSexCodes';
import { getTermKey, type ColumnRole } from './terms';

export interface ClassListRow extends Omit<Athlete, 'id'> {
  rowIndex: number;
  /** Cells of a mapped column that could not be read. The preview points them out. */
  unreadCells: string[];
}

interface ReadOptions {
  roles: ColumnRole[];
  currentYear: number;
  /** The user's answers for ambiguous sex codes. */
  sexAnswers?: ReadonlyMap<string, Sex>;
}

/** Reads one athlete from each row that has a name. */
export const readAthletes = (
  table: ClassTable,
  { roles, currentYear, sexAnswers }: ReadOptions,
) => {
  const sexColumn = roles.indexOf('sex');
  const { sexByCode, ambiguousCodes } = resolveSexCodes(
    listColumnCells(table, sexColumn),
    table.header?.[sexColumn] ?? '',
  );

  const readRow = (cells: string[], rowIndex: number): ClassListRow => {
    const unreadCells: string[] = [];
    const listCells = (role: ColumnRole) =>
      cells.filter((cell, index) => cell !== '' && roles[index] === role);
    const readValue = <Value>(role: ColumnRole, parseCell: (cell: string) => Value | undefined) => {
      const value = listCells(role)
        .map(parseCell)
        .find((parsed) => parsed !== undefined);
      if (value === undefined) unreadCells.push(...listCells(role));
      return value;
    };

    const nameParts = [
      ...listCells('givenName').map(stripRowNumber),
      ...listCells('name').map(parseFullName),
      ...listCells('surname').map(stripRowNumber),
    ];
    return {
      rowIndex,
      name: nameParts.join(' ').trim(),
      group: listCells('group').join(' '),
      sex: readValue(
        'sex',
        (cell) => sexByCode.get(getTermKey(cell)) ?? sexAnswers?.get(getTermKey(cell)),
      ),
      birthYear: readValue('birthYear', (cell) => parseBirthYear(cell, currentYear)),
      weightKg: readValue('weightKg', (cell) => parseNumberByRule(cell, WEIGHT_RULE)),
      unreadCells,
    };
  };

  const rows = table.rows.map(readRow);
  const namelessLines = table.rows
    .filter((_, rowIndex) => rows[rowIndex]?.name === '')
    .map((cells) => cells.join(' ').trim());
  return {
    athletes: rows.filter((row) => row.name !== ''),
    ambiguousCodes,
    skippedLines: [...table.skippedLines, ...namelessLines],
  };
};
