import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { createSuggester } from '@/core/exercises/createSuggester';
import { rankOwnNames } from '@/core/exercises/rankOwnNames';
import { sessionStore, workoutStore } from '@/state/collections';

/** Indexes the user's names and the catalogue once, so that a keystroke only searches. */
export const useSuggester = () => {
  const { t } = useTranslation();
  const workouts = workoutStore.useItems();
  const sessions = sessionStore.useItems();
  const [openedAtMs] = useState(Date.now);

  return useMemo(() => {
    const usages = [
      ...workouts.map((workout) => ({ plan: workout, usedAt: workout.updatedAt })),
      ...sessions.map((session) => ({ plan: session.plan, usedAt: session.startedAt })),
    ];
    return createSuggester({
      ownNames: rankOwnNames(usages, openedAtMs),
      translateExercise: (exerciseKey) => ({
        name: t(`exercises.${exerciseKey}`),
        englishName: t(`exercises.${exerciseKey}`, { lng: 'en' }),
      }),
    });
  }, [workouts, sessions, openedAtMs, t]);
};
