import { abortTestRun, useTestRun } from './testRun';
import { stopWorkoutRun, useWorkoutRun } from './workoutRun';

/** Returns the id of the session or result that a run in progress is recording. */
export const getActiveRecordId = (): string | undefined => {
  const workout = useWorkoutRun.getState();
  if (workout.isActive) return workout.run?.id;
  const test = useTestRun.getState();
  return test.isActive ? test.run?.resultId : undefined;
};

export const abortActiveRun = (): void => {
  stopWorkoutRun();
  abortTestRun();
};
