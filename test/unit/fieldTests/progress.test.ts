import { getChangeSinceLast, listSpeedPoints } from '@/core/fieldTests/progress';
import { layOutSpeedChart } from '@/core/history/speedChart';

import { buildSoloResult, buildTeamResult } from '../../support/builders';

const buildDated = (protocol, texts, date) => buildSoloResult(protocol, texts, { id: date, date });
const november = buildDated('leger', { level: '10' }, '2026-11-01');
const december = buildDated('half-cooper', { value: '1500' }, '2026-12-01');

test.each([
  ['a newer solo result replaces it', [november, december], 15],
  ['a back-dated result does not', [december, november], 15],
  ['an interrupted result does not', [november, { ...december, isInterrupted: true }], 13],
  ['a team result does not', [november, buildTeamResult('leger', { A: { level: '3' } })], 13],
  [
    'a test without a speed does not',
    [november, buildDated('bolt', { value: '20' }, '2027-01-01')],
    13,
  ],
])('aerobic speed: %s', (_, results, expectedKmh) => {
  expect(listSpeedPoints(results).at(-1).masKmh).toBe(expectedKmh);
});

describe('change since the last result', () => {
  test('compares with the same test only', () => {
    const result = buildDated('leger', { level: '11' }, '2027-01-01');
    expect(getChangeSinceLast(result, [november, december, result])).toEqual({
      figureId: 'mas',
      difference: 0.5,
      isImprovement: true,
    });
  });

  test('falls back to metres within the same stage', () => {
    expect(
      getChangeSinceLast(buildDated('leger', { level: '11', shuttles: '3' }, '2027-01-01'), [
        november,
      ]),
    ).toMatchObject({ figureId: 'distance', difference: 60 });
  });

  test('counts a lower time as an improvement', () => {
    const previous = buildDated('t-test', { value: '11' }, '2026-01-01');
    expect(
      getChangeSinceLast(buildDated('t-test', { value: '10.5' }, '2027-01-01'), [previous]),
    ).toMatchObject({ difference: -0.5, isImprovement: true });
  });

  test('ignores later results', () => {
    expect(
      getChangeSinceLast(buildDated('leger', { level: '8' }, '2026-01-01'), [november]),
    ).toBeUndefined();
  });
});

describe('chart', () => {
  const layOut = (results) =>
    layOutSpeedChart(listSpeedPoints(results), { left: 0, right: 300, top: 0, bottom: 100 }, 44);

  test('places points by time, and joins only those of one test', () => {
    const { series } = layOut([
      november,
      buildDated('leger', { level: '9' }, '2026-11-04'),
      december,
    ]);
    expect(series).toMatchObject([
      ['leger', [{ x: 0 }, { x: 30 }]],
      ['half-cooper', [{ x: 300 }]],
    ]);
  });

  test('centres a single point', () => {
    expect(layOut([november]).clusters).toMatchObject([[{ x: 150, y: 50 }]]);
  });

  test('leaves each of 200 points reachable from exactly one touch target', () => {
    const results = Array.from({ length: 200 }, (_, day) =>
      buildDated(
        'leger',
        { level: String(5 + (day % 6)) },
        new Date(2026, 0, day + 1).toISOString(),
      ),
    );
    expect(
      layOut(results)
        .clusters.flat()
        .map(({ resultId }) => resultId)
        .sort(),
    ).toEqual(results.map(({ id }) => id));
  });
});
