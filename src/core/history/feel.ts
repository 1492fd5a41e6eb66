import { z } from 'zod/v3';

export const MAX_NOTE_LENGTH = 2000;
export const RPE_VALUES = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] as const;

/** How a session or test felt: a rating of perceived exertion and a note. */
export const feelSchema = z.object({
  rpe: z.number().int().min(1).max(10).optional(),
  note: z.string(),
});

export type Feel = z.infer<typeof feelSchema>;

export const isNoteTooLong = ({ note }: Feel): boolean => note.length > MAX_NOTE_LENGTH;
