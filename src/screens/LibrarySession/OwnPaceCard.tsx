import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { getCommonValue } from '@/core/arrays';
import { getPace } from '@/core/paces';
import type { WorkoutPlan } from '@/core/workouts/workout';
import { formatNumber } from '@/i18n/format';
import { getTestName } from '@/i18n/testText';
import { formatMetres, formatSpeed } from '@/i18n/workoutText';
import { useCurrentSpeed } from '@/state/results';
import { layout } from '@/theme/layoutStyles';

export const OwnPaceCard = ({ plan, masPercent }: { plan: WorkoutPlan; masPercent: number }) => {
  const { t } = useTranslation();
  const speed = useCurrentSpeed();
  if (!speed)
    return (
      <Notice icon="speedometer-outline" message={t('library.noPace', { percent: masPercent })} />
    );

  const { speedKmh, secPer100M } = getPace(speed.masKmh, masPercent);
  const workSec = getCommonValue(plan.rounds.map((round) => round.workSec));
  return (
    <Card>
      <View style={layout.statRow}>
        <Stat
          label={t('library.yourPace')}
          value={formatNumber(speedKmh, 1)}
          unit={t('unit.kmh')}
          testID="own-pace"
        />
        <Stat label={formatMetres(100)} value={formatNumber(secPer100M, 1)} unit={t('unit.s')} />
        {workSec !== undefined && (
          <Stat
            label={t('library.perRound')}
            value={formatNumber((100 * workSec) / secPer100M)}
            unit={t('unit.m')}
          />
        )}
      </View>
      <Text variant="small" tone="muted">
        {t('library.paceSource', {
          percent: masPercent,
          speed: formatSpeed(speed.masKmh),
          test: getTestName(speed.protocol),
        })}
      </Text>
    </Card>
  );
};
