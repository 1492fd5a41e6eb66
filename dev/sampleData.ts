import { createRange, getItemAt } from '@/core/arrays';
import type { UserData } from '@/core/backup/backupFile';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import type { ScoreTexts } from '@/core/fieldTests/scoreForm';
import {
  ABSENT_OUTCOME,
  createResult,
  type Outcome,
  type TestSetup,
} from '@/core/fieldTests/scoring';
import { buildSessionLog } from '@/core/history/sessionLog';
import { DEFAULT_PROFILE } from '@/core/profile';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';
import { workoutPlanSchema, type Workout } from '@/core/workouts/workout';
import { subHours } from 'date-fns/subHours';

import { createSampleAthlete } from './sampleAthletes';
import { createSampleWorkouts } from './sampleWorkouts';

const OWNER = { sex: 'm', birthYear: new Date().getFullYear() - 33, weightKg: 74 } as const;

const createSession = (workout: Workout, index: number) => {
  const timeline = buildWorkoutTimeline(workout, index);
  const log = buildSessionLog({
    id: `session-${index}`,
    workoutId: workout.id,
    startedAt: subHours(new Date(), 20 + index * 41).toISOString(),
    plan: workoutPlanSchema.parse(workout),
    timeline,
    playedRanges: [{ startSec: 0, endSec: timeline.endSec * (index % 7 === 2 ? 0.5 : 1) }],
  });
  return log ? [{ ...log, rpe: 6 + (index % 4) }] : [];
};

const createTypedResult = (
  id: string,
  daysAgo: number,
  setup: TestSetup,
  getTexts: (index: number) => ScoreTexts,
) => {
  const outcomes = setup.people.map((_, index): Outcome => {
    const { score } = FIELD_TESTS[setup.protocol].form.parseScore(getTexts(index));
    return score ? { score, status: 'recorded' } : ABSENT_OUTCOME;
  });
  return createResult({ id, date: subHours(new Date(), 1 + daysAgo * 24), setup, outcomes });
};

const createSoloResult = (index: number, count: number) => {
  const protocol = index % 4 === 2 ? 'half-cooper' : 'leger';
  const level = Math.round(10 - (4 * index) / count - (index % 3 === 1 ? 0.6 : 0));
  const setup: TestSetup = { protocol, mode: 'solo', group: '', people: [OWNER] };
  return createTypedResult(`solo-${index}`, index * Math.max(5, 330 / count), setup, () => ({
    level: String(level),
    value: String(950 + level * 50),
  }));
};

/** Builds sample data through the app's own rules. It is loaded only by restoring it as a backup. */
export const createSampleData = ({
  sessionCount = 14,
  teamResultCount = 1,
  soloResultCount = 7,
} = {}): UserData => {
  const workouts = createSampleWorkouts();
  const pupils = createRange(40).map((index) => createSampleAthlete(index, 'Class 7b'));
  const teamSetup: TestSetup = {
    protocol: 'leger',
    mode: 'team',
    group: 'Class 7b',
    people: pupils,
  };
  return {
    profile: { ...DEFAULT_PROFILE, ...OWNER },
    workouts,
    favorites: [
      { targetId: 'sample-circuit', kind: 'user' },
      { targetId: 'sample-boxing', kind: 'user' },
    ],
    sessions: createRange(sessionCount).flatMap((index) =>
      createSession(getItemAt(workouts, index % workouts.length), index),
    ),
    athletes: [
      ...createRange(12).map((index) => createSampleAthlete(index + 41, 'U15 squad')),
      ...pupils,
    ],
    results: [
      ...createRange(soloResultCount).map((index) => createSoloResult(index, soloResultCount)),
      ...createRange(teamResultCount).map((resultIndex) =>
        createTypedResult(`team-${resultIndex}`, 3 + resultIndex * 7, teamSetup, (index) => ({
          level: String(3 + ((index * 5 + resultIndex) % 7)),
          shuttles: String(1 + ((index * 3) % 8)),
        })),
      ),
    ],
  };
};
