import { createRange } from '../../arrays';
import { roundToDigits, sumValues } from '../../math';
import { SHUTTLE_COURSE } from '../courses';
import type { FieldTest } from '../fieldTest';
import { parseField, rejectField, type ScoreField, type ScoreForm } from '../scoreForm';
import { createRawScore } from '../testResult';

const SPRINT_COUNT = 6;
const MAX_SPRINT_SEC = 30;

const fields = createRange(SPRINT_COUNT).map((index): ScoreField => ({
  id: `sprint-${index + 1}`,
  label: 'sprint',
  ordinal: index + 1,
  rule: { min: 4, max: MAX_SPRINT_SEC, unit: 's' },
}));

const form: ScoreForm = {
  fields,
  parseScore: (texts) => {
    const invalidField = fields.find((field) => parseField(texts, field) === undefined);
    if (invalidField) return rejectField(invalidField);
    const sprintSecs = fields.flatMap((field) => parseField(texts, field) ?? []);
    // Rounding removes the summation error, so that equal means tie in the ranking.
    const meanSec = roundToDigits(sumValues(sprintSecs) / SPRINT_COUNT, 6);
    return { score: { ...createRawScore(meanSec), sprintSecs } };
  },
  getFieldValues: ({ sprintSecs = [] }) =>
    Object.fromEntries(sprintSecs.map((sprintSec, index) => [`sprint-${index + 1}`, sprintSec])),
};

export const repeatedSprints: FieldTest = {
  purpose: 'speed',
  course: SHUTTLE_COURSE,
  timerRounds: fields.map(() => ({ workSec: MAX_SPRINT_SEC, restSec: 20, distanceM: 40 })),
  form,
  isLowerBetter: true,
  // Male footballers, from Rampinini et al. 2009.
  referenceMeans: [
    { id: 'professional', value: 7.17 },
    { id: 'amateur', value: 7.41 },
  ],
  listFigures: ({ rawValue: meanSec, sprintSecs }) => {
    const bestSec = sprintSecs && Math.min(...sprintSecs);
    return [
      { id: 'meanTime', value: meanSec },
      { id: 'bestTime', value: bestSec },
      { id: 'decrement', value: bestSec && 100 * (meanSec / bestSec - 1) },
    ];
  },
  progressFigures: ['meanTime'],
};
