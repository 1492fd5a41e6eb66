import { createRange } from '../arrays';
import { DEFAULT_PYRAMID, generatePyramid } from './pyramid';
import type { RoundTiming, WorkoutFormat } from './workout';

const repeatTiming = (roundCount: number, timing: RoundTiming) =>
  createRange(roundCount).map(() => timing);

export const FORMAT_DEFAULTS: Record<WorkoutFormat, { timings: RoundTiming[]; sets: number }> = {
  intervals: { timings: repeatTiming(8, { workSec: 30, restSec: 30 }), sets: 1 },
  tabata: { timings: repeatTiming(8, { workSec: 20, restSec: 10 }), sets: 1 },
  circuit: { timings: repeatTiming(6, { workSec: 40, restSec: 20 }), sets: 3 },
  hiit: { timings: repeatTiming(5, { workSec: 45, restSec: 15 }), sets: 3 },
  boxing: { timings: repeatTiming(6, { workSec: 180, restSec: 60 }), sets: 1 },
  pyramid: {
    timings: generatePyramid(DEFAULT_PYRAMID).map((workSec) => ({ workSec, restSec: 30 })),
    sets: 1,
  },
  distance: { timings: repeatTiming(6, { workSec: 120, restSec: 90, distanceM: 400 }), sets: 1 },
};
