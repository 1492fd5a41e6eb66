import { useEffect } from 'react';

import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { TestSetup } from '@/core/fieldTests/scoring';
import type { SessionLog } from '@/core/history/sessionLog';
import { formatPlainNumber } from '@/i18n/format';
import { useAppNavigation } from '@/navigation/routes';
import { useWorkoutRun } from '@/state/run/workoutRun';

const getSplitTexts = ({ protocol }: TestSetup, { rounds }: SessionLog) =>
  Object.fromEntries(
    FIELD_TESTS[protocol].form.fields.map((field, index) => {
      const splitSec = rounds[index]?.splitSec;
      return [field.id, splitSec === undefined ? '' : formatPlainNumber(splitSec)];
    }),
  );

/** Opens what follows a run: Feel, the timed test's form, or nothing if only the get-ready played. */
export const useLeaveWhenEnded = (timedTest: TestSetup | undefined): void => {
  const navigation = useAppNavigation();
  const isActive = useWorkoutRun((state) => state.isActive);

  useEffect(() => {
    if (isActive) return;
    const { log, isInterrupted } = useWorkoutRun.getState();
    if (!log) {
      navigation.goBack();
    } else if (timedTest) {
      const params = {
        setup: timedTest,
        timedRun: { texts: getSplitTexts(timedTest, log), isInterrupted },
      };
      navigation.popTo('Tabs', {
        screen: 'TestsTab',
        params: { screen: 'ResultForm', params, initial: false },
      });
    } else {
      const params = { sessionId: log.id };
      navigation.popTo('Tabs', {
        screen: 'HistoryTab',
        params: { screen: 'Feel', params, initial: false },
      });
    }
  }, [isActive, navigation, timedTest]);
};
