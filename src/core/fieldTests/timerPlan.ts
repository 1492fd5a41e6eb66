import type { WorkoutPlan } from '../workouts/workout';
import { FIELD_TESTS } from './definitions';
import type { TestSetup } from './scoring';

/** Returns the plan that times a form test, if it has one. Splits are for one runner only. */
export const createTimerPlan = (
  { protocol, mode }: Pick<TestSetup, 'protocol' | 'mode'>,
  name: string,
): WorkoutPlan | undefined => {
  const { timerRounds } = FIELD_TESTS[protocol];
  const takesSplits = timerRounds?.some((round) => round.distanceM !== undefined);
  if (!timerRounds || (takesSplits && mode === 'team')) return undefined;
  return {
    name,
    format: takesSplits ? 'distance' : 'intervals',
    warmupSec: 0,
    cooldownSec: 0,
    rounds: timerRounds.map((timing) => ({ ...timing, exercise: name })),
    sets: 1,
    randomCues: false,
    cueIntensity: 'medium',
  };
};
