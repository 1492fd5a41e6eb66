import { getItemAt } from '../../arrays';
import type { SoundName } from '../../audio/sounds';
import {
  appendPhase,
  createTimeline,
  GET_READY_SEC,
  getPhaseAt,
  hasReached,
  listCountdownTicks,
  type Phase,
  type Signal,
  type Timeline,
} from '../../timeline/timeline';
import type { BeepProtocol, Repetition } from './beepProtocol';

const getStartSound = (protocol: BeepProtocol, repetitionIndex: number): SoundName => {
  if (repetitionIndex === 0 || !protocol.repetitionName) return 'work';
  if (getItemAt(protocol.repetitions, repetitionIndex).ordinal === 1) return 'stage';
  return protocol.recoverySec > 0 ? 'work' : 'shuttle';
};

const listLineBeepSecs = (phase: Phase, repetition: Repetition) =>
  phase.kind === 'work'
    ? repetition.lineBeepSecs.map((offsetSec) => phase.startSec + offsetSec)
    : [];

const listPhaseSignals = (protocol: BeepProtocol, phase: Phase): Signal[] => {
  if (phase.kind === 'ready') return listCountdownTicks(phase);
  if (phase.kind === 'rest') {
    return [{ atSec: phase.startSec, sound: 'rest' }, ...listCountdownTicks(phase)];
  }
  const lineBeepSecs = listLineBeepSecs(phase, getItemAt(protocol.repetitions, phase.roundIndex));
  return [
    { atSec: phase.startSec, sound: getStartSound(protocol, phase.roundIndex) },
    ...lineBeepSecs.map((atSec): Signal => ({ atSec, sound: 'shuttle' })),
  ];
};

/**
 * Builds a test's timeline from repetition `firstIndex`, behind a get-ready. A get-ready or a
 * recovery carries the index of the repetition that follows it, so the `roundIndex` of every
 * phase is also the number of repetitions finished.
 */
export const buildBeepTimeline = (protocol: BeepProtocol, firstIndex = 0): Timeline => {
  const phases: Phase[] = [];
  appendPhase(phases, 'ready', GET_READY_SEC, firstIndex);
  for (let index = firstIndex; index < protocol.repetitions.length; index += 1) {
    if (index > firstIndex) appendPhase(phases, 'rest', protocol.recoverySec, index);
    appendPhase(phases, 'work', getItemAt(protocol.repetitions, index).runSec, index);
  }
  return createTimeline(
    phases,
    phases.flatMap((phase) => listPhaseSignals(protocol, phase)),
  );
};

/** Counts the repetitions whose closing beep has sounded, one exactly at `positionSec` included. */
export const countFinishedAt = (timeline: Timeline, positionSec: number): number =>
  getPhaseAt(timeline, positionSec).roundIndex + (hasReached(positionSec, timeline.endSec) ? 1 : 0);

/** Returns the pacing beeps on either side of `positionSec`. Countdown ticks do not count. */
export const getBeepIntervalAt = (
  protocol: BeepProtocol,
  timeline: Timeline,
  positionSec: number,
) => {
  const phase = getPhaseAt(timeline, positionSec);
  const lineBeepSecs = listLineBeepSecs(phase, getItemAt(protocol.repetitions, phase.roundIndex));
  const reachedCount = lineBeepSecs.filter((atSec) => hasReached(positionSec, atSec)).length;
  return {
    startSec: lineBeepSecs[reachedCount - 1] ?? phase.startSec,
    endSec: lineBeepSecs[reachedCount] ?? phase.endSec,
  };
};
