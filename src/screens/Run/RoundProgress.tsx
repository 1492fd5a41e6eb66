import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { Phase } from '@/core/timeline/timeline';
import type { WorkoutPlan } from '@/core/workouts/workout';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';
import { useIsCompactHeight } from '@/theme/useWindowSize';

import { PhaseBadge } from '../shared/run/PhaseBadge';
import { useRunStyles } from './RunScreen.styles';

const MAX_SPACED_SEGMENTS = 24;

const Counter = ({
  label,
  index,
  count,
  testID,
}: {
  label: string;
  index: number;
  count: number;
  testID: string;
}) => (
  <View accessible style={layout.baselineRow}>
    <Text variant="small" tone="muted">
      {label}
    </Text>
    <Text variant={useIsCompactHeight() ? 'figure' : 'title'} testID={testID}>
      {`${index + 1}/${count}`}
    </Text>
  </View>
);

export const RoundProgress = ({ plan, phase }: { plan: WorkoutPlan; phase: Phase }) => {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const backgroundColor = usePalette().phases[phase.kind].text;
  const reachedCount = phase.kind === 'ready' || phase.kind === 'warmup' ? 0 : phase.roundIndex + 1;
  return (
    <>
      <View style={[styles.segments, { gap: plan.rounds.length > MAX_SPACED_SEGMENTS ? 1 : 4 }]}>
        {plan.rounds.map((_, index) => (
          <View key={index} style={[styles.segment, index < reachedCount && { backgroundColor }]} />
        ))}
      </View>
      <View style={layout.spreadRow}>
        <PhaseBadge kind={phase.kind} label={t(`phase.${phase.kind}`)} />
        <View style={styles.counters}>
          <Counter
            label={t('run.round')}
            index={phase.roundIndex}
            count={plan.rounds.length}
            testID="round"
          />
          {plan.sets > 1 && (
            <Counter label={t('run.set')} index={phase.setIndex} count={plan.sets} testID="set" />
          )}
        </View>
      </View>
    </>
  );
};
