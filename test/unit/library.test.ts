import catalogue from '@assets/exercises.json';
import english from '@assets/locales/en.json';

import { createSessionPlan, LIBRARY_SESSIONS } from '@/core/library/librarySessions';
import { validateWorkout } from '@/core/workouts/validateWorkout';
import { workoutPlanSchema } from '@/core/workouts/workout';

const SPORTS = [
  'running',
  'cycling',
  'rowing',
  'swimming',
  'combat',
  'football',
  'court',
  'racket',
  'strength',
  'pe',
];
const ENERGY_SYSTEMS = ['vo2max', 'threshold', 'anaerobic', 'recovery'];
const exerciseKeys = Object.values(catalogue.categories).flat();
const plans = LIBRARY_SESSIONS.map((session) =>
  createSessionPlan(
    session,
    english.sessions[session.titleKey].title,
    (key) => english.exercises[key],
  ),
);
const countDistinct = (getValue) => new Set(LIBRARY_SESSIONS.map(getValue)).size;

test('there are exactly 90 sessions, each with its own id', () => {
  expect([LIBRARY_SESSIONS.length, countDistinct(({ id }) => id)]).toEqual([90, 90]);
});

test("every session passes the editor's validation", () => {
  expect(plans.flatMap(validateWorkout)).toEqual([]);
});

test('every session can be stored as a workout, with catalogue names', () => {
  expect(plans.filter((plan) => !workoutPlanSchema.safeParse(plan).success)).toEqual([]);
});

test('every session has a warm-up and a cooldown', () => {
  expect(plans.filter((plan) => plan.warmupSec === 0 || plan.cooldownSec === 0)).toEqual([]);
});

test('no two sessions share their timing and names', () => {
  expect(countDistinct(({ rounds, sets }) => JSON.stringify([rounds, sets]))).toBe(90);
});

test('sessions are sorted by sport, and each sport has all four energy systems in order', () => {
  const groups = LIBRARY_SESSIONS.map(({ sport, energySystem }) => `${sport} ${energySystem}`);
  const expected = SPORTS.flatMap((sport) =>
    ENERGY_SYSTEMS.map((energySystem) => `${sport} ${energySystem}`),
  );
  expect(groups.filter((group, index) => group !== groups[index - 1])).toEqual(expected);
});

test('all seven formats and three levels are covered', () => {
  expect([countDistinct(({ format }) => format), countDistinct(({ level }) => level)]).toEqual([
    7, 3,
  ]);
});

test('the catalogue has at least 200 exercises', () => {
  expect(new Set(exerciseKeys).size).toBeGreaterThanOrEqual(200);
});

test('the English exercise names are exactly those of the catalogue', () => {
  expect(Object.keys(english.exercises).sort()).toEqual(exerciseKeys.toSorted());
});

test('the English session texts are exactly those of the library', () => {
  expect(Object.keys(english.sessions).sort()).toEqual(
    LIBRARY_SESSIONS.map(({ titleKey }) => titleKey).sort(),
  );
});

test("each format's suggestions are in the catalogue", () => {
  expect(exerciseKeys).toEqual(expect.arrayContaining(Object.values(catalogue.byFormat).flat()));
});
