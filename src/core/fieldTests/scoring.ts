import { isSameDay } from 'date-fns/isSameDay';

import { getItemAt } from '../arrays';
import { roundToDigits } from '../math';
import type { Person } from '../roster/athlete';
import { rateBenchmark, type Rating } from './bands';
import { FIELD_TESTS } from './definitions';
import { FIGURE_FORMATS } from './fieldTest';
import {
  createRawScore,
  type ProtocolId,
  type Score,
  type TestEntry,
  type TestResult,
} from './testResult';

/** Who takes which test. A solo test has one person, without id or name. */
export interface TestSetup extends Pick<TestResult, 'protocol' | 'mode' | 'group'> {
  people: (Person & { id?: string; name?: string })[];
}

export interface Outcome {
  score: Score;
  status: TestEntry['status'];
}

export const ABSENT_OUTCOME: Outcome = { score: createRawScore(0), status: 'absent' };

/** Returns undefined for a test without a band table. */
export const rateEntry = (protocol: ProtocolId, entry: TestEntry): Rating | undefined => {
  const benchmark = FIELD_TESTS[protocol].getBenchmark?.(entry);
  return benchmark && rateBenchmark(benchmark, entry);
};

export const getAgeOn = (date: Date, birthYear: number | undefined) =>
  birthYear === undefined || birthYear > date.getFullYear()
    ? undefined
    : date.getFullYear() - birthYear;

const scoreEntry = (protocol: ProtocolId, previous: TestEntry): TestEntry => {
  const { masKmh, vo2max, band, rank, ...entry } = previous;
  if (entry.status === 'absent') return entry;

  const metrics = FIELD_TESTS[protocol].computeMetrics?.(entry, entry) ?? {};
  // VO₂max is rounded as displayed, so that the band agrees with the figure on screen. Outside
  // its population a regression can fall below zero, which is no estimate.
  const roundedVo2max = roundToDigits(metrics.vo2max ?? 0, FIGURE_FORMATS.vo2max.digits);
  const measured = {
    ...entry,
    masKmh: metrics.masKmh,
    vo2max: roundedVo2max > 0 ? roundedVo2max : undefined,
  };
  const rating = rateEntry(protocol, measured);
  return { ...measured, band: rating?.status === 'rated' ? rating.band : undefined };
};

/** Competition ranking: ties share a rank, and the next rank is skipped (1, 1, 3). */
const rankEntries = (protocol: ProtocolId, entries: TestEntry[]): TestEntry[] => {
  const direction = FIELD_TESTS[protocol].isLowerBetter ? -1 : 1;
  const presentEntries = entries.filter((entry) => entry.status !== 'absent');
  const rankedEntries = presentEntries.map((entry) => {
    const betterEntries = presentEntries.filter(
      (other) => direction * other.rawValue > direction * entry.rawValue,
    );
    return { ...entry, rank: betterEntries.length + 1 };
  });
  return [
    ...rankedEntries.sort((left, right) => left.rank - right.rank),
    ...entries.filter((entry) => entry.status === 'absent'),
  ];
};

/** Replaces a result's entries, and derives their metrics, bands and ranks again. */
export const replaceEntries = (result: TestResult, entries: TestEntry[]): TestResult => {
  const scoredEntries = entries.map((entry) => scoreEntry(result.protocol, entry));
  return {
    ...result,
    entries: result.mode === 'team' ? rankEntries(result.protocol, scoredEntries) : scoredEntries,
  };
};

interface ResultInput {
  id: string;
  date: Date;
  setup: TestSetup;
  /** One per person of `setup`. */
  outcomes: Outcome[];
}

export const createResult = ({ id, date, setup, outcomes }: ResultInput): TestResult => {
  const { people, ...test } = setup;
  const entries = people.map(({ id: athleteId, name, sex, birthYear, weightKg }, index) => {
    const { score, status } = getItemAt(outcomes, index);
    return { athleteId, name, sex, age: getAgeOn(date, birthYear), weightKg, ...score, status };
  });
  const result = { ...test, id, date: date.toISOString(), isInterrupted: false, note: '', entries };
  return replaceEntries(result, entries);
};

/** Changes one entry's score or status. Marking an athlete absent keeps the score for an undo. */
export const correctEntry = (
  result: TestResult,
  entryIndex: number,
  changes: Partial<Score> & Pick<TestEntry, 'status'>,
): TestResult =>
  replaceEntries(
    result,
    result.entries.map((entry, index) => (index === entryIndex ? { ...entry, ...changes } : entry)),
  );

/** Moves a result to another day. Ages follow its year, and with them the estimates and bands. */
export const changeResultDate = (result: TestResult, date: Date): TestResult => {
  if (isSameDay(result.date, date)) return result;
  const previousYear = new Date(result.date).getFullYear();
  return replaceEntries(
    { ...result, date: date.toISOString() },
    result.entries.map((entry) =>
      entry.age === undefined ? entry : { ...entry, age: getAgeOn(date, previousYear - entry.age) },
    ),
  );
};

export const countPresent = ({ entries }: TestResult): number =>
  entries.filter((entry) => entry.status !== 'absent').length;
