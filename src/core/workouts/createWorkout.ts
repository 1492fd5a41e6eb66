import { createId } from '../ids';
import { isLongerThan } from '../text/characters';
import { WORKOUT_LIMITS, workoutPlanSchema, type Workout, type WorkoutPlan } from './workout';

/** Creates a workout with new ids from `plan`. `libraryId` marks a copy of a bundled session. */
export const createWorkout = (plan: WorkoutPlan, libraryId?: string): Workout => {
  const now = new Date().toISOString();
  const { rounds, ...settings } = workoutPlanSchema.parse(plan);
  return {
    ...settings,
    id: createId(),
    rounds: rounds.map((round) => ({ ...round, id: createId() })),
    source: libraryId ? 'library' : 'user',
    libraryId,
    createdAt: now,
    updatedAt: now,
  };
};

/** The copy keeps the original's name when `copyName` would exceed the name limit. */
export const duplicateWorkout = (workout: Workout, copyName: string): Workout =>
  createWorkout({
    ...workout,
    name: isLongerThan(copyName, WORKOUT_LIMITS.maxNameLength) ? workout.name : copyName,
  });
