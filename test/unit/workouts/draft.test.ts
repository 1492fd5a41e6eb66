import { duplicateWorkout } from '@/core/workouts/createWorkout';
import {
  applyExerciseList,
  createDraft,
  restoreFormat,
  setFormat,
  setRoundCount,
} from '@/core/workouts/draft';
import { listPacedWorkTimes } from '@/core/workouts/pacedWorkTimes';
import { generatePyramid, validatePyramid } from '@/core/workouts/pyramid';
import { duplicateRound, moveRound, repeatNames, splitRound } from '@/core/workouts/roundEdits';
import { validateWorkout } from '@/core/workouts/validateWorkout';

import {
  buildWorkout,
  createNamedRounds,
  createRounds,
  FOUR_HOUR_WORKOUT,
} from '../../support/builders';

const FORMATS = ['intervals', 'pyramid', 'distance', 'tabata', 'hiit', 'boxing', 'circuit'];
const joinNames = (rounds) => rounds.map(({ exercise }) => exercise).join('');
const createNamedDraft = (letters) =>
  createDraft(buildWorkout({ rounds: createNamedRounds([...letters]) }));

describe('validation', () => {
  test.each([
    ['4 s of work', { rounds: createRounds(1, { workSec: 4 }) }, 'workTooShort'],
    ['a blank name', { name: '  ' }, 'nameRequired'],
    ['a name of 41 characters', { name: 'x'.repeat(41) }, 'nameTooLong'],
    [
      'an exercise of 31 characters',
      { rounds: createNamedRounds(['x'.repeat(31)]) },
      'exerciseTooLong',
    ],
    ['one second over 4 h', { ...FOUR_HOUR_WORKOUT, cooldownSec: 1 }, 'totalTooLong'],
  ])('rejects %s', (_, changes, code) => {
    expect(validateWorkout(buildWorkout(changes))).toMatchObject([{ code }]);
  });

  test.each([
    ['5 s of work with no rest', { rounds: createRounds(1, { workSec: 5, restSec: 0 }) }],
    ['30 emoji of several code points each', { rounds: createNamedRounds(['🏋🏽‍♀️'.repeat(30)]) }],
    ['exactly 4 h', FOUR_HOUR_WORKOUT],
  ])('accepts %s', (_, changes) => {
    expect(validateWorkout(buildWorkout(changes))).toEqual([]);
  });
});

describe('formats', () => {
  test.each([
    ['tabata', 8, 20, 10, 1],
    ['circuit', 6, 40, 20, 3],
    ['boxing', 6, 180, 60, 1],
  ])('%s defaults to %i × %i/%i s in %i set(s)', (format, roundCount, workSec, restSec, sets) => {
    expect(setFormat(createNamedDraft('A'), format)).toMatchObject({
      sets,
      rounds: Array(roundCount).fill({ workSec, restSec }),
    });
  });

  test.each(FORMATS)('changing to %s keeps all twelve names in order', (format) => {
    expect(joinNames(setFormat(createNamedDraft('ABCDEFGHIJKL'), format).rounds)).toBe(
      'ABCDEFGHIJKL',
    );
  });

  test('leaving the distance format removes the metres', () => {
    const draft = setFormat(setFormat(createNamedDraft('A'), 'distance'), 'hiit');
    expect(draft.rounds.filter((round) => 'distanceM' in round)).toEqual([]);
  });

  test('undoing a change of format restores the times', () => {
    const draft = createDraft(buildWorkout({ rounds: createRounds(2, { workSec: 77 }) }));
    expect(restoreFormat(setFormat(draft, 'boxing'), draft)).toMatchObject({
      format: 'tabata',
      rounds: [{ workSec: 77 }, { workSec: 77 }],
    });
  });

  test('400 m at 70–120 % of 15 km/h takes 137 to 80 s', () => {
    expect(listPacedWorkTimes(400, 15).map(({ workSec }) => workSec)).toEqual([
      137, 120, 107, 96, 87, 80,
    ]);
  });
});

describe('pyramid', () => {
  test.each([
    [{ shortestSec: 30, stepSec: 30, peakSec: 90, isUpAndDown: true }, [30, 60, 90, 60, 30]],
    [{ shortestSec: 20, stepSec: 15, peakSec: 60, isUpAndDown: false }, [20, 35, 50, 60]],
    [{ shortestSec: 30, stepSec: 10, peakSec: 30, isUpAndDown: true }, [30]],
  ])('%j generates %j', (settings, expected) => {
    expect(generatePyramid(settings)).toEqual(expected);
  });

  test.each([
    [{ shortestSec: 30, stepSec: 0, peakSec: 90 }, 'stepTooShort'],
    [{ shortestSec: 30, stepSec: 10, peakSec: 20 }, 'peakBelowShortest'],
    [{ shortestSec: 5, stepSec: 1, peakSec: 105 }, 'tooManyRounds'],
  ])('%j is rejected as %s', (settings, expected) => {
    expect(validatePyramid(settings)).toBe(expected);
  });
});

describe('rounds', () => {
  test('lowering the count and raising it again loses no name', () => {
    expect(
      joinNames(
        setRoundCount(setRoundCount(setRoundCount(createNamedDraft('ABCDE'), 3), 1), 6).rounds,
      ),
    ).toBe('ABCDE');
  });

  test('a round that comes back keeps its own times', () => {
    const pyramid = setFormat(createNamedDraft('A'), 'pyramid');
    expect(setRoundCount(setRoundCount(pyramid, 4), 7).rounds).toEqual(pyramid.rounds);
  });

  test('a round that comes back after a change of format takes the new times', () => {
    const circuit = setFormat(setRoundCount(createNamedDraft('ABCDEFGH'), 2), 'circuit');
    expect(setRoundCount(circuit, 8).rounds[7]).toMatchObject({ exercise: 'H', workSec: 40 });
  });

  test('a new round inherits the times of the last', () => {
    const draft = createDraft(
      buildWorkout({
        rounds: [...createRounds(1), { id: 'last', exercise: 'Row', workSec: 45, restSec: 7 }],
      }),
    );
    expect(setRoundCount(draft, 3).rounds[2]).toMatchObject({
      exercise: '',
      workSec: 45,
      restSec: 7,
    });
  });

  test('a pasted list makes one round per name', () => {
    expect(applyExerciseList(createNamedDraft('ABCDE'), ['X', 'Y']).rounds).toMatchObject([
      { exercise: 'X' },
      { exercise: 'Y' },
    ]);
  });

  test.each([
    ['moving down', (rounds) => moveRound(rounds, 0, 3), 'BCDAE'],
    ['moving up', (rounds) => moveRound(rounds, 4, 1), 'AEBCD'],
    ['duplicating', (rounds) => duplicateRound(rounds, 1), 'ABBCDE'],
    ['splitting', (rounds) => splitRound(rounds, 2, 'l', 'r'), 'ABlrDE'],
    ['repeating the first two names', (rounds) => repeatNames(rounds, 1), 'ABABA'],
  ])('%s gives the expected order', (_, edit, expected) => {
    expect(joinNames(edit(createNamedRounds([...'ABCDE'])))).toBe(expected);
  });

  test('a round can be moved in a list of 100', () => {
    expect(moveRound(createRounds(100), 0, 99).at(-1).id).toBe('round-0');
  });

  test('a duplicated workout keeps its names', () => {
    expect(
      joinNames(
        duplicateWorkout(buildWorkout({ rounds: createNamedRounds([...'ABC']) }), 'Copy').rounds,
      ),
    ).toBe('ABC');
  });
});
