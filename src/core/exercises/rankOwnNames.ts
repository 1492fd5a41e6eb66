import { foldText } from '../text/foldText';
import { listExerciseNames, type WorkoutPlan } from '../workouts/workout';

const HALF_LIFE_MS = 30 * 24 * 3600 * 1000;

export interface PlanUsage {
  plan: Pick<WorkoutPlan, 'rounds'>;
  usedAt: string;
}

/**
 * Lists the user's exercise names, recent and frequent first: each use scores 1, halved for
 * every 30 days of age. Spellings of one name merge into the highest-scoring spelling.
 */
export const rankOwnNames = (usages: readonly PlanUsage[], nowMs: number): string[] => {
  const spellingScores = new Map<string, number>();
  for (const { plan, usedAt } of usages) {
    const weight = 0.5 ** ((nowMs - Date.parse(usedAt)) / HALF_LIFE_MS);
    for (const name of listExerciseNames(plan)) {
      spellingScores.set(name, (spellingScores.get(name) ?? 0) + weight);
    }
  }

  const namesByKey = new Map<string, { name: string; score: number }>();
  for (const [name, score] of [...spellingScores].sort((left, right) => right[1] - left[1])) {
    const key = foldText(name);
    const known = namesByKey.get(key) ?? { name, score: 0 };
    namesByKey.set(key, { name: known.name, score: known.score + score });
  }
  return [...namesByKey.values()]
    .sort((left, right) => right.score - left.score)
    .map(({ name }) => name);
};
