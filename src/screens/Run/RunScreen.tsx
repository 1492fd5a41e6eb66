import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MeasuredView } from '@/components/layout/MeasuredView';
import { ConfirmPrompt } from '@/components/modals/ConfirmPrompt';
import { Sheet } from '@/components/modals/Sheet';
import { Notice } from '@/components/ui/Notice';
import { getItemAt } from '@/core/arrays';
import type { WorkoutRun } from '@/core/history/sessionLog';
import { getPhaseIndexAt } from '@/core/timeline/timeline';
import { resumePlayback, usePlayback } from '@/state/run/playback';
import { stopWorkoutRun, useWorkoutRun } from '@/state/run/workoutRun';
import { usePalette } from '@/theme/useTheme';

import { RunFrame } from '../shared/run/RunFrame';
import { Countdown } from './Countdown';
import { CueFlash } from './CueFlash';
import { ExerciseName } from './ExerciseName';
import { NextPhaseCard } from './NextPhaseCard';
import { RoundProgress } from './RoundProgress';
import { RunControls } from './RunControls';
import { RunHeader } from './RunHeader';
import { useRunStyles } from './RunScreen.styles';
import { useLeaveWhenEnded } from './useLeaveWhenEnded';

const LANE_ASPECT_RATIO = 0.83;
const MAX_LANE_SHARE = 0.66;

const RunContent = ({ run, isTest }: { run: WorkoutRun; isTest: boolean }) => {
  const { t } = useTranslation();
  const styles = useRunStyles();
  const palette = usePalette();
  const { plan, timeline } = run;
  const isActive = useWorkoutRun((state) => state.isActive);
  const status = usePlayback((state) => state.status);
  const phaseIndex = usePlayback(({ positionSec }) => getPhaseIndexAt(timeline, positionSec));
  const phase = getItemAt(timeline.phases, phaseIndex);
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);
  const requestStop = () => setIsConfirmingStop(true);

  return (
    <RunFrame
      backgroundColor={palette.phases[phase.kind].screen}
      isActive={isActive}
      onBack={requestStop}
    >
      <RunHeader run={run} hasSpeech={!isTest} onStop={requestStop} />
      <RoundProgress plan={plan} phase={phase} />
      <MeasuredView style={styles.stage}>
        {({ width, height }) => {
          const laneHeight = Math.min(width * LANE_ASPECT_RATIO, height * MAX_LANE_SHARE);
          return (
            <>
              <Countdown timeline={timeline} phase={phase} width={width} height={laneHeight} />
              <ExerciseName
                run={run}
                phaseIndex={phaseIndex}
                hasPace={!isTest}
                width={width}
                height={height - laneHeight}
              />
            </>
          );
        }}
      </MeasuredView>
      {status === 'stalled' || status === 'noSpace' ? (
        <Notice
          isError
          message={t(`run.failure.${status}`)}
          action={{ label: t('common.retry'), onPress: resumePlayback }}
        />
      ) : (
        <NextPhaseCard run={run} phaseIndex={phaseIndex} />
      )}
      <RunControls plan={plan} phase={phase} isTest={isTest} />
      {plan.randomCues && <CueFlash />}
      {isConfirmingStop && isActive && (
        <Sheet
          title={t(isTest ? 'testRun.stopTitle' : 'run.stopTitle')}
          onClose={() => setIsConfirmingStop(false)}
        >
          <ConfirmPrompt
            message={t(isTest || phase.kind === 'ready' ? 'run.stopUnsaved' : 'run.stopMessage')}
            confirmLabel={t('run.stop')}
            isDestructive
            onConfirm={stopWorkoutRun}
            onClose={() => setIsConfirmingStop(false)}
          />
        </Sheet>
      )}
    </RunFrame>
  );
};

export const RunScreen = () => {
  const run = useWorkoutRun((state) => state.run);
  useLeaveWhenEnded(run?.timedTest);
  return run && <RunContent run={run} isTest={run.timedTest !== undefined} />;
};
