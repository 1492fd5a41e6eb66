import { create } from 'zustand';

import type { TestSetup } from '@/core/fieldTests/scoring';
import { buildSessionLog, type SessionLog, type WorkoutRun } from '@/core/history/sessionLog';
import { createId } from '@/core/ids';
import { extendLastRange, openRange } from '@/core/timeline/playedRanges';
import {
  getPhaseAt,
  getPreviousTargetSec,
  getSkipTargetSec,
  type Timeline,
} from '@/core/timeline/timeline';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';
import { workoutPlanSchema, type WorkoutPlan } from '@/core/workouts/workout';

import { commitToHistory, saveCheckpoint } from '../checkpoints';
import { createAnnouncer } from './announcer';
import {
  readPositionSec,
  releasePlayer,
  seekPlayback,
  startPlayback,
  stopPlayback,
  type PlaybackStatus,
} from './playback';

/** A checkpoint rewrites the whole log, so a workout with many phases writes them less often. */
const PHASES_PER_CHECKPOINT_SEC = 100;

interface ActiveRun extends WorkoutRun {
  /** Set if the run only times a field test. It then writes no log, and the test's form follows. */
  timedTest?: TestSetup;
  announcer: ReturnType<typeof createAnnouncer>;
}

interface WorkoutRunState {
  /** It outlives the run, so that the screen has something to show while it closes. */
  run?: ActiveRun;
  isActive: boolean;
  /** The outcome of the last run. Undefined if it was stopped during the get-ready. */
  log?: SessionLog;
  /** True if the clock of a timed test stopped during the effort. */
  isInterrupted: boolean;
}

export const useWorkoutRun = create<WorkoutRunState>(() => ({
  isActive: false,
  isInterrupted: false,
}));

const getActiveRun = () => {
  const { run, isActive } = useWorkoutRun.getState();
  return isActive ? run : undefined;
};

const buildLogAt = (run: ActiveRun, positionSec: number) =>
  buildSessionLog({ ...run, playedRanges: extendLastRange(run.playedRanges, positionSec) });

const endRun = (run: ActiveRun, positionSec: number) => {
  const log = buildLogAt(run, positionSec);
  if (log && !run.timedTest) commitToHistory({ kind: 'session', record: log });
  run.announcer.cancelSpeech();
  useWorkoutRun.setState({ isActive: false, log });
};

const handleReport = (status: PlaybackStatus, positionSec: number) => {
  const run = getActiveRun();
  if (!run) return;
  if (status === 'finished') {
    endRun(run, positionSec);
  } else if (status === 'playing') {
    if (!run.timedTest) run.announcer.announceAt(positionSec);
  } else if (run.timedTest) {
    // A test waits for Resume, even if the system would restart the player.
    releasePlayer();
    if (getPhaseAt(run.timeline, positionSec).kind === 'work')
      useWorkoutRun.setState({ isInterrupted: true });
  }
};

const checkpointRun = (positionSec: number) => {
  const run = getActiveRun();
  const log = run && !run.timedTest && buildLogAt(run, positionSec);
  if (log) saveCheckpoint({ kind: 'session', record: log });
};

export const startWorkoutRun = (
  source: WorkoutPlan,
  workoutId: string,
  timedTest?: TestSetup,
): void => {
  const plan = workoutPlanSchema.parse(source);
  const timeline = buildWorkoutTimeline(plan, Math.floor(Math.random() * 2 ** 32));
  const run: ActiveRun = {
    id: createId(),
    workoutId,
    startedAt: new Date().toISOString(),
    plan,
    timeline,
    playedRanges: openRange([], 0),
    timedTest,
    announcer: createAnnouncer(plan, timeline),
  };
  useWorkoutRun.setState({ run, isActive: true, isInterrupted: false, log: undefined });
  startPlayback({
    timeline,
    title: plan.name,
    onReport: handleReport,
    onCheckpoint: checkpointRun,
    checkpointIntervalSec: Math.ceil(timeline.phases.length / PHASES_PER_CHECKPOINT_SEC),
  });
};

const seekRun = (getTargetSec: (timeline: Timeline, positionSec: number) => number) => {
  const run = getActiveRun();
  if (!run) return;
  const positionSec = readPositionSec();
  const targetSec = getTargetSec(run.timeline, positionSec);
  const playedRanges = openRange(extendLastRange(run.playedRanges, positionSec), targetSec);
  run.announcer.cancelSpeech();
  useWorkoutRun.setState({ run: { ...run, playedRanges } });
  seekPlayback(targetSec);
};

export const skipPhase = (): void => seekRun(getSkipTargetSec);

export const rewindPhase = (): void => seekRun(getPreviousTargetSec);

export const stopWorkoutRun = (): void => {
  const run = getActiveRun();
  if (!run) return;
  endRun(run, readPositionSec());
  stopPlayback();
};
