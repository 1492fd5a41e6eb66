import * as fc from 'fast-check';
import { readFileSync } from 'node:fs';

import { parseBackup } from '@/core/backup/backupFile';
import { mergeUserData } from '@/core/backup/mergeUserData';

import { buildWorkout } from '../support/builders';

const backupText = readFileSync('test/fixtures/format-1/backup.json', 'utf8');
const { app, version, exportedAt, ...userData } = JSON.parse(backupText);
const EMPTY_DATA = {
  profile: { volume: 1, isSpeechEnabled: false, isMusicMixed: false },
  workouts: [],
  favorites: [],
  sessions: [],
  athletes: [],
  results: [],
};

const editBackup = (changes) =>
  JSON.stringify({ app, version, exportedAt, ...userData, ...changes });

test('a backup written in format 1 restores whole', () => {
  expect(mergeUserData(EMPTY_DATA, parseBackup(backupText))).toEqual(userData);
});

test('restoring twice adds nothing', () => {
  expect(mergeUserData(userData, parseBackup(backupText))).toEqual(userData);
});

test('a backup that an editor saved with a BOM and indentation still opens', () => {
  expect(parseBackup(`\uFEFF${JSON.stringify(JSON.parse(backupText), null, 2)}\r\n`)).toMatchObject(
    userData,
  );
});

test('the more recently edited copy of a workout wins', () => {
  const local = { ...EMPTY_DATA, workouts: [buildWorkout({ name: 'Old' })] };
  const restored = {
    ...EMPTY_DATA,
    workouts: [buildWorkout({ name: 'New', updatedAt: '2027-01-05T10:00:00.000Z' })],
  };
  expect(mergeUserData(local, restored).workouts).toMatchObject([{ name: 'New' }]);
});

test('a restore fills the profile without overwriting it', () => {
  const local = { ...EMPTY_DATA, profile: { ...EMPTY_DATA.profile, weightKg: 80, sex: undefined } };
  const restored = {
    ...EMPTY_DATA,
    profile: { ...EMPTY_DATA.profile, weightKg: 70, sex: 'f', volume: 0.5 },
  };
  expect(mergeUserData(local, restored).profile).toMatchObject({
    weightKg: 80,
    sex: 'f',
    volume: 0.5,
  });
});

test.each([
  ['an empty file', '', 'foreign'],
  ['other JSON', '{"workouts":[]}', 'foreign'],
  ['null', 'null', 'foreign'],
  ['a newer format', editBackup({ version: 2 }), 'newer'],
  ['one invalid record', editBackup({ athletes: [{ id: 'a' }] }), 'damaged'],
  ['an impossible date', editBackup({ exportedAt: '2027-02-31T10:00:00.000Z' }), 'damaged'],
  [
    'a workout over 4 h',
    editBackup({ workouts: [buildWorkout({ sets: 50, warmupSec: 3000 })] }),
    'damaged',
  ],
])('%s is refused', (_, text, expected) => {
  expect(parseBackup(text)).toBe(expected);
});

test('fuzz: a backup cut off anywhere after its marker is reported as damaged', () => {
  fc.assert(
    fc.property(fc.integer({ min: 20, max: backupText.length - 1 }), (length) => {
      expect(parseBackup(backupText.slice(0, length))).toBe('damaged');
    }),
  );
});

test('fuzz: a backup with any number replaced by another type is refused', () => {
  const numbers = [...backupText.matchAll(/(?<=":)\d[\d.]*/g)];
  fc.assert(
    fc.property(
      fc.constantFrom(...numbers),
      fc.constantFrom('null', '"7"', '[]', '{}', 'true', '1e999'),
      (match, replacement) => {
        const text =
          backupText.slice(0, match.index) +
          replacement +
          backupText.slice(match.index + match[0].length);
        expect(['damaged', 'foreign', 'newer']).toContain(parseBackup(text));
      },
    ),
  );
});
