import { z } from 'zod/v3';

import { testResultSchema } from '@/core/fieldTests/testResult';
import { sessionLogSchema } from '@/core/history/sessionLog';
import { athleteSchema } from '@/core/roster/athlete';
import { favoriteSchema, workoutSchema } from '@/core/workouts/workout';

import { createCollection } from './persistence/createCollection';

const checkpointSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('session'), record: sessionLogSchema }),
  z.object({ kind: z.literal('result'), record: testResultSchema }),
]);

/** A record as it should appear in History if the app were killed now. */
export type Checkpoint = z.infer<typeof checkpointSchema>;

export const workoutStore = createCollection('workouts', workoutSchema, ({ id }) => id);
export const favoriteStore = createCollection(
  'favorites',
  favoriteSchema,
  ({ targetId }) => targetId,
);
export const sessionStore = createCollection('sessions', sessionLogSchema, ({ id }) => id);
export const athleteStore = createCollection('athletes', athleteSchema, ({ id }) => id);
export const resultStore = createCollection('results', testResultSchema, ({ id }) => id);
export const checkpointStore = createCollection(
  'checkpoints',
  checkpointSchema,
  ({ record }) => record.id,
);
