import { create } from 'zustand';

import type { BeepProtocol } from '@/core/fieldTests/beeps/beepProtocol';
import {
  addStop,
  buildBeepResult,
  countRunning,
  findStop,
  findUndoableStop,
  hasStarted,
  removeStop,
  type BeepRun,
} from '@/core/fieldTests/beeps/beepRun';
import { buildBeepTimeline, countFinishedAt } from '@/core/fieldTests/beeps/beepTimeline';
import type { TestSetup } from '@/core/fieldTests/scoring';
import { createId } from '@/core/ids';
import { getTestName } from '@/i18n/testText';

import { saveCheckpoint } from '../checkpoints';
import {
  readPositionSec,
  releasePlayer,
  startPlayback,
  stopPlayback,
  usePlayback,
  type PlaybackStatus,
} from './playback';

interface TestRunState {
  /** It outlives the run, so that the screen has something to show while it closes. */
  run?: BeepRun;
  isActive: boolean;
  /** False if the last run was stopped during its first get-ready. */
  hasResult: boolean;
}

export const useTestRun = create<TestRunState>(() => ({ isActive: false, hasResult: false }));

const getActiveRun = () => {
  const { run, isActive } = useTestRun.getState();
  return isActive ? run : undefined;
};

/** A checkpoint is what a kill would leave, so it is always marked interrupted. */
const checkpointRun = (positionSec: number) => {
  const run = getActiveRun();
  if (!run || !hasStarted(run, run.stopRequestSec ?? positionSec)) return;
  const record = { ...buildBeepResult(run, positionSec), isInterrupted: true };
  saveCheckpoint({ kind: 'result', record });
};

/** Applies `edit` at the player's current position, and stores the outcome at once. */
const editRun = (edit: (run: BeepRun, positionSec: number) => BeepRun) => {
  const run = getActiveRun();
  if (!run) return;
  const positionSec = readPositionSec();
  useTestRun.setState({ run: edit(run, positionSec) });
  checkpointRun(positionSec);
};

const endRun = (run: BeepRun, positionSec: number) => {
  const hasResult = hasStarted(run, run.stopRequestSec ?? positionSec);
  if (hasResult) saveCheckpoint({ kind: 'result', record: buildBeepResult(run, positionSec) });
  stopPlayback();
  useTestRun.setState({ isActive: false, hasResult });
};

const handleReport = (status: PlaybackStatus, positionSec: number) => {
  const run = getActiveRun();
  if (!run) return;
  const hasEveryoneStopped = countRunning(run) === 0 && !findUndoableStop(run, positionSec);
  if (status === 'finished' || hasEveryoneStopped) {
    endRun(run, positionSec);
  } else if (status !== 'playing') {
    // Both platforms restart a paused player after a call. A test waits for Resume instead.
    releasePlayer();
    // A score that Stop has already taken is not affected by the interruption.
    if (run.stopRequestSec !== undefined) return;
    useTestRun.setState({ run: { ...run, isInterrupted: hasStarted(run, positionSec) } });
  }
};

const playRun = (run: BeepRun) => {
  useTestRun.setState({ run, isActive: true, hasResult: false });
  const title = getTestName(run.setup.protocol);
  startPlayback({
    timeline: run.timeline,
    title,
    onReport: handleReport,
    onCheckpoint: checkpointRun,
    checkpointIntervalSec: 1,
  });
};

export const startTestRun = (setup: TestSetup, beeps: BeepProtocol): void =>
  playRun({
    resultId: createId(),
    date: new Date(),
    setup,
    beeps,
    timeline: buildBeepTimeline(beeps),
    stops: [],
    isInterrupted: false,
  });

/** Restarts from the beginning of the repetition that was under way, behind a new get-ready. */
export const resumeTestRun = (): void => {
  const run = getActiveRun();
  const { status, positionSec } = usePlayback.getState();
  if (!run || status === 'playing') return;
  playRun({
    ...run,
    timeline: buildBeepTimeline(run.beeps, countFinishedAt(run.timeline, positionSec)),
    // An open undo window goes on from the new timeline's start.
    stops: run.stops.map((stop) => ({ ...stop, undoUntilSec: stop.undoUntilSec - positionSec })),
    isInterrupted: hasStarted(run, positionSec),
  });
};

export const isAthleteStopped = (participantIndex: number): boolean => {
  const run = getActiveRun();
  return run !== undefined && findStop(run, participantIndex) !== undefined;
};

export const stopAthlete = (participantIndex: number): void =>
  editRun((run, positionSec) => addStop(run, participantIndex, positionSec));

export const reinstateAthlete = (participantIndex: number): void =>
  editRun((run) => removeStop(run, participantIndex));

/** Takes the score now. The beeps continue, so that cancelling leaves the test undisturbed. */
export const requestTestStop = (): void =>
  editRun((run, positionSec) => ({ ...run, stopRequestSec: run.stopRequestSec ?? positionSec }));

export const cancelTestStop = (): void => editRun((run) => ({ ...run, stopRequestSec: undefined }));

export const stopTestRun = (): void => {
  const run = getActiveRun();
  if (run) endRun(run, readPositionSec());
};

/** Ends a test that can no longer be shown, keeping what it has recorded. */
export const abortTestRun = (): void => {
  editRun((run, positionSec) => ({ ...run, isInterrupted: hasStarted(run, positionSec) }));
  stopTestRun();
};
