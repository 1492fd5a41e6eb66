import { useCallback, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getDateTexts } from '@/core/fieldTests/parseTestDate';
import { parseTypedResult } from '@/core/fieldTests/parseTypedResult';
import type { ScoreTexts } from '@/core/fieldTests/scoreForm';
import { createResult } from '@/core/fieldTests/scoring';
import { createId } from '@/core/ids';
import { useAppNavigation, type StackRoutes } from '@/navigation/routes';
import { deleteResult, updateResult } from '@/state/results';

import { useLeaveGuard } from '../shared/useLeaveGuard';

export const useResultForm = ({ setup, timedRun }: StackRoutes['ResultForm']) => {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [resultId] = useState(createId);
  const [openedAt] = useState(() => new Date());
  const [rows, setRows] = useState(() => setup.people.map((): ScoreTexts => timedRun?.texts ?? {}));
  const [dateTexts, setDateTexts] = useState(getDateTexts(openedAt));
  const [submitCount, setSubmitCount] = useState(0);
  const { errors, outcomes, date } = useMemo(
    () => parseTypedResult(setup, rows, dateTexts, openedAt),
    [setup, rows, dateTexts, openedAt],
  );

  // A class's scores and a guided run's times exist nowhere else, so they are checkpointed.
  useEffect(() => {
    if (setup.mode !== 'team' && !timedRun) return;
    if (outcomes.every(({ status }) => status === 'absent')) deleteResult(resultId);
    else
      updateResult({
        ...createResult({ id: resultId, date, setup, outcomes }),
        isInterrupted: true,
      });
  }, [setup, timedRun, resultId, date, outcomes]);

  const allowLeaving = useLeaveGuard(
    rows.some((texts) => Object.values(texts).some(Boolean)),
    {
      title: t('results.discardTitle'),
      message: t('results.discardMessage'),
      onDiscard: () => deleteResult(resultId),
    },
  );

  const updateRow = useCallback(
    (rowIndex: number, texts: ScoreTexts) =>
      setRows((current) => current.map((row, index) => (index === rowIndex ? texts : row))),
    [],
  );

  const submitForm = () => {
    setSubmitCount(submitCount + 1);
    if (errors) return;
    const isInterrupted = timedRun?.isInterrupted ?? false;
    updateResult({ ...createResult({ id: resultId, date, setup, outcomes }), isInterrupted });
    allowLeaving();
    navigation.replace('TestResult', { resultId });
  };

  return {
    rows,
    updateRow,
    dateTexts,
    setDateTexts,
    errors: submitCount > 0 ? errors : undefined,
    submitCount,
    submitForm,
  };
};
