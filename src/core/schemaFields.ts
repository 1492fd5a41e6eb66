import { z } from 'zod/v3';

export const idSchema = z.string().min(1);

/** An ISO 8601 instant in UTC, so that string order is chronological order. */
export const timestampSchema = z.string().datetime();

export const countSchema = z.number().int().nonnegative();

export const measureSchema = z.number().finite().nonnegative();
