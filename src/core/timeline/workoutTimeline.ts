import { mersenne } from 'pure-rand/generator/mersenne';
import type { RandomGenerator } from 'pure-rand/types/RandomGenerator';

import type { SoundName } from '../audio/sounds';
import type { WorkoutPlan } from '../workouts/workout';
import { drawCueOffsets } from './randomCues';
import {
  appendPhase,
  createTimeline,
  GET_READY_SEC,
  getPhaseSec,
  listCountdownTicks,
  type Phase,
  type PhaseKind,
  type Signal,
  type Timeline,
} from './timeline';

const BOXING_WARNING_SEC = 10;
const CUE_TICK_CLEARANCE_SEC = 0.25;

/** Lists the phases of a plan, get-ready first. Zero-length phases and the final rest are omitted. */
export const listWorkoutPhases = (plan: WorkoutPlan): Phase[] => {
  const phases: Phase[] = [];
  appendPhase(phases, 'ready', GET_READY_SEC);
  appendPhase(phases, 'warmup', plan.warmupSec);
  for (let setIndex = 0; setIndex < plan.sets; setIndex += 1) {
    plan.rounds.forEach((round, roundIndex) => {
      appendPhase(phases, 'work', round.workSec, roundIndex, setIndex);
      appendPhase(phases, 'rest', round.restSec, roundIndex, setIndex);
    });
  }
  if (phases.at(-1)?.kind === 'rest') phases.pop();
  appendPhase(phases, 'cooldown', plan.cooldownSec, plan.rounds.length - 1, plan.sets - 1);
  return phases;
};

const getStartSound = (plan: WorkoutPlan, kind: PhaseKind): SoundName => {
  const hasBell = plan.format === 'boxing' && kind !== 'warmup';
  if (kind === 'work') return hasBell ? 'bell' : 'work';
  return hasBell ? 'endBell' : 'rest';
};

const listCues = (plan: WorkoutPlan, phase: Phase, random: RandomGenerator): Signal[] => {
  if (!plan.randomCues || phase.kind !== 'work') return [];
  return drawCueOffsets(getPhaseSec(phase), plan.cueIntensity, random).map((offsetSec) => ({
    atSec: phase.startSec + offsetSec,
    sound: 'cue',
  }));
};

const listPhaseSignals = (plan: WorkoutPlan, phase: Phase, random: RandomGenerator): Signal[] => {
  const cues = listCues(plan, phase, random);
  const ticks = listCountdownTicks(phase).filter((tick) =>
    cues.every((cue) => Math.abs(cue.atSec - tick.atSec) > CUE_TICK_CLEARANCE_SEC),
  );
  const signals = [...cues, ...ticks];
  if (phase.kind !== 'ready') {
    signals.push({ atSec: phase.startSec, sound: getStartSound(plan, phase.kind) });
  }
  if (
    plan.format === 'boxing' &&
    phase.kind === 'work' &&
    getPhaseSec(phase) > BOXING_WARNING_SEC
  ) {
    signals.push({ atSec: phase.endSec - BOXING_WARNING_SEC, sound: 'warning' });
  }
  return signals;
};

export const buildWorkoutTimeline = (plan: WorkoutPlan, seed: number): Timeline => {
  const random = mersenne(seed);
  const phases = listWorkoutPhases(plan);
  return createTimeline(
    phases,
    phases.flatMap((phase) => listPhaseSignals(plan, phase, random)),
  );
};
