import { getScoreForCount } from '@/core/fieldTests/beeps/beepProtocol';
import {
  buildBeepTimeline,
  countFinishedAt,
  getBeepIntervalAt,
} from '@/core/fieldTests/beeps/beepTimeline';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';

import {
  IFT_BEEP_LINES,
  IFT_LINE_BEEP_SECS,
  LEGER_STAGE_END_SECS,
  YOYO_LEVELS,
} from '../../support/protocolTables';
import { getWorstErrorMs } from '../../support/readTrack';

/** Half of the last digit of a table given in hundredths of a second. */
const TABLE_ROUNDING_MS = 5.001;

const listElapsedSecs = (protocol, sounds) =>
  buildBeepTimeline(FIELD_TESTS[protocol].beeps)
    .signals.filter(({ sound }) => sounds.includes(sound))
    .map(({ atSec }) => atSec - 5);

test('Léger changes stage at the tabled times, with a different sound', () => {
  expect(
    getWorstErrorMs(listElapsedSecs('leger', ['stage', 'finish']), LEGER_STAGE_END_SECS),
  ).toBeLessThan(0.501);
});

test.each(['yoyo-ir1', 'yoyo-ir2'])('%s changes level at the tabled times', (protocol) => {
  const levelEndSecs = [
    ...listElapsedSecs(protocol, ['stage']),
    listElapsedSecs(protocol, ['finish'])[0] + 10,
  ];
  expect(
    getWorstErrorMs(
      levelEndSecs,
      YOYO_LEVELS[protocol].map((level) => level[2]),
    ),
  ).toBeLessThan(TABLE_ROUNDING_MS);
});

test('the 30-15 line beeps agree with the table', () => {
  const expectedSecs = IFT_LINE_BEEP_SECS.flatMap((offsets, stageIndex) =>
    offsets.map((offsetSec) => 45 * stageIndex + offsetSec),
  );
  expect(getWorstErrorMs(listElapsedSecs('ift-30-15', ['shuttle']), expectedSecs)).toBeLessThan(
    TABLE_ROUNDING_MS,
  );
});

test('each 30-15 stage heads to the line of its first beep', () => {
  const headings = FIELD_TESTS['ift-30-15'].beeps.repetitions.map(({ start }) => start.headingTo);
  expect(headings).toEqual(IFT_BEEP_LINES.map((lines) => lines[0]));
});

test.each([
  ['leger', 'in the first shuttle', 4, [0, 0, 0]],
  ['leger', 'just before a beep', 72 / 8.5 - 0.01, [0, 0, 0]],
  ['leger', 'exactly on a beep', 72 / 8.5, [1, 1, 20]],
  ['leger', 'in the first shuttle of stage 5', 243, [4, 8, 620]],
  ['leger', 'in the very last shuttle', 1264, [21, 14, 4720]],
  ['leger', 'at the end', 1265.013, [21, 15, 4740]],
  ['yoyo-ir1', 'after the first turn', 10, [0, 0, 0]],
  ['yoyo-ir1', 'in the first recovery', 15, [5, 1, 40]],
  ['yoyo-ir2', 'at the end', 1586, [29, 8, 3640]],
  ['gacon', 'in stage 2', 104, [1, 1, 100]],
  ['gacon', 'exactly on the end signal', 105, [2, 1, 206.25]],
  ['ift-30-15', 'in the first recovery', 31, [1, 1, 65.1]],
])(
  '%s: a stop %s is scored as the last repetition finished',
  (protocol, _, elapsedSec, [level, shuttles, rawValue]) => {
    const { beeps } = FIELD_TESTS[protocol];
    expect(
      getScoreForCount(beeps, countFinishedAt(buildBeepTimeline(beeps), 5 + elapsedSec)),
    ).toEqual({ level, shuttles, rawValue });
  },
);

test('a resumed Léger restarts its shuttle behind a get-ready, and keeps the count', () => {
  const timeline = buildBeepTimeline(FIELD_TESTS.leger.beeps, 9);
  expect([2, 12.9, 13].map((positionSec) => countFinishedAt(timeline, positionSec))).toEqual([
    9, 9, 10,
  ]);
});

test('the Yo-Yo counts down to the turn beep', () => {
  const { beeps } = FIELD_TESTS['yoyo-ir1'];
  expect(getBeepIntervalAt(beeps, buildBeepTimeline(beeps), 6)).toEqual({
    startSec: 5,
    endSec: 12.2,
  });
});
