import * as fc from 'fast-check';

import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { parseTestDate } from '@/core/fieldTests/parseTestDate';
import { parseNumber } from '@/core/text/parseNumber';

const parseScore = (protocol, texts) => FIELD_TESTS[protocol].form.parseScore(texts);

test.each([
  '2800',
  '2 800',
  '2\u202f800',
  '2,800',
  '2.800',
  "2'800",
  '2800 m',
  '2800M',
  ' 2800 metres ',
  '２８００',
  '2.800,0',
])('%j is 2800 m', (value) => {
  expect(parseScore('cooper', { value }).score.rawValue).toBe(2800);
});

test.each(['10,45', '10.45', '10.45 s', '10,450', '10.45sec'])('%j is 10.45 s', (value) => {
  expect(parseScore('t-test', { value }).score.rawValue).toBe(10.45);
});

test.each(['2.8', '2,8 km', '', 'far', '-2800', '28 00', '2.8e3', '0x960', '28000'])(
  '%j as metres is refused with the range',
  (value) => {
    expect(parseScore('cooper', { value }).error).toMatchObject({
      fieldId: 'value',
      rule: { min: 100, max: 6000 },
    });
  },
);

test.each([
  ['leger', { level: '10' }, [10, 11, 1800]],
  ['leger', { level: '5', shuttles: '0' }, [4, 8, 620]],
  ['yoyo-ir1', { level: '9', shuttles: '0' }, [5, 1, 40]],
  ['yoyo-ir1', { level: '14', shuttles: '3' }, [14, 3, 560]],
  ['run-2km', { minutes: '8', seconds: '' }, [0, 0, 480]],
])('%s %j is the score %j', (protocol, texts, [level, shuttles, rawValue]) => {
  expect(parseScore(protocol, texts).score).toEqual({ level, shuttles, rawValue });
});

test.each([
  ['leger', { level: '22' }, { fieldId: 'level', rule: { min: 1, max: 21 } }],
  ['leger', { level: '9.5' }, { fieldId: 'level' }],
  ['leger', { level: '1', shuttles: '8' }, { fieldId: 'shuttles', rule: { max: 7 } }],
  [
    'yoyo-ir1',
    { level: '10' },
    { fieldId: 'level', rule: { values: expect.arrayContaining([5, 9, 11]) } },
  ],
  ['ift-30-15', { value: '17.3' }, { fieldId: 'value', rule: { step: 0.5 } }],
  ['ift-30-15', { level: '3', value: '17' }, { code: 'stageOrSpeed' }],
  ['run-2km', { minutes: '7', seconds: '60' }, { fieldId: 'seconds' }],
  ['repeated-sprints', { 'sprint-1': '7' }, { fieldId: 'sprint-2' }],
])('%s %j is refused at the right field', (protocol, texts, expected) => {
  expect(parseScore(protocol, texts).error).toMatchObject(expected);
});

test.each([
  [['8', '1', '2027'], new Date(2027, 0, 8, 9, 30)],
  [['05', '03', '26'], new Date(2026, 2, 5, 9, 30)],
  [['9', '1', '2027'], 'futureDate'],
  [['29', '2', '2026'], 'invalidDate'],
  [['1', '13', '2026'], 'invalidDate'],
  [['', '1', '2026'], 'invalidDate'],
  [['1', '1', '202'], 'dateTooEarly'],
])('on 8 January 2027, day, month and year %j give %s', ([day, month, year], expected) => {
  expect(parseTestDate({ day, month, year }, new Date(2027, 0, 8, 9, 30))).toEqual(expected);
});

test('fuzz: a distance survives any grouping mark and unit', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 100, max: 50_000 }),
      fc.constantFrom('en', 'de', 'fr', 'de-CH'),
      fc.constantFrom('', 'm', ' m'),
      (metres, locale, unit) => {
        expect(parseNumber(metres.toLocaleString(locale) + unit, 'm')).toBe(metres);
      },
    ),
  );
});

test('fuzz: whatever is accepted as seconds has exactly the digits typed', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: fc.constantFrom(...'123456789.,: -se'), maxLength: 6 }),
      (text) => {
        const value = parseNumber(text, 's');
        fc.pre(value !== undefined);
        expect(String(value).replace(/^0/, '')).toBe(
          text
            .replace(/(s\.?)?\s*$/, '')
            .trim()
            .replace(',', '.')
            .replace(/\.$/, ''),
        );
      },
    ),
  );
});
