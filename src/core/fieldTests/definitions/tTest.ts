import type { FieldTest } from '../fieldTest';
import { createValueForm } from '../scoreForm';

export const tTest: FieldTest = {
  purpose: 'speed',
  course: { shape: 'tee', stemM: 9.14, armM: 4.57 },
  form: createValueForm('time', { min: 5, max: 60, unit: 's' }),
  isLowerBetter: true,
  getBenchmark: (entry) => ({ tableId: 't-test-seconds', value: entry.rawValue }),
  listFigures: (entry) => [{ id: 'time', value: entry.rawValue }],
  progressFigures: ['time'],
};
