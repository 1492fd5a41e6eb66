import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '@/components/layout/Section';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatClock } from '@/core/duration';
import { sumWorkByExercise, type LoggedRound } from '@/core/history/sessionLog';
import { layout } from '@/theme/layoutStyles';

import { useSessionStyles } from './SessionScreen.styles';

export const ExerciseTotals = ({ rounds }: { rounds: LoggedRound[] }) => {
  const { t } = useTranslation();
  const styles = useSessionStyles();
  const totals = useMemo(() => sumWorkByExercise(rounds), [rounds]);
  if (totals.length === 0) return null;
  const longestSec = Math.max(1, ...totals.map((total) => total.workSec));

  return (
    <Section title={t('history.workPerExercise')}>
      <Card>
        {totals.map(({ exercise, workSec }) => (
          <View key={exercise} accessible testID="exercise-total">
            <View style={layout.row}>
              <Text style={layout.fill}>{exercise}</Text>
              <Text variant="figure">{formatClock(workSec)}</Text>
            </View>
            <View style={[styles.workBar, { width: `${(100 * workSec) / longestSec}%` }]} />
          </View>
        ))}
      </Card>
    </Section>
  );
};
