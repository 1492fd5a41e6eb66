export const sumValues = (values: readonly number[]): number =>
  values.reduce((total, value) => total + value, 0);

export const clampValue = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Rounds half up. The offset keeps a decimal half such as 1.005 from rounding down in binary. */
export const roundToDigits = (value: number, digits: number): number =>
  Math.round(value * 10 ** digits + 1e-7) / 10 ** digits;
