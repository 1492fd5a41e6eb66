import { createRange } from '../arrays';
import { WORKOUT_LIMITS, type RoundTiming } from './workout';

export interface PyramidSettings {
  shortestSec: number;
  stepSec: number;
  peakSec: number;
  isUpAndDown: boolean;
}

export const DEFAULT_PYRAMID: PyramidSettings = {
  shortestSec: 30,
  stepSec: 30,
  peakSec: 120,
  isUpAndDown: true,
};

/** Lists the work durations. The last step is shortened so that the peak is always reached. */
export const generatePyramid = (settings: PyramidSettings): number[] => {
  const { shortestSec, stepSec, peakSec, isUpAndDown } = settings;
  const stepCount = Math.ceil((peakSec - shortestSec) / stepSec);
  const ascent = createRange(stepCount).map((index) => shortestSec + index * stepSec);
  return [...ascent, peakSec, ...(isUpAndDown ? [...ascent].reverse() : [])];
};

export const validatePyramid = (settings: PyramidSettings) => {
  if (settings.stepSec < 1) return 'stepTooShort';
  if (settings.peakSec < settings.shortestSec) return 'peakBelowShortest';
  return generatePyramid(settings).length > WORKOUT_LIMITS.maxRounds ? 'tooManyRounds' : undefined;
};

/** Returns the settings that generate exactly these rounds' work durations, if any do. */
export const detectPyramid = (rounds: readonly RoundTiming[]): PyramidSettings | undefined => {
  const workSecs = rounds.map((round) => round.workSec);
  const [shortestSec, secondSec] = workSecs;
  if (shortestSec === undefined || secondSec === undefined) return undefined;
  const peakSec = Math.max(...workSecs);
  const settings = {
    shortestSec,
    stepSec: secondSec - shortestSec,
    peakSec,
    isUpAndDown: workSecs.at(-1) !== peakSec,
  };
  const isMatch =
    !validatePyramid(settings) && generatePyramid(settings).join() === workSecs.join();
  return isMatch ? settings : undefined;
};
