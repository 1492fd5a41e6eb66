import { z } from 'zod/v3';

import { getItemAt, groupItems } from '../arrays';
import { roundToDigits, sumValues } from '../math';
import { countSchema, idSchema, measureSchema, timestampSchema } from '../schemaFields';
import { foldText } from '../text/foldText';
import { getPlayedSec, type PlayedRange } from '../timeline/playedRanges';
import { GET_READY_SEC, hasReached, type Phase, type Timeline } from '../timeline/timeline';
import { isWithinTotalLimit, workoutPlanSchema, type WorkoutPlan } from '../workouts/workout';
import { feelSchema } from './feel';

const loggedRoundSchema = z.object({
  exercise: z.string(),
  plannedSec: countSchema,
  actualSec: measureSchema,
  /** Absent for a round that was completed. */
  endedBy: z.enum(['skip', 'stop']).optional(),
  /** The time taken for a distance round that was ended with Done. */
  splitSec: measureSchema.optional(),
});

export const sessionLogSchema = feelSchema.extend({
  id: idSchema,
  workoutId: idSchema,
  workoutName: z.string(),
  startedAt: timestampSchema,
  durationSec: countSchema,
  completed: z.boolean(),
  /** The workout as it was on the day, so that it can be run again. */
  plan: workoutPlanSchema.refine(isWithinTotalLimit),
  /** The rounds reached, in running order across all sets. */
  rounds: z.array(loggedRoundSchema),
});

export type LoggedRound = z.infer<typeof loggedRoundSchema>;
export type SessionLog = z.infer<typeof sessionLogSchema>;

export interface WorkoutRun {
  id: string;
  workoutId: string;
  startedAt: string;
  plan: WorkoutPlan;
  timeline: Timeline;
  playedRanges: PlayedRange[];
}

const buildLoggedRound = ({ plan, playedRanges }: WorkoutRun, phase: Phase): LoggedRound => {
  const { exercise, workSec, distanceM } = getItemAt(plan.rounds, phase.roundIndex);
  const actualSec = roundToDigits(getPlayedSec(playedRanges, phase.startSec, phase.endSec), 2);
  const round = { exercise, plannedSec: workSec, actualSec };

  // The last time that playback left the phase forwards, by playing or seeking, is what counts.
  const lastExit = playedRanges
    .filter((range, index) => {
      const isOverlapping =
        !hasReached(range.startSec, phase.endSec) && hasReached(range.endSec, phase.startSec);
      const nextStartSec = playedRanges[index + 1]?.startSec ?? 0;
      return isOverlapping && hasReached(Math.max(range.endSec, nextStartSec), phase.endSec);
    })
    .at(-1);

  if (!lastExit) return { ...round, endedBy: 'stop' };
  if (hasReached(lastExit.endSec, phase.endSec)) return round;
  if (distanceM === undefined) return { ...round, endedBy: 'skip' };
  return { ...round, splitSec: roundToDigits(Math.max(0, lastExit.endSec - phase.startSec), 2) };
};

/** Derives the log from the ranges played. Returns undefined while only the get-ready has played. */
export const buildSessionLog = (run: WorkoutRun): SessionLog | undefined => {
  const { id, workoutId, startedAt, plan, timeline, playedRanges } = run;
  const furthestSec = Math.max(...playedRanges.map((range) => range.endSec));
  if (furthestSec <= GET_READY_SEC) return undefined;
  return {
    id,
    workoutId,
    workoutName: plan.name,
    startedAt,
    durationSec: Math.round(getPlayedSec(playedRanges, GET_READY_SEC, timeline.endSec)),
    completed: hasReached(furthestSec, timeline.endSec),
    note: '',
    plan,
    rounds: timeline.phases
      .filter((phase) => phase.kind === 'work' && phase.startSec < furthestSec)
      .map((phase) => buildLoggedRound(run, phase)),
  };
};

/** Sums the work time of each named exercise, longest first. */
export const sumWorkByExercise = (rounds: readonly LoggedRound[]) => {
  const namedRounds = rounds.filter((round) => round.exercise !== '');
  return [...groupItems(namedRounds, (round) => foldText(round.exercise)).values()]
    .map((group) => ({
      exercise: group[0].exercise,
      workSec: sumValues(group.map((round) => round.actualSec)),
    }))
    .sort((left, right) => right.workSec - left.workSec);
};
