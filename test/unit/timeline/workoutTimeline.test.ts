import * as fc from 'fast-check';

import { buildSessionLog } from '@/core/history/sessionLog';
import { listAnnouncements } from '@/core/timeline/announcements';
import {
  getPhaseAt,
  getPreviousTargetSec,
  getSkipTargetSec,
  getWholeSecUntil,
} from '@/core/timeline/timeline';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';
import { getTotalSec } from '@/core/workouts/workout';

import { buildWorkout, createNamedRounds, createRounds } from '../../support/builders';

const tabata = buildWorkoutTimeline(buildWorkout(), 1);

test('the timeline is the get-ready plus the specified total', () => {
  const round = fc.record({
    exercise: fc.constant(''),
    workSec: fc.integer({ min: 5, max: 3599 }),
    restSec: fc.nat(3599),
  });
  const settings = fc.record({
    warmupSec: fc.nat(600),
    cooldownSec: fc.nat(600),
    sets: fc.integer({ min: 1, max: 5 }),
    rounds: fc.array(round, { minLength: 1 }),
  });
  fc.assert(
    fc.property(settings, (changes) => {
      const { warmupSec, cooldownSec, sets, rounds } = changes;
      const setSec = rounds.reduce((total, { workSec, restSec }) => total + workSec + restSec, 0);
      const expectedSec = warmupSec + sets * setSec - rounds.at(-1).restSec + cooldownSec;
      expect(getTotalSec(buildWorkout(changes))).toBe(expectedSec);
      expect(buildWorkoutTimeline(buildWorkout(changes), 1).endSec).toBe(5 + expectedSec);
    }),
  );
});

test.each([
  [0, 'ready', 5],
  [4.99, 'ready', 1],
  [5, 'work', 20],
  [24.5, 'work', 1],
  [25, 'rest', 10],
  [300, 'work', 0],
])('at %d s a Tabata is in %s and reads %i', (positionSec, kind, remainingSec) => {
  const phase = getPhaseAt(tabata, positionSec);
  expect([phase.kind, getWholeSecUntil(phase.endSec, positionSec)]).toEqual([kind, remainingSec]);
});

test.each([
  [28, 25],
  [27.9, 5],
  [6, 0],
  [1, 0],
])('Previous at %d s goes to %d s', (positionSec, expectedSec) => {
  expect(getPreviousTargetSec(tabata, positionSec)).toBe(expectedSec);
});

test('Skip in the last phase goes to the finish sound', () => {
  expect(tabata.signals.at(-1)).toEqual({ atSec: getSkipTargetSec(tabata, 220), sound: 'finish' });
});

test('boxing rings a bell and warns with 10 s left', () => {
  const workout = buildWorkout({
    format: 'boxing',
    rounds: createRounds(2, { workSec: 180, restSec: 60 }),
  });
  const signals = buildWorkoutTimeline(workout, 1).signals.filter(({ sound }) => sound !== 'tick');
  expect(signals.map(({ atSec, sound }) => `${atSec} ${sound}`)).toEqual([
    '5 bell',
    '175 warning',
    '185 endBell',
    '245 bell',
    '415 warning',
    '425 finish',
  ]);
});

test('a 2 s rest has no tick on or before its start signal', () => {
  const { signals } = buildWorkoutTimeline(
    buildWorkout({ rounds: createRounds(2, { restSec: 2 }) }),
    1,
  );
  expect(
    signals.filter(({ atSec }) => atSec >= 24 && atSec <= 27).map(({ sound }) => sound),
  ).toEqual(['tick', 'rest', 'tick', 'work']);
});

describe('announcements', () => {
  const listWindows = (restSec) => {
    const workout = buildWorkout({
      rounds: createNamedRounds(['Squat', 'Plank', ''], { restSec }),
    });
    return listAnnouncements(workout, buildWorkoutTimeline(workout, 1));
  };

  test('only named rounds are announced', () => {
    expect(listWindows(10).map(({ text }) => text)).toEqual(['Squat', 'Plank']);
  });

  test.each([
    ['early in the rest', 10, 25.5, 28],
    ['before the closing countdown if there is no rest', 0, 15, 22],
  ])('a name is said %s', (_, restSec, earliestSec, latestSec) => {
    const { startSec, endSec } = listWindows(restSec)[1];
    expect(startSec).toBeGreaterThan(earliestSec);
    expect(endSec).toBeLessThan(latestSec);
  });
});

describe('session log', () => {
  const buildLog = (ranges, round = {}) => {
    const plan = buildWorkout({ rounds: createNamedRounds(['Squat', 'Plank'], round) });
    const playedRanges = ranges.map(([startSec, endSec]) => ({ startSec, endSec }));
    return buildSessionLog({ plan, timeline: buildWorkoutTimeline(plan, 1), playedRanges });
  };

  test('stopping during the get-ready logs nothing', () => {
    expect(buildLog([[0, 4.9]])).toBeUndefined();
  });

  test('the get-ready and the finish sound are not counted', () => {
    expect(buildLog([[0, 57]])).toMatchObject({ durationSec: 50, completed: true });
  });

  test('a skipped round is marked, with the seconds really played', () => {
    expect(
      buildLog([
        [0, 12],
        [25, 55],
      ]).rounds,
    ).toEqual([
      { exercise: 'Squat', plannedSec: 20, actualSec: 7, endedBy: 'skip' },
      { exercise: 'Plank', plannedSec: 20, actualSec: 20 },
    ]);
  });

  test('a round that is skipped and then replayed in full is not marked', () => {
    expect(
      buildLog([
        [0, 12],
        [25, 26],
        [5, 55],
      ]).rounds[0],
    ).toEqual({ exercise: 'Squat', plannedSec: 20, actualSec: 27 });
  });

  test('a stopped run lists only the rounds reached', () => {
    expect(buildLog([[0, 15]])).toMatchObject({
      completed: false,
      rounds: [{ actualSec: 10, endedBy: 'stop' }],
    });
  });

  test('Done in a distance round logs a split', () => {
    expect(
      buildLog(
        [
          [0, 19.26],
          [25, 55],
        ],
        { distanceM: 100 },
      ).rounds[0],
    ).toEqual({ exercise: 'Squat', plannedSec: 20, actualSec: 14.26, splitSec: 14.26 });
  });
});
