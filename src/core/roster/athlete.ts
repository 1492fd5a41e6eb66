import { z } from 'zod/v3';

import { countSchema, idSchema, measureSchema } from '../schemaFields';
import { normalizeSpaces, validateName } from '../text/characters';
import { foldText } from '../text/foldText';
import type { NumberRule } from '../text/parseNumber';

export const SEXES = ['m', 'f'] as const;
export const MAX_ATHLETE_NAME_LENGTH = 30;
export const WEIGHT_RULE: NumberRule = { min: 10, max: 300, unit: 'kg' };

export const getBirthYearRule = (currentYear: number): NumberRule => ({
  min: currentYear - 110,
  max: currentYear - 3,
  step: 1,
});

/** What the formulas and benchmarks need to know about the user or an athlete. */
export const personSchema = z.object({
  sex: z.enum(SEXES).optional(),
  birthYear: countSchema.optional(),
  weightKg: measureSchema.positive().optional(),
});

export const athleteSchema = personSchema.extend({
  id: idSchema,
  name: z.string().min(1),
  /** A class or squad. Empty for none. */
  group: z.string(),
});

export type Sex = (typeof SEXES)[number];
export type Person = z.infer<typeof personSchema>;
export type Athlete = z.infer<typeof athleteSchema>;

export const validateAthleteName = (text: string) => validateName(text, MAX_ATHLETE_NAME_LENGTH);

export const isGroupTooLong = (group: string): boolean =>
  validateAthleteName(group) === 'nameTooLong';

const createCollator = (locale: string) => new Intl.Collator(locale, { numeric: true });

export const sortAthletes = (athletes: readonly Athlete[], locale: string): Athlete[] => {
  const collator = createCollator(locale);
  return [...athletes].sort((left, right) => collator.compare(left.name, right.name));
};

export const listGroups = (athletes: readonly Athlete[], locale: string): string[] => {
  const collator = createCollator(locale);
  return [...new Set(athletes.map((athlete) => athlete.group))].sort((left, right) =>
    collator.compare(left, right),
  );
};

/** Returns the stored spelling of `group`, so that "7B" joins an existing "7b". */
export const resolveGroup = (athletes: readonly Athlete[], group: string): string => {
  const groupKey = foldText(group);
  const storedGroups = [...new Set(athletes.map((athlete) => athlete.group))];
  return storedGroups.find((stored) => foldText(stored) === groupKey) ?? normalizeSpaces(group);
};
