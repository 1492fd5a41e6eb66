import type { Figure, Metrics } from '../fieldTest';
import type { TestEntry } from '../testResult';

/** ml/kg/min of VO₂max per km/h of aerobic speed. */
export const VO2MAX_PER_KMH = 3.5;

export const getMetricsFromMas = (masKmh: number | undefined): Metrics =>
  masKmh === undefined ? {} : { masKmh, vo2max: VO2MAX_PER_KMH * masKmh };

export const listAerobicFigures = ({ masKmh, vo2max }: TestEntry): [Figure, Figure] => [
  { id: 'mas', value: masKmh },
  { id: 'vo2max', value: vo2max },
];

export const getDistanceFigure = ({ rawValue }: TestEntry): Figure => ({
  id: 'distance',
  value: rawValue,
});
