import { useTranslation } from 'react-i18next';

import { FeelFields } from '@/components/forms/FeelFields';
import { useFeelDraft } from '@/components/forms/useFeelDraft';
import { ButtonRow } from '@/components/layout/ButtonRow';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { useShowDialog } from '@/components/modals/DialogHost';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { RoundButton } from '@/components/ui/RoundButton';
import type { TestResult } from '@/core/fieldTests/testResult';
import { formatDate } from '@/i18n/format';
import { getTestName } from '@/i18n/testText';
import { useAppNavigation, type ScreenProps } from '@/navigation/routes';
import { deleteResult, saveResult, shareResult, useTestResult } from '@/state/results';

import { DeleteButton } from '../shared/DeleteButton';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { useConfirmDelete } from '../shared/useConfirmDelete';
import { useLeaveGuard } from '../shared/useLeaveGuard';
import { useReportFailure } from '../shared/useReportFailure';
import { DateCorrection } from './DateCorrection';
import { Ranking } from './Ranking';
import { SoloResult } from './SoloResult';

const ResultDetail = ({ result, isSaved }: { result: TestResult; isSaved: boolean }) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showDialog = useShowDialog();
  const confirmDelete = useConfirmDelete();
  const reportFailure = useReportFailure();
  const { feel, setFeel, hasChanges, isValid } = useFeelDraft(result);
  const testName = getTestName(result.protocol);
  const discardPrompt = {
    title: t('results.discardTitle'),
    message: t('results.discardMessage'),
    onDiscard: () => deleteResult(result.id),
  };
  const allowLeaving = useLeaveGuard(!isSaved || hasChanges, isSaved ? undefined : discardPrompt);

  const returnToHistory = () => {
    allowLeaving();
    navigation.popToTop();
    navigation.navigate('HistoryTab', { screen: 'History', pop: true });
  };

  const saveAndLeave = () => {
    saveResult({ ...result, ...feel });
    returnToHistory();
  };

  const correctDate = () =>
    showDialog({
      title: t('date.label'),
      renderContent: (onDone) => <DateCorrection result={result} onDone={onDone} />,
    });

  const requestDelete = () =>
    confirmDelete(testName, {
      message: t('history.deleteMessage'),
      onConfirm: () => {
        returnToHistory();
        deleteResult(result.id);
      },
    });

  return (
    <Screen
      title={testName}
      subtitle={formatDate(result.date)}
      headerActions={
        <>
          <RoundButton
            icon="calendar-outline"
            tone="muted"
            label={t('date.label')}
            onPress={correctDate}
          />
          {isSaved && <DeleteButton onPress={requestDelete} />}
        </>
      }
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            icon="share-outline"
            label={t('common.share')}
            testID="share"
            onPress={() => reportFailure(shareResult(result), t('common.shareFailed'))}
          />
          {(!isSaved || hasChanges) && (
            <Button
              label={t('common.save')}
              testID="save"
              disabled={!isValid}
              onPress={saveAndLeave}
            />
          )}
        </ButtonRow>
      }
    >
      <ScrollBody>
        {result.isInterrupted && (
          <Notice icon="pause-circle-outline" message={t(`results.interrupted.${result.mode}`)} />
        )}
        {result.mode === 'team' ? <Ranking result={result} /> : <SoloResult result={result} />}
        <FeelFields feel={feel} onChange={setFeel} />
      </ScrollBody>
    </Screen>
  );
};

export const TestResultScreen = ({ route: { params } }: ScreenProps<'TestResult'>) => {
  const { result, isSaved } = useTestResult(params.resultId);
  return result ? (
    <ResultDetail key={result.id} result={result} isSaved={isSaved} />
  ) : (
    <MissingRecordScreen />
  );
};
