import { getTrainingPaces, getTravelSec } from '../paces';
import { WORKOUT_LIMITS } from './workout';

/** Lists the work time for `distanceM` at each training pace, where that is a valid work time. */
export const listPacedWorkTimes = (distanceM: number, masKmh: number) =>
  getTrainingPaces(masKmh)
    .map(({ percent, speedKmh }) => ({
      percent,
      workSec: Math.round(getTravelSec(distanceM, speedKmh)),
    }))
    .filter(
      ({ workSec }) =>
        workSec >= WORKOUT_LIMITS.minWorkSec && workSec <= WORKOUT_LIMITS.maxPhaseSec,
    );
