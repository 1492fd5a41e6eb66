import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FocusChain } from '@/components/forms/focusChain';
import { useRevealedView } from '@/components/layout/scrollReveal';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon } from '@/components/ui/Icon';
import { BareInput } from '@/components/ui/Input';
import { RoundButton } from '@/components/ui/RoundButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { clampValue } from '@/core/math';
import { updateRounds } from '@/core/workouts/roundEdits';
import { validateRound } from '@/core/workouts/validateWorkout';
import { ROUND_PHASES, WORKOUT_LIMITS, type PlanRound } from '@/core/workouts/workout';
import { joinParts } from '@/i18n/format';
import { useDraft, useDraftStore } from '@/state/draft';
import { useContentWidth } from '@/theme/useWindowSize';

import { useEditorStyles } from '../EditorScreen.styles';
import { DistanceButton } from '../settings/DistanceButton';
import { DurationButton } from '../wheel/DurationButton';
import { useRoundMenu } from './useRoundMenu';

/** The gutters, the menu, both times and the drag handle. */
const WIDTH_BESIDE_NAME = 234;
const MEAN_CHARACTER_WIDTH_EM = 0.48;

/** Sets a long name smaller, so that more of it shows in the row. */
const getNameFontSize = (name: string, contentWidth: number) =>
  clampValue(
    Math.floor((contentWidth - WIDTH_BESIDE_NAME) / (name.length * MEAN_CHARACTER_WIDTH_EM)),
    12,
    16,
  );

interface RoundRowProps {
  roundId: string;
  isDragging: boolean;
  onDragStart: () => void;
  focusChain: FocusChain;
}

export const RoundRow = memo(({ roundId, isDragging, onDragStart, focusChain }: RoundRowProps) => {
  const { t } = useTranslation();
  const styles = useEditorStyles();
  const { editRounds, setActiveRound } = useDraftStore();
  const contentWidth = useContentWidth();
  const openRoundMenu = useRoundMenu();
  const index = useDraft(({ draft }) => draft.rounds.findIndex(({ id }) => id === roundId));
  const round = useDraft(({ draft }) => draft.rounds[index]);
  const isActive = useDraft((state) => state.activeRoundId === roundId);
  const isRejected = useDraft(
    ({ saveError }) => saveError?.field === 'round' && saveError.roundIndex === index,
  );
  const viewRef = useRevealedView(isActive && 'focus');
  // A deleted round renders once more before the list drops it.
  if (!round) return null;

  const roundName = t('workout.roundNumber', { number: index + 1 });
  const errorCode = validateRound(round);
  const isErrorShown = errorCode === 'exerciseTooLong' || (errorCode !== undefined && isRejected);
  const updateRound = (changes: Partial<PlanRound>) =>
    editRounds((rounds) => updateRounds(rounds, changes, roundId));

  return (
    <View ref={viewRef} collapsable={false} style={styles.roundCell}>
      <View
        style={[
          styles.round,
          (isActive || isDragging) && styles.roundActive,
          isErrorShown && styles.roundInvalid,
        ]}
      >
        <View style={styles.roundLine}>
          <Touchable
            aria-label={t('common.optionsFor', { name: roundName })}
            style={styles.roundMenu}
            onPress={() => openRoundMenu(index)}
          >
            <Text variant="figure" tone="muted" style={styles.roundNumber}>
              {index + 1}
            </Text>
            <Icon name="ellipsis-horizontal" size={14} tone="muted" />
          </Touchable>
          <BareInput
            aria-label={joinParts(t('editor.exercise'), roundName)}
            placeholder={t('editor.exercise')}
            testID={`exercise-${index + 1}`}
            autoCorrect={false}
            maxFontSizeMultiplier={1.3}
            style={{ fontSize: getNameFontSize(round.exercise, contentWidth) }}
            value={round.exercise}
            onChangeText={(exercise) => updateRound({ exercise })}
            onFocus={() => setActiveRound(roundId)}
            onPressIn={() => setActiveRound(roundId)}
            {...focusChain.getInputProps(index)}
          />
          {ROUND_PHASES.map((kind) => (
            <DurationButton
              key={kind}
              kind={kind}
              title={joinParts(t(`phase.${kind}`), roundName)}
              valueSec={round[`${kind}Sec`]}
              onChange={(valueSec) => updateRound({ [`${kind}Sec`]: valueSec })}
            />
          ))}
          <RoundButton
            icon="reorder-two-outline"
            tone="muted"
            label={t('editor.reorder', { name: roundName })}
            style={styles.dragHandle}
            onPressIn={onDragStart}
          />
        </View>
        {round.distanceM !== undefined && <DistanceButton target={{ round, name: roundName }} />}
        {isErrorShown && (
          <View style={styles.roundError}>
            <ErrorText message={t(`editor.errors.${errorCode}`, WORKOUT_LIMITS)} />
          </View>
        )}
      </View>
    </View>
  );
});
RoundRow.displayName = 'RoundRow';
