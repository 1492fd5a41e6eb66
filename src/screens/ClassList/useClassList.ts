import { useMemo, useState } from 'react';

import { isGroupTooLong, validateAthleteName, type Sex } from '@/core/roster/athlete';
import { detectColumns } from '@/core/roster/classList/detectColumns';
import { readAthletes } from '@/core/roster/classList/readAthletes';
import { readTable, type ClassTable } from '@/core/roster/classList/readTable';
import type { ColumnRole } from '@/core/roster/classList/terms';
import { findMatchingGroup, mergeAthletes } from '@/core/roster/mergeAthletes';
import { athleteStore } from '@/state/collections';

const EMPTY_TABLE: ClassTable = { rows: [], skippedLines: [] };

/** The pasted text, and the user's corrections to how it was read. New text resets those. */
const readPaste = (text: string) => {
  const table = readTable(text);
  const currentYear = new Date().getFullYear();
  return {
    // A text field holding megabytes would freeze the screen.
    text: table ? text : '',
    isTooLarge: table === undefined,
    table: table ?? EMPTY_TABLE,
    currentYear,
    roles: table ? detectColumns(table, currentYear) : [],
    sexAnswers: new Map<string, Sex>(),
    shortenedNames: new Map<number, string>(),
  };
};

export const useClassList = () => {
  const roster = athleteStore.useItems();
  const [paste, setPaste] = useState(() => readPaste(''));
  const [typedGroup, setGroup] = useState<string>();
  const { table, roles, currentYear, sexAnswers, shortenedNames } = paste;

  const parsed = useMemo(
    () => readAthletes(table, { roles, currentYear, sexAnswers }),
    [table, roles, currentYear, sexAnswers],
  );
  const names = parsed.athletes.map(({ name }) => name);
  const suggestedGroup = roles.includes('group') ? undefined : findMatchingGroup(roster, names);
  const group = typedGroup ?? suggestedGroup ?? '';
  const athletes = parsed.athletes.map((row) => ({
    ...row,
    name: shortenedNames.get(row.rowIndex) ?? row.name,
    needsShortening: validateAthleteName(row.name) !== undefined,
    group: group.trim() || row.group,
  }));

  return {
    ...paste,
    ...parsed,
    athletes,
    group,
    setGroup,
    merged: mergeAthletes(roster, athletes),
    isValid:
      athletes.length > 0 &&
      !isGroupTooLong(group) &&
      athletes.every(({ name }) => !validateAthleteName(name)),
    setText: (text: string) => setPaste(readPaste(text)),
    setRole: (columnIndex: number, role: ColumnRole) =>
      setPaste({
        ...paste,
        roles: roles.map((current, index) => (index === columnIndex ? role : current)),
      }),
    answerSexCode: (code: string, sex: Sex) =>
      setPaste({ ...paste, sexAnswers: new Map(sexAnswers).set(code, sex) }),
    shortenName: (rowIndex: number, name: string) =>
      setPaste({ ...paste, shortenedNames: new Map(shortenedNames).set(rowIndex, name) }),
  };
};

export type ClassList = ReturnType<typeof useClassList>;
