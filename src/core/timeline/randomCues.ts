import { uniformInt } from 'pure-rand/distribution/uniformInt';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import { createRange } from '../arrays';
import type { CueIntensity } from '../workouts/workout';

const WINDOW_MS = 30_000;
const MIN_GAP_MS = 1000;
/** No cue lands in the first or last second of a work phase. */
const EDGE_MARGIN_MS = 1000;

export const CUES_PER_WINDOW: Record<CueIntensity, { min: number; max: number }> = {
  low: { min: 1, max: 2 },
  medium: { min: 3, max: 4 },
  high: { min: 5, max: 7 },
};

/**
 * Draws uniformly among all valid placements in [fromMs, toMs): the mandatory gaps are removed
 * from the range, points are drawn freely in what remains, and the gaps are inserted again.
 */
const drawOffsetsMs = (count: number, fromMs: number, toMs: number, random: RandomGenerator) => {
  const freeMs = toMs - fromMs - (count - 1) * MIN_GAP_MS;
  return createRange(count)
    .map(() => uniformInt(random, 0, freeMs - 1))
    .sort((left, right) => left - right)
    .map((offsetMs, index) => fromMs + offsetMs + index * MIN_GAP_MS);
};

/** Draws the cue times of one work phase, in seconds from its start. */
export const drawCueOffsets = (
  workSec: number,
  intensity: CueIntensity,
  random: RandomGenerator,
): number[] => {
  const workMs = workSec * 1000;
  const usableEndMs = workMs - EDGE_MARGIN_MS;
  const { min, max } = CUES_PER_WINDOW[intensity];
  const offsetsMs: number[] = [];

  for (let windowStartMs = 0; windowStartMs < usableEndMs; windowStartMs += WINDOW_MS) {
    const fromMs = Math.max(windowStartMs, EDGE_MARGIN_MS);
    const toMs = Math.min(windowStartMs + WINDOW_MS, usableEndMs);
    const isFullWindow = windowStartMs + WINDOW_MS <= workMs;
    const scale = isFullWindow ? 1 : (toMs - fromMs) / WINDOW_MS;
    const minCount = windowStartMs === 0 ? 1 : 0;
    const count = Math.max(minCount, Math.round(uniformInt(random, min, max) * scale));
    const earliestMs = Math.max(fromMs, (offsetsMs.at(-1) ?? 0) + MIN_GAP_MS);
    offsetsMs.push(...drawOffsetsMs(count, earliestMs, toMs, random));
  }
  return offsetsMs.map((offsetMs) => offsetMs / 1000);
};
