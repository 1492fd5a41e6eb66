import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { NumberedRow } from '@/components/ui/NumberedRow';
import { Caption, Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import { ROUND_PHASES, type WorkoutPlan } from '@/core/workouts/workout';
import { formatMetres } from '@/i18n/workoutText';
import { layout } from '@/theme/layoutStyles';
import { usePalette } from '@/theme/useTheme';

const styles = StyleSheet.create({
  easyPhase: { paddingVertical: 10 },
  time: { minWidth: 50, textAlign: 'right' },
});

const EasyPhase = ({ kind, durationSec }: { kind: 'warmup' | 'cooldown'; durationSec: number }) => {
  const { t } = useTranslation();
  const { text: color, tint } = usePalette().phases[kind];
  return (
    <Card accessible style={[layout.spreadRow, styles.easyPhase, { backgroundColor: tint }]}>
      <Text variant="strong" style={{ color }}>
        {t(`phase.${kind}`)}
      </Text>
      <Text variant="figure" style={{ color }}>
        {formatClock(durationSec)}
      </Text>
    </Card>
  );
};

export const PlannedRounds = ({ plan }: { plan: WorkoutPlan }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <>
      <EasyPhase kind="warmup" durationSec={plan.warmupSec} />
      <Card>
        <View>
          <View style={layout.row}>
            <Caption style={layout.fill}>
              {plan.sets > 1 ? t('count.sets', { count: plan.sets }) : t('workout.rounds')}
            </Caption>
            {ROUND_PHASES.map((kind) => (
              <Text key={kind} variant="tiny" tone="muted" style={styles.time}>
                {t(`phase.${kind}`)}
              </Text>
            ))}
          </View>
          {plan.rounds.map((round, index) => (
            <NumberedRow
              key={index}
              index={index}
              title={round.exercise}
              detail={round.distanceM === undefined ? undefined : formatMetres(round.distanceM)}
            >
              {ROUND_PHASES.map((kind) => (
                <Text
                  key={kind}
                  variant="figure"
                  style={[styles.time, { color: palette.phases[kind].text }]}
                >
                  {formatClock(round[`${kind}Sec`])}
                </Text>
              ))}
            </NumberedRow>
          ))}
        </View>
        {plan.sets > 1 && (
          <Text variant="small" tone="muted">
            {t('workout.restBetweenSets', { time: formatClock(plan.rounds.at(-1)?.restSec ?? 0) })}
          </Text>
        )}
      </Card>
      <EasyPhase kind="cooldown" durationSec={plan.cooldownSec} />
    </>
  );
};
