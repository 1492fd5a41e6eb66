import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { createResult } from '@/core/fieldTests/scoring';

export const createRounds = (count, round = {}) =>
  Array.from({ length: count }, (_, index) => ({
    id: `round-${index}`,
    exercise: '',
    workSec: 20,
    restSec: 10,
    ...round,
  }));

export const createNamedRounds = (names, round = {}) =>
  createRounds(names.length, round).map((unnamed, index) => ({
    ...unnamed,
    exercise: names[index],
  }));

/** A Tabata, unless `changes` says otherwise. */
export const buildWorkout = (changes = {}) => ({
  id: 'workout',
  name: 'Tabata',
  format: 'tabata',
  warmupSec: 0,
  cooldownSec: 0,
  rounds: createRounds(8),
  sets: 1,
  randomCues: false,
  cueIntensity: 'medium',
  source: 'user',
  createdAt: '2027-01-01T10:00:00.000Z',
  updatedAt: '2027-01-01T10:00:00.000Z',
  ...changes,
});

/** 10 s + 480 × 30 s − the final 10 s rest. */
export const FOUR_HOUR_WORKOUT = buildWorkout({
  name: 'Four hours',
  warmupSec: 10,
  rounds: createRounds(60),
  sets: 8,
});

const parseOutcome = (protocol, texts) => ({
  score: FIELD_TESTS[protocol].form.parseScore(texts).score,
  status: 'recorded',
});

/** A typed solo result. The person is a man of 30, unless `details` says otherwise. */
export const buildSoloResult = (
  protocol,
  texts,
  { id = 'result', date = '2027-01-08T12:00', age = 30, ...person } = {},
) =>
  createResult({
    id,
    date: new Date(date),
    setup: {
      protocol,
      mode: 'solo',
      group: '',
      people: [{ sex: 'm', birthYear: new Date(date).getFullYear() - age, ...person }],
    },
    outcomes: [parseOutcome(protocol, texts)],
  });

export const buildAthletes = (names) =>
  names.map((name) => ({ id: name, name, group: '7b', sex: 'f', birthYear: 2014 }));

export const buildTeamResult = (
  protocol,
  textsByName,
  people = buildAthletes(Object.keys(textsByName)),
) =>
  createResult({
    id: 'team-result',
    date: new Date('2027-01-08T12:00'),
    setup: { protocol, mode: 'team', group: '7b', people },
    outcomes: Object.values(textsByName).map((texts) => parseOutcome(protocol, texts)),
  });
