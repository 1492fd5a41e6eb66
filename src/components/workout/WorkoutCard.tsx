import { Children, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatClock } from '@/core/duration';
import { getTotalSec, type WorkoutPlan } from '@/core/workouts/workout';
import { joinParts } from '@/i18n/format';
import { describeWorkout } from '@/i18n/workoutText';
import { SPACE, TOUCH_SIZE } from '@/theme/metrics';

import { Card } from '../ui/Card';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { WorkoutShape } from './WorkoutShape';

interface WorkoutCardProps {
  plan: WorkoutPlan;
  /** Defaults to the workout's first names or its timing. */
  subtitle?: string;
  testID: string;
  onPress: () => void;
  onLongPress?: () => void;
  /** Round buttons. They lie over the card, because controls must not nest. */
  children: ReactNode;
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  buttons: { position: 'absolute', top: 30, right: SPACE.xs, flexDirection: 'row' },
});

export const WorkoutCard = ({
  plan,
  subtitle,
  testID,
  children,
  ...handlers
}: WorkoutCardProps) => {
  const { t } = useTranslation();
  return (
    <View testID={testID}>
      <Touchable {...handlers}>
        <Card
          tab={joinParts(formatClock(getTotalSec(plan)), t(`format.${plan.format}`))}
          style={styles.card}
        >
          <View style={{ marginRight: Children.toArray(children).length * TOUCH_SIZE - SPACE.sm }}>
            <Text variant="subheading">{plan.name}</Text>
            <Text variant="small" tone="muted" numberOfLines={2}>
              {subtitle ?? describeWorkout(plan)}
            </Text>
          </View>
          <WorkoutShape plan={plan} />
        </Card>
      </Touchable>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
};
