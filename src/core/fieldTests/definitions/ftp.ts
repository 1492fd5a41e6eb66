import { roundToDigits } from '../../math';
import { FIGURE_FORMATS, type FieldTest } from '../fieldTest';
import { createValueForm } from '../scoreForm';
import type { TestEntry } from '../testResult';

const getFtpWatts = ({ rawValue: averageWatts }: TestEntry) => 0.95 * averageWatts;

/** Rounded as displayed, so that the band agrees with the figure on screen. */
const getWattsPerKg = (entry: TestEntry) =>
  entry.weightKg &&
  roundToDigits(getFtpWatts(entry) / entry.weightKg, FIGURE_FORMATS.relativeFtp.digits);

export const ftp: FieldTest = {
  purpose: 'other',
  form: createValueForm('power', { min: 20, max: 700, unit: 'w' }),
  weightUse: 'optional',
  getBenchmark: (entry) => ({
    tableId: 'ftp-w-per-kg',
    value: getWattsPerKg(entry),
    isAdultTable: true,
  }),
  listFigures: (entry) => [
    { id: 'ftp', value: getFtpWatts(entry) },
    { id: 'relativeFtp', value: getWattsPerKg(entry) },
    { id: 'averagePower', value: entry.rawValue },
  ],
  progressFigures: ['ftp'],
};
