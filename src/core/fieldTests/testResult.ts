import { z } from 'zod/v3';

import { feelSchema } from '../history/feel';
import { personSchema } from '../roster/athlete';
import { countSchema, idSchema, measureSchema, timestampSchema } from '../schemaFields';

export const PROTOCOL_IDS = [
  'leger',
  'gacon',
  'cooper',
  'half-cooper',
  'run-2km',
  'ift-30-15',
  'yoyo-ir1',
  'yoyo-ir2',
  't-test',
  'repeated-sprints',
  'ftp',
  'bolt',
] as const;

const BANDS = ['low', 'fair', 'average', 'good', 'excellent', 'superior'] as const;

export const MAX_TEAM_SIZE = 40;

const scoreSchema = z.object({
  /** The level of the last shuttle, bout or stage finished. 0 for none, and for form tests. */
  level: countSchema,
  /** The shuttles or bouts finished within `level`. */
  shuttles: countSchema,
  /** Metres, seconds or watts. Results rank by it. */
  rawValue: measureSchema,
  sprintSecs: z.array(measureSchema.positive()).min(1).optional(),
});

/** A person as they were on the day of the test. */
const participantSchema = personSchema.omit({ birthYear: true }).extend({
  /** Absent for a solo result. */
  athleteId: idSchema.optional(),
  /** Absent for a solo result, and after the name was removed with its athlete. */
  name: z.string().optional(),
  age: z.number().int().optional(),
});

const testEntrySchema = participantSchema.merge(scoreSchema).extend({
  /** `finished` marks an athlete who was still running when the test ended. */
  status: z.enum(['recorded', 'finished', 'absent']),
  masKmh: measureSchema.positive().optional(),
  vo2max: measureSchema.optional(),
  band: z.enum(BANDS).optional(),
  rank: countSchema.optional(),
});

export const testResultSchema = feelSchema.extend({
  id: idSchema,
  protocol: z.enum(PROTOCOL_IDS),
  date: timestampSchema,
  mode: z.enum(['solo', 'team']),
  group: z.string(),
  isInterrupted: z.boolean(),
  entries: z.array(testEntrySchema).min(1).max(MAX_TEAM_SIZE),
});

export type ProtocolId = (typeof PROTOCOL_IDS)[number];
export type Band = (typeof BANDS)[number];
export type Score = z.infer<typeof scoreSchema>;
export type Participant = z.infer<typeof participantSchema>;
export type TestEntry = z.infer<typeof testEntrySchema>;
export type TestResult = z.infer<typeof testResultSchema>;

export const createRawScore = (rawValue: number): Score => ({ level: 0, shuttles: 0, rawValue });
