import { GET_READY_SEC, type Timeline } from '../../timeline/timeline';
import { createResult, type TestSetup } from '../scoring';
import type { TestResult } from '../testResult';
import { getScoreForCount, type BeepProtocol } from './beepProtocol';
import { countFinishedAt } from './beepTimeline';

const UNDO_WINDOW_SEC = 5;

interface AthleteStop {
  participantIndex: number;
  finishedCount: number;
  /** The position on the current timeline until which Undo is offered. */
  undoUntilSec: number;
}

/** A beep test in progress. */
export interface BeepRun {
  resultId: string;
  date: Date;
  setup: TestSetup;
  beeps: BeepProtocol;
  timeline: Timeline;
  /** In tap order. */
  stops: AthleteStop[];
  /** The position when Stop was pressed, held while its confirmation is open. */
  stopRequestSec?: number;
  isInterrupted: boolean;
}

/** Only a run that has started is marked interrupted, so a later get-ready counts as started. */
export const hasStarted = (run: BeepRun, positionSec: number): boolean =>
  run.isInterrupted || positionSec >= GET_READY_SEC;

export const findStop = (run: BeepRun, participantIndex: number) =>
  run.stops.find((stop) => stop.participantIndex === participantIndex);

/** Records an athlete's stop at `positionSec`. A second tap changes nothing. */
export const addStop = (run: BeepRun, participantIndex: number, positionSec: number): BeepRun => {
  if (findStop(run, participantIndex)) return run;
  const finishedCount = countFinishedAt(run.timeline, positionSec);
  const stop = { participantIndex, finishedCount, undoUntilSec: positionSec + UNDO_WINDOW_SEC };
  return { ...run, stops: [...run.stops, stop] };
};

export const removeStop = (run: BeepRun, participantIndex: number): BeepRun => ({
  ...run,
  stops: run.stops.filter((stop) => stop.participantIndex !== participantIndex),
});

/** Returns the newest stop if it is still inside its undo window. */
export const findUndoableStop = ({ stops }: BeepRun, positionSec: number) => {
  const newestStop = stops.at(-1);
  return newestStop && positionSec < newestStop.undoUntilSec ? newestStop : undefined;
};

export const countRunning = (run: BeepRun): number => run.setup.people.length - run.stops.length;

/** Builds the result as if the test ended at `positionSec`. Whoever still runs gets that score. */
export const buildBeepResult = (run: BeepRun, positionSec: number): TestResult => {
  const { setup, beeps } = run;
  const finalCount = countFinishedAt(run.timeline, run.stopRequestSec ?? positionSec);
  const outcomes = setup.people.map((_, participantIndex) => {
    const stop = findStop(run, participantIndex);
    return {
      score: getScoreForCount(beeps, stop?.finishedCount ?? finalCount),
      status: stop || setup.mode === 'solo' ? ('recorded' as const) : ('finished' as const),
    };
  });
  const result = createResult({ id: run.resultId, date: run.date, setup, outcomes });
  return { ...result, isInterrupted: run.isInterrupted };
};
