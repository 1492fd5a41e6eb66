import { getItemAt } from '../arrays';
import { roundToDigits } from '../math';
import { FIELD_TESTS } from './definitions';
import { FIGURE_FORMATS, type FigureId } from './fieldTest';
import type { ProtocolId, TestResult } from './testResult';

export interface SpeedPoint {
  resultId: string;
  protocol: ProtocolId;
  date: string;
  masKmh: number;
}

/** Lists the user's own results, oldest first by test date. */
const listSoloResults = (results: readonly TestResult[]) =>
  results
    .filter((result) => result.mode === 'solo')
    .sort((left, right) => Date.parse(left.date) - Date.parse(right.date));

/** Lists the results that set the user's aerobic speed, oldest first. The last is the current one. */
export const listSpeedPoints = (results: readonly TestResult[]): SpeedPoint[] =>
  listSoloResults(results).flatMap(({ id, protocol, date, entries, isInterrupted }) => {
    const { masKmh } = getItemAt(entries, 0);
    return masKmh === undefined || isInterrupted ? [] : [{ resultId: id, protocol, date, masKmh }];
  });

export const findLatestSoloResult = (results: readonly TestResult[], protocol: ProtocolId) =>
  listSoloResults(results.filter((result) => result.protocol === protocol)).at(-1);

const getDisplayedValue = ({ protocol, entries }: TestResult, figureId: FigureId) => {
  const figures = FIELD_TESTS[protocol].listFigures(getItemAt(entries, 0));
  const value = figures.find((figure) => figure.id === figureId)?.value;
  return value === undefined ? undefined : roundToDigits(value, FIGURE_FORMATS[figureId].digits);
};

/** Compares a solo result with the previous uninterrupted result of the same test. */
export const getChangeSinceLast = (result: TestResult, results: readonly TestResult[]) => {
  const earlierResults = results.filter(
    (other) => other.id !== result.id && other.date <= result.date && !other.isInterrupted,
  );
  const previous = findLatestSoloResult(earlierResults, result.protocol);
  if (!previous) return undefined;

  const { progressFigures, isLowerBetter } = FIELD_TESTS[result.protocol];
  const changes = progressFigures.flatMap((figureId) => {
    const value = getDisplayedValue(result, figureId);
    const previousValue = getDisplayedValue(previous, figureId);
    if (value === undefined || previousValue === undefined) return [];
    const difference = value - previousValue;
    return [
      { figureId, difference, isImprovement: isLowerBetter ? difference < 0 : difference > 0 },
    ];
  });
  return changes.find((change) => change.difference !== 0) ?? changes[0];
};
