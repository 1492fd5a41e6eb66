import { lightFormat } from 'date-fns/lightFormat';
import { t } from 'i18next';

import { getItemAt } from '@/core/arrays';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { FIGURE_FORMATS } from '@/core/fieldTests/fieldTest';
import type { TestEntry, TestResult } from '@/core/fieldTests/testResult';
import { roundToDigits } from '@/core/math';
import { encodeCsv, type CsvCell } from '@/core/text/encodeCsv';

import { formatDate, joinParts } from './format';
import {
  describeBand,
  describeLevel,
  formatFigure,
  getFigureLabel,
  getFigureUnit,
  getTestName,
  listKnownFigures,
} from './testText';

type Column = [header: string, value: CsvCell];

export const formatIsoDay = (date: string | Date): string => lightFormat(date, 'yyyy-MM-dd');

const listScoreColumns = ({ protocol }: TestResult, entry: TestEntry): Column[] => {
  const { beeps, form, listFigures } = FIELD_TESTS[protocol];
  const columns: Column[] = [];
  if (beeps) columns.push([t('field.level'), entry.level]);
  if (beeps?.repetitionName) columns.push([t(`field.${beeps.repetitionName}`), entry.shuttles]);
  for (const { id, value } of listFigures(entry)) {
    const header = `${getFigureLabel(protocol, id)} (${getFigureUnit(id)})`;
    columns.push([header, value && roundToDigits(value, FIGURE_FORMATS[id].digits)]);
  }
  for (const { id, ordinal } of form.fields.filter((field) => field.ordinal !== undefined)) {
    columns.push([t('field.sprint', { number: ordinal }), form.getFieldValues(entry)[id]]);
  }
  return entry.status === 'absent' ? columns.map(([header]) => [header, undefined]) : columns;
};

const listColumns = (result: TestResult, entry: TestEntry): Column[] => [
  [t('csv.test'), getTestName(result.protocol)],
  [t('date.label'), formatIsoDay(result.date)],
  [t('person.group'), result.group],
  [t('csv.rank'), entry.rank],
  [t('person.name'), entry.name ?? t('results.removedName')],
  [t('person.sex'), entry.sex && t(`sex.${entry.sex}`)],
  [t('csv.age'), entry.age],
  ...listScoreColumns(result, entry),
  [t('results.band'), entry.band && t(`band.${entry.band}`)],
  [
    t('csv.status'),
    joinParts(t(`entryStatus.${entry.status}`), result.isInterrupted && t('history.interrupted')),
  ],
];

export const createRankingCsv = (result: TestResult, decimalMark: string): string => {
  const rows = result.entries.map((entry) => listColumns(result, entry));
  const headers = getItemAt(rows, 0).map(([header]) => header);
  return encodeCsv([headers, ...rows.map((row) => row.map(([, value]) => value))], decimalMark);
};

export const createSoloSummary = ({
  protocol,
  date,
  entries,
  isInterrupted,
}: TestResult): string => {
  const entry = getItemAt(entries, 0);
  const { beeps } = FIELD_TESTS[protocol];
  const lines = [
    joinParts(getTestName(protocol), formatDate(date), isInterrupted && t('history.interrupted')),
    beeps && describeLevel(beeps, entry),
    ...listKnownFigures(protocol, entry).map(
      (figure) => `${getFigureLabel(protocol, figure.id)}: ${formatFigure(figure)}`,
    ),
    entry.band && describeBand(protocol, entry),
  ];
  return lines.filter(Boolean).join('\n');
};
