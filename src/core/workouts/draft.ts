import { createRange, getItemAt } from '../arrays';
import { createId } from '../ids';
import { normalizeSpaces } from '../text/characters';
import { createWorkout } from './createWorkout';
import { FORMAT_DEFAULTS } from './formatDefaults';
import {
  DEFAULT_PYRAMID,
  detectPyramid,
  generatePyramid,
  validatePyramid,
  type PyramidSettings,
} from './pyramid';
import type { Round, RoundTiming, Workout, WorkoutFormat } from './workout';

/** A workout being edited. It may be invalid until it is saved. */
export interface Draft extends Workout {
  /** Rounds removed by lowering the round count. Raising it again restores their names. */
  spareRounds: Round[];
  /** The last round, as it was when the round count last changed. */
  roundBeforeSpares?: Round;
  pyramid: PyramidSettings;
}

const hasSameTiming = (left: RoundTiming, right: RoundTiming) =>
  left.workSec === right.workSec &&
  left.restSec === right.restSec &&
  left.distanceM === right.distanceM;

export const NEW_WORKOUT_FORMAT: WorkoutFormat = 'intervals';

export const createDraft = (workout: Workout): Draft => ({
  ...workout,
  spareRounds: [],
  pyramid: detectPyramid(workout.rounds) ?? DEFAULT_PYRAMID,
});

export const createDefaultWorkout = (name: string): Workout => {
  const { timings, sets } = FORMAT_DEFAULTS[NEW_WORKOUT_FORMAT];
  return createWorkout({
    name,
    format: NEW_WORKOUT_FORMAT,
    warmupSec: 0,
    cooldownSec: 0,
    rounds: timings.map((timing) => ({ ...timing, exercise: '' })),
    sets,
    randomCues: false,
    cueIntensity: 'medium',
  });
};

export const convertDraftToWorkout = ({
  spareRounds,
  roundBeforeSpares,
  pyramid,
  ...workout
}: Draft): Workout => ({
  ...workout,
  name: normalizeSpaces(workout.name),
  rounds: workout.rounds.map(({ id, exercise, workSec, restSec, distanceM }) => ({
    id,
    exercise: normalizeSpaces(exercise),
    workSec,
    restSec,
    distanceM,
  })),
});

/**
 * A new round inherits the last round's timing. A spare round comes back with its own timing,
 * unless the last round's timing has been changed since it was removed.
 */
export const setRoundCount = (draft: Draft, roundCount: number): Draft => {
  const lastRound = getItemAt(draft.rounds, draft.rounds.length - 1);
  const isSpareTimingCurrent = hasSameTiming(lastRound, draft.roundBeforeSpares ?? lastRound);
  const spareRounds = isSpareTimingCurrent
    ? draft.spareRounds
    : draft.spareRounds.map(({ id, exercise }) => ({ ...lastRound, id, exercise }));
  const knownRounds = [...draft.rounds, ...spareRounds];
  const rounds = createRange(roundCount).map(
    (index) =>
      knownRounds[index] ?? { ...(spareRounds.at(-1) ?? lastRound), id: createId(), exercise: '' },
  );
  return {
    ...draft,
    rounds,
    spareRounds: knownRounds.slice(roundCount),
    roundBeforeSpares: rounds.at(-1),
  };
};

const replaceTimings = (draft: Draft, timings: RoundTiming[]): Draft => {
  const resized = setRoundCount(draft, timings.length);
  const rounds = resized.rounds.map(({ id, exercise }, index) => ({
    ...getItemAt(timings, index),
    id,
    exercise,
  }));
  return { ...resized, rounds };
};

/** Applies the format's default timings, repeated as far as needed to keep every named round. */
export const setFormat = (draft: Draft, format: WorkoutFormat): Draft => {
  const { timings, sets } = FORMAT_DEFAULTS[format];
  const lastNamedIndex = draft.rounds.map((round) => round.exercise !== '').lastIndexOf(true);
  const repeatedTimings = createRange(Math.max(timings.length, lastNamedIndex + 1)).map((index) =>
    getItemAt(timings, index % timings.length),
  );
  return replaceTimings({ ...draft, format, sets, pyramid: DEFAULT_PYRAMID }, repeatedTimings);
};

/** Undoes `setFormat`, and keeps the names typed since. */
export const restoreFormat = (draft: Draft, { format, sets, pyramid, rounds }: Draft): Draft =>
  replaceTimings({ ...draft, format, sets, pyramid }, rounds);

/** True if a change of format would overwrite times that the user has set. */
export const hasCustomTimes = ({ format, rounds }: Draft): boolean => {
  const { timings } = FORMAT_DEFAULTS[format];
  return rounds.some(
    (round, index) => !hasSameTiming(round, getItemAt(timings, index % timings.length)),
  );
};

/** Stores the settings and, if they are valid, regenerates the rounds from them. */
export const setPyramid = (draft: Draft, pyramid: PyramidSettings): Draft => {
  if (validatePyramid(pyramid)) return { ...draft, pyramid };
  const { restSec } = getItemAt(draft.rounds, 0);
  const timings = generatePyramid(pyramid).map((workSec) => ({ workSec, restSec }));
  return replaceTimings({ ...draft, pyramid }, timings);
};

/** Makes one round per name. */
export const applyExerciseList = (draft: Draft, names: string[]): Draft => {
  const resized = setRoundCount(draft, names.length);
  const rounds = resized.rounds.map((round, index) => ({
    ...round,
    exercise: getItemAt(names, index),
  }));
  return { ...resized, rounds };
};
