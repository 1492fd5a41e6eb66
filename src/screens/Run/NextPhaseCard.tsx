import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Caption, Text } from '@/components/ui/Text';
import { getItemAt } from '@/core/arrays';
import { formatClock } from '@/core/duration';
import type { WorkoutRun } from '@/core/history/sessionLog';
import { findWorkPhaseFrom, getPhaseSec } from '@/core/timeline/timeline';
import { layout } from '@/theme/layoutStyles';

import { useRunStyles } from './RunScreen.styles';

export const NextPhaseCard = ({
  run: { plan, timeline },
  phaseIndex,
}: {
  run: WorkoutRun;
  phaseIndex: number;
}) => {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const nextPhase = timeline.phases[phaseIndex + 1];

  const describeNextPhase = () => {
    if (!nextPhase) return t('run.finish');
    const nextWork = findWorkPhaseFrom(timeline, phaseIndex + 1);
    const exercise = nextWork && getItemAt(plan.rounds, nextWork.roundIndex).exercise;
    // Outside work, the coming exercise is already on screen in large type.
    if (!exercise || timeline.phases[phaseIndex]?.kind !== 'work')
      return t(`phase.${nextPhase.kind}`);
    return nextPhase.kind === 'work' ? exercise : t('run.restThen', { exercise });
  };

  return (
    <View accessible testID="next-phase" style={[layout.row, styles.nextCard]}>
      <Caption>{t('run.next')}</Caption>
      <Text variant="strong" numberOfLines={2} style={layout.fill}>
        {describeNextPhase()}
      </Text>
      {nextPhase && <Text variant="figure">{formatClock(getPhaseSec(nextPhase))}</Text>}
    </View>
  );
};
