import bandTables from '@assets/bands.json';

import { getItemAt } from '../arrays';
import { clampValue } from '../math';
import type { Sex } from '../roster/athlete';
import type { Band, Participant, TestEntry } from './testResult';

/** Below this age, only a table with rows for that exact age applies. */
const MIN_RATED_AGE = 13;
const OLDEST_VO2MAX_AGE = 79;

const COMPARISONS = {
  '>': (value: number, limit: number) => value > limit,
  '>=': (value: number, limit: number) => value >= limit,
  '<': (value: number, limit: number) => value < limit,
  '<=': (value: number, limit: number) => value <= limit,
};

type BandTableId = keyof typeof bandTables;

interface BandGroup {
  sex?: Sex;
  minAge?: number;
  maxAge?: number;
  /** Best band first. */
  limits: { band: Band; comparison: keyof typeof COMPARISONS; value: number }[];
}

const BAND_TABLES = bandTables as Record<BandTableId, BandGroup[]>;

export interface Benchmark {
  tableId: BandTableId;
  value: number | undefined;
  isAdultTable?: boolean;
}

export interface BandRating {
  status: 'rated';
  band: Band;
  /** The table's bands, worst first. */
  scale: Band[];
  /** How far the value lies through its band, from 0 to 1. */
  bandProgress: number;
  population: Omit<BandGroup, 'limits'> & { isAdult: boolean };
}

export type Rating = BandRating | { status: 'needsProfile' | 'noBenchmarkForAge' | 'noValue' };

export const getVo2maxBenchmark = (entry: TestEntry): Benchmark => ({
  tableId: 'vo2max',
  value: entry.vo2max,
});

const findGroup = (tableId: BandTableId, sex: Sex, age: number) => {
  const tableAge = tableId === 'vo2max' ? Math.min(age, OLDEST_VO2MAX_AGE) : age;
  return BAND_TABLES[tableId].find(
    (group) =>
      (group.sex ?? sex) === sex &&
      tableAge >= (group.minAge ?? MIN_RATED_AGE) &&
      tableAge <= (group.maxAge ?? Infinity),
  );
};

/** The two outer bands are unbounded, so they are drawn with the mean width of the others. */
const getBandProgress = (edges: number[], bandIndex: number, value: number) => {
  const firstEdge = getItemAt(edges, 0);
  const lastEdge = getItemAt(edges, edges.length - 1);
  const meanWidth = (lastEdge - firstEdge) / (edges.length - 1);
  const fromValue = edges[bandIndex - 1] ?? firstEdge - meanWidth;
  const toValue = edges[bandIndex] ?? lastEdge + meanWidth;
  return clampValue((value - fromValue) / (toValue - fromValue), 0, 1);
};

export const rateBenchmark = (benchmark: Benchmark, { sex, age }: Participant): Rating => {
  const { tableId, value, isAdultTable = false } = benchmark;
  if (sex === undefined || age === undefined) return { status: 'needsProfile' };
  const group = findGroup(tableId, sex, age);
  if (!group) return { status: 'noBenchmarkForAge' };
  if (value === undefined) return { status: 'noValue' };

  const { limits, ...population } = group;
  const band =
    limits.find((limit) => COMPARISONS[limit.comparison](value, limit.value))?.band ?? 'low';
  const ascendingLimits = [...limits].reverse();
  const scale: Band[] = ['low', ...ascendingLimits.map((limit) => limit.band)];
  const edges = ascendingLimits.map((limit) => limit.value);
  return {
    status: 'rated',
    band,
    scale,
    bandProgress: getBandProgress(edges, scale.indexOf(band), value),
    population: { ...population, isAdult: isAdultTable },
  };
};
