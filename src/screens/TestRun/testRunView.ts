import { t } from 'i18next';
import { useCallback } from 'react';

import type { Repetition } from '@/core/fieldTests/beeps/beepProtocol';
import type { BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { getBeepIntervalAt } from '@/core/fieldTests/beeps/beepTimeline';
import { getProgress, type Phase } from '@/core/timeline/timeline';
import { formatNumber, joinParts } from '@/i18n/format';
import { formatExactMetres } from '@/i18n/workoutText';
import { usePlayback } from '@/state/run/playback';

export interface TestRunViewProps {
  run: BeepRun;
  phase: Phase;
  /** The repetition under way or, outside work, the one that comes next. */
  repetition: Repetition;
}

export const getPhaseLabel = ({ kind }: Phase): string =>
  kind === 'work' || kind === 'rest' ? t(`testRun.phase.${kind}`) : t(`phase.${kind}`);

/** Tells the runner where to go, for the protocols whose course changes from stage to stage. */
export const describeInstruction = ({
  run,
  phase,
  repetition,
}: TestRunViewProps): string | undefined => {
  if (repetition.start)
    return t(phase.kind === 'rest' ? 'testRun.walkTo' : 'testRun.startFrom', repetition.start);
  if (!run.beeps.hasTargetDistance) return undefined;
  const next = run.beeps.repetitions[phase.roundIndex + 1];
  return joinParts(
    formatExactMetres(repetition.distanceM),
    next && t('testRun.nextDistance', { distance: formatExactMetres(next.distanceM) }),
  );
};

/** Returns a stable function from the playback position to the progress towards the next beep. */
export const useBeepProgress = ({ beeps, timeline }: BeepRun) =>
  useCallback(
    (positionSec: number) =>
      getProgress(getBeepIntervalAt(beeps, timeline, positionSec), positionSec),
    [beeps, timeline],
  );

/** The time to the next beep: whole seconds, and tenths in the last ten. */
export const useNextBeepText = ({ beeps, timeline }: BeepRun): string => {
  const remainingSec = usePlayback(({ positionSec }) => {
    const exactSec = Math.max(
      0,
      getBeepIntervalAt(beeps, timeline, positionSec).endSec - positionSec,
    );
    return exactSec > 9.9 ? Math.ceil(exactSec) : Math.ceil(exactSec * 10) / 10;
  });
  return formatNumber(remainingSec, remainingSec < 10 ? 1 : 0);
};

/** Says why the test is paused, and how to go on. Undefined while it is running. */
export const usePause = () => {
  const status = usePlayback((state) => state.status);
  if (status === 'playing' || status === 'finished') return undefined;
  return status === 'stalled' || status === 'noSpace'
    ? { message: t(`run.failure.${status}`), actionLabel: t('common.retry') }
    : { message: t('testRun.interrupted'), actionLabel: t('run.resume') };
};
