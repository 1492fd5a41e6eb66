import { useTranslation } from 'react-i18next';

import { FeelFields } from '@/components/forms/FeelFields';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { Button } from '@/components/ui/Button';
import { SessionSummary } from '@/components/workout/SessionSummary';
import type { SessionLog } from '@/core/history/sessionLog';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { sessionStore } from '@/state/collections';

import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useSessionFeel } from '../shared/useSessionFeel';

const FeelForm = ({ session }: { session: SessionLog }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { feel, setFeel, isValid, saveFeel } = useSessionFeel(session);
  return (
    <Screen
      title={t('feel.title')}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('feel.skip')}
            onPress={() => navigation.popToTop()}
          />
          <Button label={t('common.save')} testID="save" disabled={!isValid} onPress={saveFeel} />
        </ButtonRow>
      }
    >
      <ScrollBody>
        <SessionSummary session={session} tab={session.workoutName} />
        <FeelFields feel={feel} onChange={setFeel} />
      </ScrollBody>
    </Screen>
  );
};

export const FeelScreen = ({ route: { params } }: ScreenProps<'Feel'>) => {
  const session = sessionStore.useItem(params.sessionId);
  return session ? <FeelForm session={session} /> : <MissingRecordScreen />;
};
