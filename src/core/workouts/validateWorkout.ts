import { validateName } from '../text/characters';
import { isWithinTotalLimit, WORKOUT_LIMITS, type PlanRound, type WorkoutPlan } from './workout';

type RoundErrorCode = 'workTooShort' | 'exerciseTooLong';

export type WorkoutError =
  | { field: 'name'; code: 'nameRequired' | 'nameTooLong' }
  | { field: 'round'; code: RoundErrorCode; roundIndex: number }
  | { field: 'total'; code: 'totalTooLong' };

export const isExerciseTooLong = (exercise: string): boolean =>
  validateName(exercise, WORKOUT_LIMITS.maxExerciseLength) === 'nameTooLong';

export const validateRound = (round: PlanRound): RoundErrorCode | undefined => {
  if (isExerciseTooLong(round.exercise)) return 'exerciseTooLong';
  return round.workSec < WORKOUT_LIMITS.minWorkSec ? 'workTooShort' : undefined;
};

/** Lists the errors in screen order. The draft operations bound the round and set counts. */
export const validateWorkout = (plan: WorkoutPlan): WorkoutError[] => {
  const errors: WorkoutError[] = [];
  const nameCode = validateName(plan.name, WORKOUT_LIMITS.maxNameLength);
  if (nameCode) errors.push({ field: 'name', code: nameCode });
  plan.rounds.forEach((round, roundIndex) => {
    const code = validateRound(round);
    if (code) errors.push({ field: 'round', code, roundIndex });
  });
  if (!isWithinTotalLimit(plan)) {
    errors.push({ field: 'total', code: 'totalTooLong' });
  }
  return errors;
};
