import catalogue from '@assets/exercises.json';
import type english from '@assets/locales/en.json';

import type { WorkoutFormat } from '../workouts/workout';

export type ExerciseKey = keyof typeof english.exercises;

interface Catalogue {
  categories: Record<keyof typeof catalogue.categories, ExerciseKey[]>;
  /** What an empty name field offers in each format. */
  byFormat: Record<WorkoutFormat, ExerciseKey[]>;
}

export const CATALOGUE = catalogue as Catalogue;
