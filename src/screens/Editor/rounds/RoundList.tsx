import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RenderItemParams } from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';

import type { FocusChain } from '@/components/forms/focusChain';
import { RevealViewport } from '@/components/layout/ScrollBody';
import { ScrollRevealer } from '@/components/layout/scrollReveal';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import { setRoundCount } from '@/core/workouts/draft';
import { canAddRound, moveRound } from '@/core/workouts/roundEdits';
import { WORKOUT_LIMITS } from '@/core/workouts/workout';
import { vibrateForSelection } from '@/device/haptics';
import { useDraft, useDraftStore } from '@/state/draft';

import { useEditorStyles } from '../EditorScreen.styles';
import { CueSettings } from '../settings/CueSettings';
import { WorkoutSettings } from '../settings/WorkoutSettings';
import { DragList } from './DragList';
import { RoundRow } from './RoundRow';

const DROP_ANIMATION = { stiffness: 900, damping: 50, mass: 0.3, overshootClamping: true };
/** In viewport heights. It keeps all 100 rows mounted, so that any of them can be scrolled to. */
const WINDOW_SIZE = 101;

const ListFooter = () => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { editDraft } = useDraftStore();
  const roundCount = useDraft(({ draft }) => draft.rounds.length);
  const setRestSec = useDraft(({ draft }) =>
    draft.sets > 1 ? draft.rounds.at(-1)?.restSec : undefined,
  );
  return (
    <View style={styles.listFooter}>
      {setRestSec !== undefined && (
        <Text variant="small" tone="muted">
          {t('workout.restBetweenSets', { time: formatClock(setRestSec) })}
        </Text>
      )}
      <Button
        variant="secondary"
        icon="add"
        label={
          canAddRound(roundCount)
            ? t('editor.addRound')
            : t('editor.errors.tooManyRounds', WORKOUT_LIMITS)
        }
        disabled={!canAddRound(roundCount)}
        onPress={() => editDraft((draft) => setRoundCount(draft, roundCount + 1))}
      />
      <CueSettings />
    </View>
  );
};

export const RoundList = ({ focusChain }: { focusChain: FocusChain }) => {
  const styles = useEditorStyles();
  const { editRounds } = useDraftStore();
  const roundIds = useDraft(useShallow(({ draft }) => draft.rounds.map((round) => round.id)));
  const saveError = useDraft((state) => state.saveError);
  const [revealer] = useState(() => new ScrollRevealer());

  const renderRound = useCallback(
    ({ item, drag, isActive }: RenderItemParams<string>) => (
      <RoundRow roundId={item} isDragging={isActive} onDragStart={drag} focusChain={focusChain} />
    ),
    [focusChain],
  );

  return (
    <GestureHandlerRootView>
      <RevealViewport revealer={revealer} submitAttempt={saveError}>
        <DragList
          revealer={revealer}
          data={roundIds}
          keyExtractor={(roundId) => roundId}
          renderItem={renderRound}
          ListHeaderComponent={WorkoutSettings}
          ListFooterComponent={ListFooter}
          contentContainerStyle={styles.listContent}
          keyboardShouldPersistTaps="handled"
          windowSize={WINDOW_SIZE}
          animationConfig={DROP_ANIMATION}
          onPlaceholderIndexChange={vibrateForSelection}
          onDragEnd={({ from, to }) => editRounds((rounds) => moveRound(rounds, from, to))}
        />
      </RevealViewport>
    </GestureHandlerRootView>
  );
};
