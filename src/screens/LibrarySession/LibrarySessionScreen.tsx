import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ButtonRow } from '@/components/layout/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useShowToast } from '@/components/modals/ToastHost';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Stat } from '@/components/ui/Stat';
import { Text } from '@/components/ui/Text';
import { WorkoutShape } from '@/components/workout/WorkoutShape';
import { formatClock } from '@/core/duration';
import { LIBRARY_SESSIONS } from '@/core/library/librarySessions';
import { CUES_PER_WINDOW } from '@/core/timeline/randomCues';
import { createWorkout } from '@/core/workouts/createWorkout';
import { getTotalSec } from '@/core/workouts/workout';
import { joinParts } from '@/i18n/format';
import { translateSessionPlan } from '@/i18n/libraryText';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { saveWorkout } from '@/state/workouts';
import { layout } from '@/theme/layoutStyles';

import { FavoriteButton } from '../shared/FavoriteButton';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useStartWorkout } from '../shared/useStartWorkout';
import { OwnPaceCard } from './OwnPaceCard';
import { PlannedRounds } from './PlannedRounds';

export const LibrarySessionScreen = ({ route: { params } }: ScreenProps<'LibrarySession'>) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const startWorkout = useStartWorkout();
  const session = LIBRARY_SESSIONS.find(({ id }) => id === params.sessionId);
  if (!session) return <MissingRecordScreen />;
  const plan = translateSessionPlan(session, t);

  const copySession = () => {
    saveWorkout(createWorkout(plan, session.id));
    showToast({ message: t('library.copied') });
    navigation.navigate('TimerTab');
  };

  return (
    <Screen
      title={plan.name}
      headerActions={<FavoriteButton kind="library" targetId={session.id} name={plan.name} />}
      footer={
        <ButtonRow>
          <Button variant="secondary" label={t('library.copy')} onPress={copySession} />
          <Button
            icon="play"
            label={t('library.run')}
            testID="start"
            onPress={() => startWorkout(plan, session.id)}
          />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <Card
          tab={joinParts(
            t(`sport.${session.sport}`),
            t(`energy.${session.energySystem}`),
            t(`level.${session.level}`),
          )}
        >
          <View style={layout.statRow}>
            <Stat
              label={t('workout.total')}
              value={formatClock(getTotalSec(plan))}
              fontSize={44}
              testID="total-time"
            />
            <Stat label={t('workout.rounds')} value={String(plan.rounds.length)} fontSize={44} />
            <Stat label={t('workout.sets')} value={String(plan.sets)} fontSize={44} />
          </View>
          <WorkoutShape plan={plan} height={56} />
          <Text>{t(`sessions.${session.titleKey}.description`)}</Text>
        </Card>
        {session.masPercent !== undefined && (
          <OwnPaceCard plan={plan} masPercent={session.masPercent} />
        )}
        {plan.randomCues && (
          <Notice
            icon="flash-outline"
            message={t('cues.rate', CUES_PER_WINDOW[plan.cueIntensity])}
          />
        )}
        <PlannedRounds plan={plan} />
      </ScrollBody>
    </Screen>
  );
};
