import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { formatClock } from '@/core/duration';
import type { SessionLog } from '@/core/history/sessionLog';
import { sumValues } from '@/core/math';
import { layout } from '@/theme/layoutStyles';

import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Stat } from '../ui/Stat';
import { Text } from '../ui/Text';
import { WorkoutShape } from './WorkoutShape';

export const SessionSummary = ({ session, tab }: { session: SessionLog; tab: string }) => {
  const { t } = useTranslation();
  const { plan, rounds, completed } = session;
  const completedCount = rounds.filter((round) => round.endedBy === undefined).length;
  return (
    <Card tab={tab}>
      <View style={layout.row}>
        <Icon
          name={completed ? 'checkmark-circle' : 'stop-circle-outline'}
          tone={completed ? 'accentText' : 'muted'}
        />
        <Text variant="subheading" style={layout.fill}>
          {t(completed ? 'history.completed' : 'history.stoppedEarly')}
        </Text>
      </View>
      <View style={layout.statRow}>
        <Stat
          label={t('history.duration')}
          value={formatClock(session.durationSec)}
          fontSize={36}
          testID="session-duration"
        />
        <Stat
          label={t('phase.work')}
          value={formatClock(sumValues(rounds.map((round) => round.actualSec)))}
          fontSize={36}
        />
        <Stat
          label={t('workout.rounds')}
          value={`${completedCount}/${plan.rounds.length * plan.sets}`}
          fontSize={36}
        />
      </View>
      <WorkoutShape plan={plan} />
    </Card>
  );
};
