import { sumValues } from '../math';

/** A part of the timeline played without a seek. A run's last range is the one still growing. */
export interface PlayedRange {
  startSec: number;
  endSec: number;
}

export const openRange = (ranges: readonly PlayedRange[], positionSec: number): PlayedRange[] => [
  ...ranges,
  { startSec: positionSec, endSec: positionSec },
];

export const extendLastRange = (ranges: readonly PlayedRange[], positionSec: number) =>
  ranges.map((range, index) =>
    index === ranges.length - 1 ? { ...range, endSec: Math.max(range.endSec, positionSec) } : range,
  );

/** Sums the time played between `startSec` and `endSec`. A replayed part counts each time. */
export const getPlayedSec = (ranges: readonly PlayedRange[], startSec: number, endSec: number) =>
  sumValues(
    ranges.map((range) =>
      Math.max(0, Math.min(range.endSec, endSec) - Math.max(range.startSec, startSec)),
    ),
  );
