import { createContext, use } from 'react';
import { createStore, useStore } from 'zustand';

import { convertDraftToWorkout, createDraft, type Draft } from '@/core/workouts/draft';
import type { WorkoutError } from '@/core/workouts/validateWorkout';
import type { Round, Workout } from '@/core/workouts/workout';

interface DraftState {
  draft: Draft;
  /** The round whose name is being typed. */
  activeRoundId?: string;
  /** The first error of the last rejected Save. Its field scrolls into view. */
  saveError?: WorkoutError;
}

const serializeDraft = (draft: Draft) => JSON.stringify(convertDraftToWorkout(draft));

/** Creates the transient store of one edit. Rows subscribe to it, so a keystroke renders one row. */
export const createDraftStore = (workout: Workout) => {
  const store = createStore<DraftState>(() => ({ draft: createDraft(workout) }));
  const originalJson = serializeDraft(store.getState().draft);
  const editDraft = (edit: (draft: Draft) => Draft) =>
    store.setState(({ draft }) => ({ draft: edit(draft) }));

  return {
    ...store,
    editDraft,
    updateDraft: (changes: Partial<Draft>) => editDraft((draft) => ({ ...draft, ...changes })),
    editRounds: (edit: (rounds: Round[]) => Round[]) =>
      editDraft((draft) => ({ ...draft, rounds: edit(draft.rounds) })),
    setActiveRound: (activeRoundId: string | undefined) => store.setState({ activeRoundId }),
    hasChanges: (draft: Draft) => serializeDraft(draft) !== originalJson,
  };
};

export type DraftStore = ReturnType<typeof createDraftStore>;

export const DraftContext = createContext<DraftStore | undefined>(undefined);

export const useDraftStore = (): DraftStore => {
  const store = use(DraftContext);
  if (!store) throw new Error('useDraftStore requires a DraftContext provider');
  return store;
};

export const useDraft = <Selected>(selector: (state: DraftState) => Selected): Selected =>
  useStore(useDraftStore(), selector);
