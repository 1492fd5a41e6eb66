import type { FieldTest } from '../fieldTest';
import { createValueForm } from '../scoreForm';

export const bolt: FieldTest = {
  purpose: 'other',
  form: createValueForm('time', { min: 1, max: 180, unit: 's' }),
  getBenchmark: (entry) => ({ tableId: 'bolt-seconds', value: entry.rawValue }),
  listFigures: (entry) => [{ id: 'holdTime', value: entry.rawValue }],
  progressFigures: ['holdTime'],
};
