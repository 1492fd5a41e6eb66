import {
  applyExerciseList,
  convertDraftToWorkout,
  createDefaultWorkout,
  createDraft,
  setFormat,
} from '@/core/workouts/draft';
import type { Workout, WorkoutFormat } from '@/core/workouts/workout';

const CIRCUIT_NAMES = [
  'Burpee',
  'Push-up',
  'Goblet squat',
  'Kettlebell swing',
  'Plank',
  'Tyre flip',
];

const createSample = (
  name: string,
  format: WorkoutFormat,
  changes: Partial<Workout>,
  names?: string[],
) => {
  const draft = setFormat(createDraft(createDefaultWorkout(name)), format);
  return {
    ...convertDraftToWorkout(names ? applyExerciseList(draft, names) : draft),
    id: `sample-${format}`,
    ...changes,
  };
};

export const createSampleWorkouts = (): Workout[] =>
  [
    createSample('Garage circuit', 'circuit', { warmupSec: 300 }, CIRCUIT_NAMES),
    createSample('Morning Tabata', 'tabata', { warmupSec: 60 }),
    createSample('Bag work', 'boxing', { randomCues: true }),
    createSample('Hill pyramid', 'pyramid', { warmupSec: 300, cooldownSec: 240 }),
    createSample('Track 400s', 'distance', { warmupSec: 600, cooldownSec: 300 }),
  ].map((workout, index) => ({
    ...workout,
    createdAt: new Date(Date.now() - index * 60_000).toISOString(),
  }));
