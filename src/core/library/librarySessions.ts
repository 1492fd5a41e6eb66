import sessions from '@assets/library.json';
import type english from '@assets/locales/en.json';

import { createRange } from '../arrays';
import type { ExerciseKey } from '../exercises/catalogue';
import type { RoundTiming, WorkoutPlan } from '../workouts/workout';

export const SPORTS = [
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
] as const;
export const ENERGY_SYSTEMS = ['vo2max', 'threshold', 'anaerobic', 'recovery'] as const;

export type Sport = (typeof SPORTS)[number];
export type EnergySystem = (typeof ENERGY_SYSTEMS)[number];

export interface LibrarySession extends Omit<WorkoutPlan, 'name' | 'rounds'> {
  id: string;
  titleKey: keyof typeof english.sessions;
  sport: Sport;
  energySystem: EnergySystem;
  level: 'beginner' | 'intermediate' | 'advanced';
  /** The target share of aerobic speed, for a session run at one pace. */
  masPercent?: number;
  rounds: (RoundTiming & { exerciseKey: ExerciseKey; repeat?: number })[];
}

/** Sorted by sport, then by energy system. */
export const LIBRARY_SESSIONS = sessions as LibrarySession[];

export const createSessionPlan = (
  session: LibrarySession,
  name: string,
  translateExercise: (exerciseKey: ExerciseKey) => string,
): WorkoutPlan => {
  const { format, warmupSec, cooldownSec, sets, randomCues, cueIntensity } = session;
  const rounds = session.rounds.flatMap(({ exerciseKey, repeat = 1, ...timing }) => {
    const round = { ...timing, exercise: translateExercise(exerciseKey) };
    return createRange(repeat).map(() => round);
  });
  return { name, format, warmupSec, cooldownSec, rounds, sets, randomCues, cueIntensity };
};
