import { z } from 'zod/v3';

import { personSchema } from './roster/athlete';

export const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de', 'it', 'pl', 'nl', 'tr', 'ja'] as const;

/** The aerobic speed is not stored here: it is derived from the test results. */
export const profileSchema = personSchema.extend({
  /** Absent while the language follows the device. */
  language: z.enum(LANGUAGES).optional(),
  volume: z.number().min(0).max(1),
  isSpeechEnabled: z.boolean(),
  /** Android only: leaves other audio at full volume, at the cost of not noticing calls. */
  isMusicMixed: z.boolean(),
});

export type Language = (typeof LANGUAGES)[number];
export type Profile = z.infer<typeof profileSchema>;

export const DEFAULT_PROFILE: Profile = { volume: 1, isSpeechEnabled: false, isMusicMixed: false };
