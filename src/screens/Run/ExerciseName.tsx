import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Size } from '@/components/layout/MeasuredView';
import { Caption, Text } from '@/components/ui/Text';
import { useVoiceOverAnnouncement } from '@/components/ui/useVoiceOverAnnouncement';
import { getItemAt } from '@/core/arrays';
import type { WorkoutRun } from '@/core/history/sessionLog';
import { fitFontSize } from '@/core/text/fitFontSize';
import { findWorkPhaseFrom } from '@/core/timeline/timeline';
import { joinParts } from '@/i18n/format';
import { describePace, formatMetres, getRoundName } from '@/i18n/workoutText';
import { getDisplaySize } from '@/theme/metrics';

import { useRunStyles } from './RunScreen.styles';

const MAX_FONT_SIZE = 56;
const CAPTION_HEIGHT = 20;
const DISTANCE_HEIGHT = 32;

interface ExerciseNameProps extends Size {
  run: WorkoutRun;
  phaseIndex: number;
  hasPace: boolean;
}

/** The current exercise during work, and the coming one before it. */
export const ExerciseName = ({
  run: { plan, timeline },
  phaseIndex,
  hasPace,
  width,
  height,
}: ExerciseNameProps) => {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const { kind } = getItemAt(timeline.phases, phaseIndex);
  const workPhase = findWorkPhaseFrom(timeline, phaseIndex);
  const round = workPhase && getItemAt(plan.rounds, workPhase.roundIndex);
  const name =
    workPhase && round ? getRoundName(round.exercise, workPhase.roundIndex) : t('phase.cooldown');
  const isComing = round !== undefined && kind !== 'work';
  const distanceText =
    round?.distanceM === undefined
      ? undefined
      : joinParts(
          formatMetres(round.distanceM),
          hasPace && describePace(round.distanceM, round.workSec),
        );
  useVoiceOverAnnouncement(
    joinParts(t(`phase.${kind}`), isComing && t('run.comingUp'), round && name),
  );

  const nameHeight =
    height - (isComing ? CAPTION_HEIGHT : 0) - (distanceText ? DISTANCE_HEIGHT : 0);
  const fontSize = fitFontSize(name, { width, height: nameHeight, maxFontSize: MAX_FONT_SIZE });
  return (
    <View collapsable={false} aria-live="polite" style={styles.exercise}>
      {isComing && <Caption>{t('run.comingUp')}</Caption>}
      <Text
        variant="title"
        testID="exercise"
        allowFontScaling={false}
        style={[styles.exerciseName, getDisplaySize(fontSize)]}
      >
        {name}
      </Text>
      {distanceText !== undefined && (
        <Text variant="figure" tone="muted">
          {distanceText}
        </Text>
      )}
    </View>
  );
};
