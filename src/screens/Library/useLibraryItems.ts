import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  LIBRARY_SESSIONS,
  type EnergySystem,
  type LibrarySession,
  type Sport,
} from '@/core/library/librarySessions';
import { createSearch } from '@/core/text/createSearch';
import { listExerciseNames, type WorkoutPlan } from '@/core/workouts/workout';
import { translateSessionPlan } from '@/i18n/libraryText';
import { favoriteStore, workoutStore } from '@/state/collections';

export interface LibraryFilters {
  query: string;
  sport?: Sport;
  energySystem?: EnergySystem;
  isFavoritesOnly: boolean;
}

export interface LibraryItem {
  id: string;
  plan: WorkoutPlan;
  /** Absent for one of the user's workouts. */
  session?: LibrarySession;
}

export const NO_FILTERS: LibraryFilters = { query: '', isFavoritesOnly: false };

export const useLibraryItems = ({
  query,
  sport,
  energySystem,
  isFavoritesOnly,
}: LibraryFilters) => {
  const { t } = useTranslation();
  const workouts = workoutStore.useItems();
  const favorites = favoriteStore.useItems();

  const searchItems = useMemo(() => {
    const items: LibraryItem[] = [
      ...workouts.map((workout) => ({ id: workout.id, plan: workout })),
      ...LIBRARY_SESSIONS.map((session) => ({
        id: session.id,
        plan: translateSessionPlan(session, t),
        session,
      })),
    ];
    return createSearch(items, ({ plan, session }) => [
      plan.name,
      t(`format.${plan.format}`),
      ...(session ? [t(`sport.${session.sport}`), t(`energy.${session.energySystem}`)] : []),
      ...listExerciseNames(plan),
    ]);
  }, [workouts, t]);

  return useMemo(() => {
    const favoriteIds = new Set(favorites.map((favorite) => favorite.targetId));
    return searchItems(query).filter(
      ({ id, session }) =>
        (isFavoritesOnly ? favoriteIds.has(id) : session !== undefined) &&
        (sport === undefined || session?.sport === sport) &&
        (energySystem === undefined || session?.energySystem === energySystem),
    );
  }, [searchItems, favorites, query, sport, energySystem, isFavoritesOnly]);
};
