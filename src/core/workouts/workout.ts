import { z } from 'zod/v3';

import { sumValues } from '../math';
import { countSchema, idSchema, timestampSchema } from '../schemaFields';
import type { NumberRule } from '../text/parseNumber';

export const WORKOUT_FORMATS = [
  'intervals',
  'tabata',
  'circuit',
  'hiit',
  'boxing',
  'pyramid',
  'distance',
] as const;
export const ROUND_PHASES = ['work', 'rest'] as const;
export const CUE_INTENSITIES = ['low', 'medium', 'high'] as const;

export const WORKOUT_LIMITS = {
  maxNameLength: 40,
  maxExerciseLength: 30,
  minWorkSec: 5,
  maxPhaseSec: 59 * 60 + 59,
  maxRounds: 100,
  maxSets: 50,
  maxTotalSec: 4 * 3600,
};

export const ROUND_DISTANCE_RULE: NumberRule = { min: 5, max: 50_000, step: 1, unit: 'm' };

const phaseSecSchema = countSchema.max(WORKOUT_LIMITS.maxPhaseSec);

const planRoundSchema = z.object({
  exercise: z.string(),
  workSec: phaseSecSchema.min(WORKOUT_LIMITS.minWorkSec),
  restSec: phaseSecSchema,
  distanceM: countSchema.positive().optional(),
});

/** Everything needed to run a workout, without the identity of a stored one. */
export const workoutPlanSchema = z.object({
  name: z.string().min(1),
  format: z.enum(WORKOUT_FORMATS),
  warmupSec: phaseSecSchema,
  cooldownSec: phaseSecSchema,
  rounds: z.array(planRoundSchema).min(1).max(WORKOUT_LIMITS.maxRounds),
  sets: countSchema.min(1).max(WORKOUT_LIMITS.maxSets),
  randomCues: z.boolean(),
  cueIntensity: z.enum(CUE_INTENSITIES),
});

const roundSchema = planRoundSchema.extend({ id: idSchema });

export const workoutSchema = workoutPlanSchema
  .extend({
    id: idSchema,
    rounds: z.array(roundSchema).min(1).max(WORKOUT_LIMITS.maxRounds),
    source: z.enum(['user', 'library']),
    libraryId: idSchema.optional(),
    createdAt: timestampSchema,
    updatedAt: timestampSchema,
  })
  .refine((workout): boolean => isWithinTotalLimit(workout));

export const favoriteSchema = z.object({ targetId: idSchema, kind: z.enum(['user', 'library']) });

export type WorkoutFormat = (typeof WORKOUT_FORMATS)[number];
export type CueIntensity = (typeof CUE_INTENSITIES)[number];
export type PlanRound = z.infer<typeof planRoundSchema>;
export type WorkoutPlan = z.infer<typeof workoutPlanSchema>;
export type Round = z.infer<typeof roundSchema>;
export type RoundTiming = Omit<PlanRound, 'exercise'>;
export type Workout = z.infer<typeof workoutSchema>;
export type Favorite = z.infer<typeof favoriteSchema>;

/** Warm-up + sets × Σ(work + rest) − the final rest + cooldown. */
export const getTotalSec = ({ warmupSec, cooldownSec, rounds, sets }: WorkoutPlan): number => {
  const setSec = sumValues(rounds.map((round) => round.workSec + round.restSec));
  return warmupSec + sets * setSec - (rounds.at(-1)?.restSec ?? 0) + cooldownSec;
};

export const isWithinTotalLimit = (plan: WorkoutPlan): boolean =>
  getTotalSec(plan) <= WORKOUT_LIMITS.maxTotalSec;

/** Lists the distinct exercise names in round order. */
export const listExerciseNames = (plan: Pick<WorkoutPlan, 'rounds'>): string[] => [
  ...new Set(plan.rounds.map((round) => round.exercise).filter(Boolean)),
];
