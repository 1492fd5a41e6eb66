const UNIT_SUFFIXES = {
  m: /(?:m|met(?:er|re|ro)s?|mètres?|metri)\.?$/i,
  s: /(?:s|se[ckg]s?|sn|seconds?|秒|")\.?$/i,
  min: /(?:m|mins?|minutes?|dk|分|')\.?$/i,
  w: /(?:w|watts?)$/i,
  kg: /(?:kgs?|kilos?)$/i,
  kmh: /(?:km\/?[hu]|kph)$/i,
};

export type InputUnit = keyof typeof UNIT_SUFFIXES;

/** Units measured in whole numbers, where "2,800" and "2.800" can only be grouped thousands. */
const GROUPED_UNITS: readonly (InputUnit | undefined)[] = ['m', 'w'];
const GROUPED_NUMBER = /^([1-9]\d?)[\s.,'’](\d{3}(?:[.,]\d{1,2})?)$/;
const DECIMAL_NUMBER = /^(?:\d+[.,]?\d*|[.,]\d+)$/;
const MAX_INPUT_LENGTH = 32;

/** Parses a non-negative typed number with either decimal mark and an optional `unit` suffix. */
export const parseNumber = (text: string, unit?: InputUnit): number | undefined => {
  let digits = text.normalize('NFKC').trim();
  if (digits.length > MAX_INPUT_LENGTH) return undefined;
  if (unit) digits = digits.replace(UNIT_SUFFIXES[unit], '').trim();
  if (GROUPED_UNITS.includes(unit)) digits = digits.replace(GROUPED_NUMBER, '$1$2');
  return DECIMAL_NUMBER.test(digits) ? Number(digits.replace(',', '.')) : undefined;
};

export interface NumberRule {
  min: number;
  max: number;
  /** The value must be a multiple of this. Absent for a continuous value. */
  step?: number;
  /** The permitted values, if the range has gaps. */
  values?: number[];
  unit?: InputUnit;
}

/** Returns undefined unless `text` is a number that satisfies `rule`. */
export const parseNumberByRule = (text: string, rule: NumberRule): number | undefined => {
  const value = parseNumber(text, rule.unit);
  if (value === undefined || value < rule.min || value > rule.max) return undefined;
  if (rule.values && !rule.values.includes(value)) return undefined;
  return rule.step === undefined || value % rule.step === 0 ? value : undefined;
};
