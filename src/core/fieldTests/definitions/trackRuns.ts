import { roundToDigits } from '../../math';
import { getVo2maxBenchmark } from '../bands';
import { TRACK_COURSE } from '../courses';
import { FIGURE_FORMATS, type FieldTest } from '../fieldTest';
import {
  createValueForm,
  isFieldBlank,
  parseField,
  rejectField,
  type ScoreField,
  type ScoreForm,
} from '../scoreForm';
import { createRawScore } from '../testResult';
import { getDistanceFigure, getMetricsFromMas, listAerobicFigures } from './metrics';

export const cooper: FieldTest = {
  purpose: 'aerobic',
  course: TRACK_COURSE,
  timerRounds: [{ workSec: 12 * 60, restSec: 0 }],
  form: createValueForm('distance', { min: 100, max: 6000, unit: 'm' }),
  computeMetrics: ({ rawValue: distanceM }) => ({
    masKmh: distanceM / 200,
    vo2max: distanceM > 505 ? (distanceM - 504.9) / 44.73 : undefined,
  }),
  getBenchmark: (entry) => ({ tableId: 'cooper-metres', value: entry.rawValue }),
  listFigures: (entry) => [getDistanceFigure(entry), ...listAerobicFigures(entry)],
  progressFigures: ['distance'],
};

export const halfCooper: FieldTest = {
  purpose: 'aerobic',
  course: TRACK_COURSE,
  timerRounds: [{ workSec: 6 * 60, restSec: 0 }],
  form: createValueForm('distance', { min: 100, max: 3200, unit: 'm' }),
  computeMetrics: ({ rawValue: distanceM }) => getMetricsFromMas(distanceM / 100),
  getBenchmark: getVo2maxBenchmark,
  listFigures: (entry) => [...listAerobicFigures(entry), getDistanceFigure(entry)],
  progressFigures: ['mas', 'distance'],
};

const minutesField: ScoreField = {
  id: 'minutes',
  label: 'minutes',
  rule: { min: 4, max: 59, step: 1, unit: 'min' },
};
const secondsField: ScoreField = {
  id: 'seconds',
  label: 'seconds',
  rule: { min: 0, max: 59.99, unit: 's' },
};

const runTimeForm: ScoreForm = {
  fields: [minutesField, secondsField],
  parseScore: (texts) => {
    const minutes = parseField(texts, minutesField);
    const seconds = isFieldBlank(texts, secondsField) ? 0 : parseField(texts, secondsField);
    if (minutes === undefined) return rejectField(minutesField);
    if (seconds === undefined) return rejectField(secondsField);
    return {
      score: createRawScore(roundToDigits(minutes * 60 + seconds, FIGURE_FORMATS.runTime.digits)),
    };
  },
  getFieldValues: ({ rawValue }) => ({
    minutes: Math.floor(rawValue / 60),
    seconds: roundToDigits(rawValue % 60, 2),
  }),
};

export const run2km: FieldTest = {
  purpose: 'aerobic',
  course: TRACK_COURSE,
  form: runTimeForm,
  isLowerBetter: true,
  computeMetrics: ({ rawValue: timeSec }) => getMetricsFromMas(7200 / timeSec),
  getBenchmark: getVo2maxBenchmark,
  listFigures: (entry) => [{ id: 'runTime', value: entry.rawValue }, ...listAerobicFigures(entry)],
  progressFigures: ['runTime'],
};
