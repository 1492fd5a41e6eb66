import { useTranslation } from 'react-i18next';

import { ConfirmPrompt } from '@/components/modals/ConfirmPrompt';
import { Sheet } from '@/components/modals/Sheet';
import { getScoreForCount } from '@/core/fieldTests/beeps/beepProtocol';
import { countRunning, hasStarted, type BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { countFinishedAt } from '@/core/fieldTests/beeps/beepTimeline';
import { describeLevel } from '@/i18n/testText';
import { cancelTestStop, stopTestRun } from '@/state/run/testRun';

/** Confirms Stop. The score shown is the one at `stopSec`, when Stop was pressed. */
export const StopSheet = ({ run, stopSec }: { run: BeepRun; stopSec: number }) => {
  const { t } = useTranslation();
  const score = describeLevel(
    run.beeps,
    getScoreForCount(run.beeps, countFinishedAt(run.timeline, stopSec)),
  );
  const scoreMessage =
    run.setup.mode === 'team'
      ? t('testRun.stopTeam', { count: countRunning(run), score })
      : t('testRun.stopSolo', { score });
  return (
    <Sheet title={t('testRun.stopTitle')} onClose={cancelTestStop}>
      <ConfirmPrompt
        message={hasStarted(run, stopSec) ? scoreMessage : t('run.stopUnsaved')}
        confirmLabel={t('testRun.endTest')}
        onConfirm={stopTestRun}
        onClose={cancelTestStop}
      />
    </Sheet>
  );
};
