import { useTranslation } from 'react-i18next';

import { FeelFields } from '@/components/forms/FeelFields';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { SessionSummary } from '@/components/workout/SessionSummary';
import type { SessionLog } from '@/core/history/sessionLog';
import { formatDate } from '@/i18n/format';
import type { ScreenProps } from '@/navigation/routes';
import { sessionStore } from '@/state/collections';

import { DeleteButton } from '../shared/DeleteButton';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useConfirmDelete } from '../shared/useConfirmDelete';
import { useSessionFeel } from '../shared/useSessionFeel';
import { useStartWorkout } from '../shared/useStartWorkout';
import { ExerciseTotals } from './ExerciseTotals';
import { LoggedRounds } from './LoggedRounds';

const SessionDetail = ({ session }: { session: SessionLog }) => {
  const { t } = useTranslation();
  const startWorkout = useStartWorkout();
  const confirmDelete = useConfirmDelete();
  const { feel, setFeel, hasChanges, isValid, storeFeel, saveFeel, returnToHistory } =
    useSessionFeel(session);

  const runAgain = () => {
    if (hasChanges && isValid) storeFeel();
    startWorkout(session.plan, session.workoutId);
  };

  const requestDelete = () =>
    confirmDelete(session.workoutName, {
      message: t('history.deleteMessage'),
      onConfirm: () => {
        returnToHistory();
        sessionStore.removeItem(session.id);
      },
    });

  return (
    <Screen
      title={session.workoutName}
      headerActions={<DeleteButton onPress={requestDelete} />}
      footer={
        <ButtonRow>
          <Button
            variant={hasChanges ? 'secondary' : 'primary'}
            icon="play"
            label={t('history.runAgain')}
            onPress={runAgain}
          />
          {hasChanges && (
            <Button label={t('common.save')} testID="save" disabled={!isValid} onPress={saveFeel} />
          )}
        </ButtonRow>
      }
    >
      <ScrollBody>
        <SessionSummary session={session} tab={formatDate(session.startedAt, 'dateTime')} />
        <ExerciseTotals rounds={session.rounds} />
        <FeelFields feel={feel} onChange={setFeel} />
        <LoggedRounds session={session} />
      </ScrollBody>
    </Screen>
  );
};

export const SessionScreen = ({ route: { params } }: ScreenProps<'Session'>) => {
  const session = sessionStore.useItem(params.sessionId);
  return session ? <SessionDetail key={session.id} session={session} /> : <MissingRecordScreen />;
};
