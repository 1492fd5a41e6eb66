import { create } from 'zustand';

import { buildSessionLog, type SessionLog, type WorkoutRun } from '@/core/history/sessionLog';
import { createId } from '@/core/ids';
import { extendLastRange, openRange } from '@/core/timeline/playedRanges';
import { getPreviousTargetSec, getSkipTargetSec, type Timeline } from '@/core/timeline/timeline';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';
import { workoutPlanSchema, type WorkoutPlan } from '@/core/workouts/workout';

import { commitToHistory, saveCheckpoint } from '../checkpoints';
import { createAnnouncer } from './announcer';
import {
  readPositionSec,
  seekPlayback,
  startPlayback,
  stopPlayback,
  type PlaybackStatus,
} from './playback';

interface ActiveRun extends WorkoutRun {
  /** False for a run that only times a field test. */
  isLogged: boolean;
  announcer: ReturnType<typeof createAnnouncer>;
}

interface WorkoutRunState {
  /** It outlives the run, so that the screen has something to show while it closes. */
  run?: ActiveRun;
  isActive: boolean;
  /** The outcome of the last run. Undefined if it was stopped during the get-ready. */
  log?: SessionLog;
}

export const useWorkoutRun = create<WorkoutRunState>(() => ({ isActive: false }));

const getActiveRun = () => {
  const { run, isActive } = useWorkoutRun.getState();
  return isActive ? run : undefined;
};

const buildLogAt = (run: ActiveRun, positionSec: number) =>
  buildSessionLog({ ...run, playedRanges: extendLastRange(run.playedRanges, positionSec) });

const endRun = (run: ActiveRun, positionSec: number) => {
  const log = buildLogAt(run, positionSec);
  if (log && run.isLogged) commitToHistory({ kind: 'session', record: log });
  run.announcer.cancelSpeech();
  useWorkoutRun.setState({ isActive: false, log });
};

const handleReport = (status: PlaybackStatus, positionSec: number) => {
  const run = getActiveRun();
  if (!run) return;
  if (status === 'finished') endRun(run, positionSec);
  if (status === 'playing' && run.isLogged) run.announcer.announceAt(positionSec);
};

const checkpointRun = (positionSec: number) => {
  const run = getActiveRun();
  const log = run?.isLogged && buildLogAt(run, positionSec);
  if (log) saveCheckpoint({ kind: 'session', record: log });
};

/** Starts a run. Without a `workoutId` it only times a field test, and writes no log. */
export const startWorkoutRun = (source: WorkoutPlan, workoutId?: string): void => {
  const plan = workoutPlanSchema.parse(source);
  const timeline = buildWorkoutTimeline(plan, Math.floor(Math.random() * 2 ** 32));
  const run: ActiveRun = {
    id: createId(),
    workoutId: workoutId ?? '',
    startedAt: new Date().toISOString(),
    plan,
    timeline,
    playedRanges: openRange([], 0),
    isLogged: workoutId !== undefined,
    announcer: createAnnouncer(plan, timeline),
  };
  useWorkoutRun.setState({ run, isActive: true, log: undefined });
  startPlayback({
    timeline,
    title: plan.name,
    onReport: handleReport,
    onCheckpoint: checkpointRun,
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
