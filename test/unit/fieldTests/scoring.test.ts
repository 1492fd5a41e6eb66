import { fillMissingDetails, removeAthleteName } from '@/core/fieldTests/athleteResults';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { changeResultDate, correctEntry } from '@/core/fieldTests/scoring';
import { getTrainingPaces } from '@/core/paces';

import { buildSoloResult, buildTeamResult } from '../../support/builders';

const scoreSolo = (...args) => buildSoloResult(...args).entries[0];
const matchValue = (value) => (value === undefined ? undefined : expect.closeTo(value, 2));
const listFigureValues = (protocol, ...args) =>
  FIELD_TESTS[protocol].listFigures(scoreSolo(protocol, ...args)).map(({ value }) => value);
const listRanks = ({ entries }) => entries.map(({ rank, name }) => `${rank ?? 'absent'} ${name}`);
const createSprintTexts = (times) =>
  Object.fromEntries(times.map((time, index) => [`sprint-${index + 1}`, time]));

// Expected values are worked out from the formulas in docs/field-tests.md.
test.each([
  ['leger', { level: '10' }, { age: 30 }, 13, 53.6],
  ['leger', { level: '10' }, { age: 7 }, 13, undefined],
  ['leger', { level: '10' }, { age: 8 }, 13, 63.1],
  ['leger', { level: '10' }, { age: 19 }, 13, 49.3],
  ['leger', { level: '10' }, { age: 20 }, 13, 53.6],
  ['leger', { level: '10' }, { age: 85 }, 13, 53.6],
  ['leger', { level: '10' }, { birthYear: undefined }, 13, undefined],
  ['leger', { level: '5', shuttles: '3' }, {}, 10, 35.6],
  ['leger', { level: '1', shuttles: '6' }, {}, undefined, undefined],
  ['leger', { level: '21' }, {}, 18.5, 86.6],
  ['ift-30-15', { level: '23' }, { age: 25, weightKg: 75 }, 15.2, 52.4],
  ['ift-30-15', { value: '17,5' }, { age: 20, weightKg: 60, sex: 'f' }, 14, 45.6],
  ['ift-30-15', { level: '30' }, {}, 18, undefined],
  ['ift-30-15', { level: '0' }, { weightKg: 75 }, undefined, undefined],
  ['gacon', { level: '17' }, {}, 16, 56],
  ['gacon', { level: '35' }, {}, 25, 87.5],
  ['yoyo-ir1', { level: '16' }, {}, 13.76, 48.2],
  ['yoyo-ir1', { level: '11' }, {}, undefined, 37.7],
  ['yoyo-ir1', { level: '12', shuttles: '1' }, {}, 10.88, 38.1],
  ['yoyo-ir1', { level: '5', shuttles: '0' }, {}, undefined, undefined],
  ['yoyo-ir2', { level: '20' }, {}, 15.896, 55.6],
  ['cooper', { value: '2800' }, {}, 14, 51.3],
  ['cooper', { value: '505' }, {}, 2.525, undefined],
  ['half-cooper', { value: '1500' }, {}, 15, 52.5],
  ['run-2km', { minutes: '7', seconds: '30' }, {}, 16, 56],
  ['t-test', { value: '10,45' }, {}, undefined, undefined],
])('%s %j for %j gives %p km/h and VO₂max %p', (protocol, texts, person, masKmh, vo2max) => {
  const entry = scoreSolo(protocol, texts, person);
  expect([entry.masKmh, entry.vo2max]).toEqual([matchValue(masKmh), vo2max]);
});

test('FTP is 95 % of the average power, also per kilogram', () => {
  expect(listFigureValues('ftp', { value: '300' }, { weightKg: 75 })).toEqual([285, 3.8, 300]);
});

test('repeated sprints give the mean, the best and the decrement', () => {
  const texts = createSprintTexts(['7', '7.1', '7.2', '7.3', '7.4', '7.5']);
  expect(listFigureValues('repeated-sprints', texts)).toEqual([7.25, 7, matchValue(3.571)]);
});

test('training paces are 70–120 % of the aerobic speed', () => {
  const expected = [
    [70, 10.5, 34.286],
    [80, 12, 30],
    [90, 13.5, 26.667],
    [100, 15, 24],
    [110, 16.5, 21.818],
    [120, 18, 20],
  ];
  expect(getTrainingPaces(15)).toEqual(
    expected.map(([percent, speedKmh, sec]) => ({
      percent,
      speedKmh,
      secPer100M: matchValue(sec),
    })),
  );
});

test('moving a result to the year before applies the formula for that age', () => {
  const result = changeResultDate(
    buildSoloResult('leger', { level: '10' }, { age: 20 }),
    new Date(2026, 5, 1),
  );
  expect(result.entries[0]).toMatchObject({ age: 19, vo2max: 49.3 });
});

describe('ranking', () => {
  const legerResult = buildTeamResult('leger', {
    A: { level: '9', shuttles: '2' },
    B: { level: '9', shuttles: '10' },
    C: { level: '10', shuttles: '0' },
    D: { level: '8', shuttles: '9' },
  });

  test('is by level and then shuttles, and ties go 1, 1, 3', () => {
    expect(listRanks(legerResult)).toEqual(['1 B', '1 C', '3 A', '4 D']);
  });

  test.each([
    ['t-test', ['1 A', '2 B']],
    ['bolt', ['1 B', '2 A']],
  ])('for %s, 10 s against 12 s gives %j', (protocol, expected) => {
    expect(
      listRanks(buildTeamResult(protocol, { A: { value: '10' }, B: { value: '12' } })),
    ).toEqual(expected);
  });

  test('equal sprint times in another order tie', () => {
    const times = ['7.1', '7.2', '7.3', '7.45', '7.67', '7.9'];
    const result = buildTeamResult('repeated-sprints', {
      A: createSprintTexts(times),
      B: createSprintTexts(times.toReversed()),
    });
    expect(listRanks(result)).toEqual(['1 A', '1 B']);
  });

  test('follows a correction', () => {
    const corrected = correctEntry(legerResult, 3, {
      level: 11,
      shuttles: 1,
      rawValue: 1820,
      status: 'recorded',
    });
    expect(listRanks(corrected)).toEqual(['1 D', '2 B', '2 C', '4 A']);
  });

  test('closes up when an athlete is marked absent', () => {
    expect(listRanks(correctEntry(legerResult, 0, { status: 'absent' }))).toEqual([
      '1 C',
      '2 A',
      '3 D',
      'absent B',
    ]);
  });

  test('removing a name keeps the score and the rank', () => {
    expect(removeAthleteName(legerResult, 'A').entries[2]).toMatchObject({
      name: undefined,
      athleteId: undefined,
      level: 9,
      rank: 3,
    });
  });
});

describe('details added to the roster later', () => {
  const athlete = { id: 'A', name: 'A', sex: 'm', birthYear: 1997 };

  test('rate an entry that had none', () => {
    const result = buildTeamResult('leger', { A: { level: '10' } }, [{ id: 'A', name: 'A' }]);
    expect(fillMissingDetails([result], [athlete])[0].entries[0]).toMatchObject({
      age: 30,
      vo2max: 53.6,
      band: 'excellent',
    });
  });

  test('do not overwrite what was known on the day', () => {
    expect(
      fillMissingDetails([buildTeamResult('leger', { A: { level: '10' } })], [athlete]),
    ).toEqual([]);
  });
});
