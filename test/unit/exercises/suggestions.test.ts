import english from '@assets/locales/en.json';

import { createSuggester } from '@/core/exercises/createSuggester';
import { rankOwnNames } from '@/core/exercises/rankOwnNames';

import { createNamedRounds } from '../../support/builders';

const suggestNames = (
  query,
  { ownNames = [], translations = {}, format = 'circuit', usedNames = [] } = {},
) => {
  const translateExercise = (key) => ({
    name: translations[key] ?? english.exercises[key],
    englishName: english.exercises[key],
  });
  return createSuggester({ ownNames, translateExercise })({ query, format, usedNames }).map(
    ({ name }) => name,
  );
};

test.each([
  ['swing', 'Kettlebell swing'],
  ['pushup', 'Push-up'],
  ['push ups', 'Push-up'],
  ['PUSH-UP', 'Push-up'],
  ['burpees', 'Burpee'],
  ['brupee', 'Burpee'],
  ['búrpee', 'Burpee'],
  ['lunges', 'Lunge'],
  ['crunches', 'Crunch'],
  ['squat', 'Squat'],
  ['sqaut', 'Squat'],
  ['palnk', 'Plank'],
  ['gob sq', 'Goblet squat'],
  ['ketlebell swing', 'Kettlebell swing'],
  ['mountian', 'Mountain climber'],
])('"%s" suggests %s first', (query, expected) => {
  expect(suggestNames(query)[0]).toBe(expected);
});

test('nonsense suggests nothing', () => {
  expect(suggestNames('zzqqxx')).toEqual([]);
});

test("the user's own name precedes an equally good catalogue match", () => {
  expect(suggestNames('bur', { ownNames: ['Burpee to box'] }).slice(0, 2)).toEqual([
    'Burpee to box',
    'Burpee',
  ]);
});

test("an exact match precedes the user's longer name", () => {
  expect(suggestNames('plank', { ownNames: ['Plank on rings'] })[0]).toBe('Plank');
});

test("the user's spelling replaces the catalogue's", () => {
  const names = suggestNames('push up', { ownNames: ['push up'] });
  expect(names.filter((name) => /^push.up$/i.test(name))).toEqual(['push up']);
});

test('an English query finds the translated name', () => {
  expect(suggestNames('push-up', { translations: { pushUp: 'Pompes' } })[0]).toBe('Pompes');
});

test.each([
  ['sinav', 'Şınav'],
  ['ŞINAV', 'Şınav'],
  ['ip atlama', 'İp atlama'],
  ['ばーぴー', 'バーピー'],
  ['🔥', '🔥 Finisher'],
])('"%s" finds %s', (query, name) => {
  expect(suggestNames(query, { ownNames: [name] })[0]).toBe(name);
});

test('an empty field offers recents, then names for the format', () => {
  const names = suggestNames('', { ownNames: ['Tyre flip'], format: 'boxing' });
  expect(names[0]).toBe('Tyre flip');
  expect(names.join()).toMatch(/jab/i);
});

test('an empty field leaves out names already in the workout', () => {
  expect(suggestNames('', { ownNames: ['Tyre flip'], usedNames: ['tyre flip'] })).not.toContain(
    'Tyre flip',
  );
});

describe('own names', () => {
  const rankUses = (uses) =>
    rankOwnNames(
      uses.map(([name, usedAt]) => ({ plan: { rounds: createNamedRounds([name]) }, usedAt })),
      Date.parse('2027-01-08'),
    );

  test('a recent name outranks one used twice last year', () => {
    expect(
      rankUses([
        ['Old', '2026-01-01'],
        ['Old', '2026-01-02'],
        ['New', '2027-01-07'],
      ]),
    ).toEqual(['New', 'Old']);
  });

  test('a frequent name outranks a slightly more recent one, counting all its spellings', () => {
    expect(
      rankUses([
        ['sit up', '2027-01-04'],
        ['Sit-up', '2027-01-05'],
        ['Dip', '2027-01-07'],
      ]),
    ).toEqual(['Sit-up', 'Dip']);
  });
});
