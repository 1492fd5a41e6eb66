import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FocusChain } from '@/components/forms/focusChain';
import { Screen } from '@/components/layout/Screen';
import { useShowToast } from '@/components/modals/ToastHost';
import { createDefaultWorkout, NEW_WORKOUT_FORMAT } from '@/core/workouts/draft';
import type { ScreenProps } from '@/navigation/routes';
import { workoutStore } from '@/state/collections';
import { createDraftStore, DraftContext } from '@/state/draft';

import { NameField } from './NameField';
import { RoundList } from './rounds/RoundList';
import { SuggestionBar } from './rounds/SuggestionBar';
import { SaveBar } from './SaveBar';

export const EditorScreen = ({ route: { params } }: ScreenProps<'Editor'>) => {
  const { t } = useTranslation();
  const showToast = useShowToast();

  const [draftStore] = useState(() => {
    const storedWorkout =
      params.workoutId === undefined ? undefined : workoutStore.getItem(params.workoutId);
    return createDraftStore(
      storedWorkout ?? createDefaultWorkout(t(`format.${NEW_WORKOUT_FORMAT}`)),
    );
  });
  const [focusChain] = useState(() => new FocusChain(() => draftStore.setActiveRound(undefined)));
  // An Undo toast must not outlive the draft that it would change.
  useEffect(() => () => showToast(undefined), [showToast]);

  return (
    <DraftContext value={draftStore}>
      <Screen
        title={<NameField />}
        footer={
          <>
            <SuggestionBar focusChain={focusChain} />
            <SaveBar />
          </>
        }
      >
        <RoundList focusChain={focusChain} />
      </Screen>
    </DraftContext>
  );
};
