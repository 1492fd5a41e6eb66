import { createRange } from '../../arrays';
import { roundToDigits, sumValues } from '../../math';
import type { Score } from '../testResult';

/** The unit that a beep test scores: a Léger shuttle, a Yo-Yo bout, a 30-15 or Gacon stage. */
export interface Repetition {
  level: number;
  /** 1-based position within the level. */
  ordinal: number;
  countInLevel: number;
  speedKmh: number;
  distanceM: number;
  runSec: number;
  /** Beeps inside the run, in seconds from its start. */
  lineBeepSecs: number[];
  start?: { line: string; headingTo: string };
}

export interface BeepProtocol {
  repetitions: Repetition[];
  recoverySec: number;
  levelName: 'stage' | 'level';
  /** Absent if each level is a single repetition. */
  repetitionName?: 'shuttles' | 'bouts';
  /** True if the distance to cover changes with the level, so that the runner must be shown it. */
  hasTargetDistance?: boolean;
}

export const expandLevel = (level: Omit<Repetition, 'ordinal'>): Repetition[] =>
  createRange(level.countInLevel).map((index) => ({ ...level, ordinal: index + 1 }));

/** Writes a count of finished repetitions as the last one finished. */
export const getScoreForCount = ({ repetitions }: BeepProtocol, finishedCount: number): Score => {
  const finished = repetitions.slice(0, finishedCount);
  const last = finished.at(-1);
  return {
    level: last?.level ?? 0,
    shuttles: last?.ordinal ?? 0,
    rawValue: roundToDigits(sumValues(finished.map((repetition) => repetition.distanceM)), 2),
  };
};

export const findRepetition = ({ repetitions }: BeepProtocol, { level, shuttles }: Score) =>
  repetitions.find((repetition) => repetition.level === level && repetition.ordinal === shuttles);

/** Returns the speed of the last level that was run to its end, if any was. */
export const getCompletedSpeedKmh = ({ repetitions }: BeepProtocol, { level, shuttles }: Score) =>
  repetitions
    .filter(
      (repetition) =>
        repetition.level < level ||
        (repetition.level === level && repetition.countInLevel === shuttles),
    )
    .at(-1)?.speedKmh;
