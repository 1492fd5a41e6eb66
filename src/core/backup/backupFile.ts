import { z } from 'zod/v3';

import { testResultSchema } from '../fieldTests/testResult';
import { FORMAT_VERSION } from '../formatVersion';
import { sessionLogSchema } from '../history/sessionLog';
import { profileSchema } from '../profile';
import { athleteSchema } from '../roster/athlete';
import { timestampSchema } from '../schemaFields';
import { parseJson } from '../text/parseJson';
import { favoriteSchema, workoutSchema } from '../workouts/workout';

export const MAX_BACKUP_MEGABYTES = 50;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * 1024 * 1024;
const APP_ID = 'chalklap';

const userDataSchema = z.object({
  profile: profileSchema,
  workouts: z.array(workoutSchema),
  favorites: z.array(favoriteSchema),
  sessions: z.array(sessionLogSchema),
  athletes: z.array(athleteSchema),
  results: z.array(testResultSchema),
});
const headerSchema = z.object({ app: z.literal(APP_ID), version: z.number() });
const backupSchema = userDataSchema.extend({
  version: z.literal(FORMAT_VERSION),
  exportedAt: timestampSchema,
});

export type UserData = z.infer<typeof userDataSchema>;
export type Backup = z.infer<typeof backupSchema>;
export type BackupError = 'foreign' | 'damaged' | 'newer';

export const serializeBackup = (userData: UserData, exportedAt: Date): string =>
  JSON.stringify({ app: APP_ID, version: FORMAT_VERSION, exportedAt, ...userData });

/** Validates a whole backup file. One invalid record rejects it, so a restore is never partial. */
export const parseBackup = (text: string): Backup | BackupError => {
  const json = parseJson(text.trim());
  if (json === undefined) return text.includes(`"${APP_ID}"`) ? 'damaged' : 'foreign';
  const header = headerSchema.safeParse(json);
  if (!header.success) return 'foreign';
  if (header.data.version > FORMAT_VERSION) return 'newer';
  return backupSchema.safeParse(json).data ?? 'damaged';
};
