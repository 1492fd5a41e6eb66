import { useEffect } from 'react';

import { getItemAt } from '@/core/arrays';
import type { BeepRun } from '@/core/fieldTests/beeps/beepRun';
import { getPhaseAt } from '@/core/timeline/timeline';
import { useAppNavigation } from '@/navigation/routes';
import { usePlayback } from '@/state/run/playback';
import { requestTestStop, useTestRun } from '@/state/run/testRun';
import { usePalette } from '@/theme/useTheme';

import { RunFrame } from '../shared/run/RunFrame';
import { SoloView } from './SoloView';
import { StopSheet } from './StopSheet';
import { TeamView } from './TeamView';

const TestRunContent = ({ run, isActive }: { run: BeepRun; isActive: boolean }) => {
  const palette = usePalette();
  const phase = usePlayback(({ positionSec }) => getPhaseAt(run.timeline, positionSec));
  const viewProps = { run, phase, repetition: getItemAt(run.beeps.repetitions, phase.roundIndex) };
  const isTeam = run.setup.mode === 'team';
  // The running athletes' tiles have the work tint, so they need a neutral background.
  const backgroundColor =
    isTeam && phase.kind === 'work' ? palette.page : palette.phases[phase.kind].screen;

  return (
    <RunFrame backgroundColor={backgroundColor} isActive={isActive} onBack={requestTestStop}>
      {isTeam ? <TeamView {...viewProps} /> : <SoloView {...viewProps} />}
      {isActive && run.stopRequestSec !== undefined && (
        <StopSheet run={run} stopSec={run.stopRequestSec} />
      )}
    </RunFrame>
  );
};

export const TestRunScreen = () => {
  const navigation = useAppNavigation();
  const { run, isActive, hasResult } = useTestRun();
  const resultId = hasResult ? run?.resultId : undefined;

  // On iOS, a tap that slides across the team grid would start the back swipe.
  const gestureEnabled = run?.setup.mode !== 'team';
  useEffect(() => navigation.setOptions({ gestureEnabled }), [navigation, gestureEnabled]);

  useEffect(() => {
    if (isActive) return;
    if (resultId === undefined) navigation.goBack();
    else
      navigation.popTo('Tabs', {
        screen: 'TestsTab',
        params: { screen: 'TestResult', params: { resultId }, initial: false },
      });
  }, [isActive, resultId, navigation]);

  return run && <TestRunContent run={run} isActive={isActive} />;
};
