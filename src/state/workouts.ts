import type { Favorite, Workout } from '@/core/workouts/workout';

import { favoriteStore, workoutStore } from './collections';

export const saveWorkout = (workout: Workout): void =>
  workoutStore.putItems([{ ...workout, updatedAt: new Date().toISOString() }]);

export const deleteWorkout = (workoutId: string): void => {
  workoutStore.removeItem(workoutId);
  favoriteStore.removeItem(workoutId);
};

export const toggleFavorite = (favorite: Favorite): void => {
  if (favoriteStore.getItem(favorite.targetId)) favoriteStore.removeItem(favorite.targetId);
  else favoriteStore.putItems([favorite]);
};
