import { countLeadingMatches, getItemAt } from '../arrays';
import type { SoundName } from '../audio/sounds';
import { clampValue } from '../math';

export const GET_READY_SEC = 5;
export const COUNTDOWN_SEC = 3;
const RESTART_THRESHOLD_SEC = 3;

/** Players report positions truncated to a millisecond, so a boundary counts as reached within one. */
const POSITION_TOLERANCE_SEC = 0.001;

export type PhaseKind = 'ready' | 'warmup' | 'work' | 'rest' | 'cooldown';

export interface Phase {
  kind: PhaseKind;
  startSec: number;
  endSec: number;
  /** A workout's round within its set, or a beep test's shuttle, bout or stage. */
  roundIndex: number;
  setIndex: number;
}

export interface Signal {
  atSec: number;
  sound: SoundName;
}

/** A whole run at absolute times. Phases are contiguous from 0, and signals are in time order. */
export interface Timeline {
  phases: Phase[];
  signals: Signal[];
  endSec: number;
}

export const hasReached = (positionSec: number, targetSec: number): boolean =>
  positionSec >= targetSec - POSITION_TOLERANCE_SEC;

export const getPhaseSec = (phase: Phase): number => phase.endSec - phase.startSec;

/** Appends a phase that starts where the last one ends. A zero-length phase is omitted. */
export const appendPhase = (
  phases: Phase[],
  kind: PhaseKind,
  durationSec: number,
  roundIndex = 0,
  setIndex = 0,
): void => {
  if (durationSec === 0) return;
  const startSec = phases.at(-1)?.endSec ?? 0;
  phases.push({ kind, startSec, endSec: startSec + durationSec, roundIndex, setIndex });
};

/** Lists the ticks of a phase's closing countdown, leaving its start signal clear. */
export const listCountdownTicks = (phase: Phase): Signal[] =>
  [COUNTDOWN_SEC, 2, 1]
    .map((remainingSec): Signal => ({ atSec: phase.endSec - remainingSec, sound: 'tick' }))
    .filter((tick) => tick.atSec > phase.startSec);

/** Orders the signals and appends the finish sound. */
export const createTimeline = (phases: Phase[], signals: Signal[]): Timeline => {
  const { endSec } = getItemAt(phases, phases.length - 1);
  const orderedSignals = [...signals].sort((left, right) => left.atSec - right.atSec);
  return { phases, signals: [...orderedSignals, { atSec: endSec, sound: 'finish' }], endSec };
};

/** Past the end, the last phase remains current. */
export const getPhaseIndexAt = ({ phases }: Timeline, positionSec: number): number =>
  Math.max(0, countLeadingMatches(phases, (phase) => hasReached(positionSec, phase.startSec)) - 1);

export const getPhaseAt = (timeline: Timeline, positionSec: number): Phase =>
  getItemAt(timeline.phases, getPhaseIndexAt(timeline, positionSec));

export const countSignalsReached = ({ signals }: Timeline, positionSec: number): number =>
  countLeadingMatches(signals, (signal) => hasReached(positionSec, signal.atSec));

/** Rounds up, as a countdown does: it reads 1 until the target is reached. */
export const getWholeSecUntil = (targetSec: number, positionSec: number): number =>
  Math.max(0, Math.ceil(targetSec - positionSec - POSITION_TOLERANCE_SEC));

/** Returns the elapsed fraction of an interval, from 0 to 1. */
export const getProgress = (
  { startSec, endSec }: Pick<Phase, 'startSec' | 'endSec'>,
  positionSec: number,
): number => clampValue((positionSec - startSec) / (endSec - startSec), 0, 1);

/** Returns the work phase at `phaseIndex`, or the next one. At most two phases precede it. */
export const findWorkPhaseFrom = ({ phases }: Timeline, phaseIndex: number): Phase | undefined =>
  phases.slice(phaseIndex, phaseIndex + 3).find((phase) => phase.kind === 'work');

export const getSkipTargetSec = (timeline: Timeline, positionSec: number): number =>
  getPhaseAt(timeline, positionSec).endSec;

/** Restarts the phase or, within its first 3 s, goes to the one before. */
export const getPreviousTargetSec = (timeline: Timeline, positionSec: number): number => {
  const phaseIndex = getPhaseIndexAt(timeline, positionSec);
  const { startSec } = getItemAt(timeline.phases, phaseIndex);
  if (positionSec - startSec >= RESTART_THRESHOLD_SEC) return startSec;
  return timeline.phases[phaseIndex - 1]?.startSec ?? 0;
};
