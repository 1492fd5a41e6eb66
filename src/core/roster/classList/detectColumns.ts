import { createRange, getCommonValue } from '../../arrays';
import { isDateSerial, isNameLike, isSexCode, parseBirthYear } from './cells';
import { listColumnCells, type ClassTable } from './readTable';
import { findHeaderRole, isNameRole, type ColumnRole } from './terms';

const MAX_COLUMNS = 100;
const CLASS_CODE = /^(?:\d{1,2}\s?[°ºª]?\s?\p{L}{1,3}\s?[\p{L}\d]?|U\d{1,2})$/iu;

const isMajority = (cells: string[], isMatch: (cell: string) => boolean) =>
  cells.filter(isMatch).length * 2 > cells.length;

/** The first column of words holds the names, whatever else they contain ("Runner 12"). */
const findNameColumn = (columns: string[][], roles: ColumnRole[]) =>
  columns.findIndex(
    (cells, index) =>
      roles[index] === 'ignored' &&
      isMajority(cells, (cell) => /\p{L}/u.test(cell) && !cell.includes('@')),
  );

/** "Nom" or "Nome" is the whole name, or whichever part the other columns lack. */
const resolveNameHeaders = (roles: ColumnRole[]): ColumnRole[] => {
  const hasGivenName = roles.includes('givenName');
  const hasSurname = roles.includes('surname');
  const missingPart = hasGivenName ? 'surname' : 'givenName';
  return roles.map((role, index) => {
    if (role !== 'name') return role;
    if (index !== roles.indexOf('name') || (hasGivenName && hasSurname)) return 'ignored';
    return hasGivenName || hasSurname ? missingPart : 'name';
  });
};

const detectRoleByContent = (cells: string[], currentYear: number): ColumnRole => {
  if (isMajority(cells, isSexCode)) return 'sex';
  // Without a header, five digits are more likely a postcode or a pupil number than a date.
  const isBirthDate = (cell: string) =>
    !isDateSerial(cell) && parseBirthYear(cell, currentYear) !== undefined;
  if (isMajority(cells, isBirthDate)) return 'birthYear';
  return isMajority(cells, (cell) => CLASS_CODE.test(cell)) ? 'group' : 'ignored';
};

/** Proposes a role for each column, from the header or, without one, from the cells. */
export const detectColumns = (table: ClassTable, currentYear: number): ColumnRole[] => {
  const { header, rows } = table;
  const columnCount = Math.min(MAX_COLUMNS, Math.max(0, ...rows.map((row) => row.length)));
  if (columnCount === 1) return ['name'];

  const columns = createRange(columnCount).map((index) => listColumnCells(table, index));
  const roles = columns.map((cells, index) =>
    header
      ? (findHeaderRole(header[index] ?? '') ?? 'ignored')
      : detectRoleByContent(cells, currentYear),
  );
  if (roles.some(isNameRole)) return resolveNameHeaders(roles);

  const nameIndex = findNameColumn(columns, roles);
  if (nameIndex < 0) return roles;
  const nextCells = columns[nameIndex + 1] ?? [];
  roles[nameIndex] = 'name';
  if (!header && isMajority(nextCells, isNameLike)) {
    const isConstant = nextCells.length > 1 && getCommonValue(nextCells) !== undefined;
    const pair: ColumnRole[] = isConstant ? ['name', 'group'] : ['surname', 'givenName'];
    roles.splice(nameIndex, 2, ...pair);
  }
  return roles;
};
