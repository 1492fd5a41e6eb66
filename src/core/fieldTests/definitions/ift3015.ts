import levels from '@assets/protocols/ift-30-15.json';

import { getTravelSec } from '../../paces';
import { getVo2maxBenchmark } from '../bands';
import {
  expandLevel,
  getCompletedSpeedKmh,
  getScoreForCount,
  type BeepProtocol,
} from '../beeps/beepProtocol';
import { createLevelForm } from '../beeps/levelForm';
import type { FieldTest } from '../fieldTest';
import {
  isFieldBlank,
  parseField,
  rejectField,
  type ScoreField,
  type ScoreForm,
} from '../scoreForm';
import type { Participant } from '../testResult';
import { getDistanceFigure, listAerobicFigures } from './metrics';

const LINE_SPACING_M = 20;
const TURN_SEC = 0.7;
/** A later line beep would run into the end signal. */
const LAST_LINE_BEEP_SEC = 29.6;
const MAS_PER_VIFT = 0.8;

/** The runner alternates between the middle line, B, and an end line, where a turn costs time. */
const listLineBeepSecs = (speedKmh: number, startLine: string) => {
  const legSec = getTravelSec(LINE_SPACING_M, speedKmh);
  const beepSecs: number[] = [];
  let isAtEndLine = startLine === 'B';
  let arrivalSec = legSec;
  while (arrivalSec <= LAST_LINE_BEEP_SEC) {
    beepSecs.push(arrivalSec);
    arrivalSec += legSec + (isAtEndLine ? TURN_SEC : 0);
    isAtEndLine = !isAtEndLine;
  }
  return beepSecs;
};

const beeps: BeepProtocol = {
  levelName: 'stage',
  recoverySec: 15,
  repetitions: levels.flatMap(({ startLine, headingTo, ...level }) =>
    expandLevel({
      ...level,
      countInLevel: 1,
      runSec: 30,
      lineBeepSecs: listLineBeepSecs(level.speedKmh, startLine),
      start: { line: startLine, headingTo },
    }),
  ),
};

const speedsKmh = levels.map((level) => level.speedKmh);
const levelForm = createLevelForm(beeps);
const speedField: ScoreField = {
  id: 'value',
  label: 'vift',
  rule: { min: Math.min(...speedsKmh), max: Math.max(...speedsKmh), step: 0.5, unit: 'kmh' },
};

/** Coaches note this test by its final speed as often as by its stage, so the form takes either. */
const form: ScoreForm = {
  fields: [...levelForm.fields, speedField],
  hint: 'stageOrSpeed',
  parseScore: (texts) => {
    if (isFieldBlank(texts, speedField)) return levelForm.parseScore(texts);
    const speedKmh = parseField(texts, speedField);
    if (speedKmh === undefined) return rejectField(speedField);
    const score = getScoreForCount(beeps, speedsKmh.indexOf(speedKmh) + 1);
    const hasStage = !levelForm.fields.every((field) => isFieldBlank(texts, field));
    if (hasStage && levelForm.parseScore(texts).score?.level !== score.level) {
      return { error: { fieldId: speedField.id, code: 'stageOrSpeed' } };
    }
    return { score };
  },
  getFieldValues: (score) => {
    const value = getCompletedSpeedKmh(beeps, score);
    return value === undefined ? levelForm.getFieldValues(score) : { value };
  },
};

const estimateVo2max = (vift: number, { sex, age, weightKg }: Participant) => {
  if (sex === undefined || age === undefined || weightKg === undefined) return undefined;
  const sexFactor = sex === 'm' ? 1 : 2;
  return (
    28.3 - 2.15 * sexFactor - 0.741 * age - 0.0357 * weightKg + 0.0586 * age * vift + 1.03 * vift
  );
};

export const ift3015: FieldTest = {
  purpose: 'intermittent',
  course: {
    shape: 'lines',
    lines: [
      { positionM: 0, name: 'A' },
      { positionM: 20, name: 'B' },
      { positionM: 40, name: 'C' },
    ],
    zones: [
      { fromM: 0, toM: 3 },
      { fromM: 17, toM: 23 },
      { fromM: 37, toM: 40 },
    ],
    run: { fromM: 0, toM: 40 },
  },
  beeps,
  form,
  isMasEstimated: true,
  weightUse: 'required',
  computeMetrics: (score, participant) => {
    const vift = getCompletedSpeedKmh(beeps, score);
    if (vift === undefined) return {};
    return { masKmh: MAS_PER_VIFT * vift, vo2max: estimateVo2max(vift, participant) };
  },
  getBenchmark: getVo2maxBenchmark,
  listFigures: (entry) => [
    { id: 'vift', value: getCompletedSpeedKmh(beeps, entry) },
    ...listAerobicFigures(entry),
    getDistanceFigure(entry),
  ],
  progressFigures: ['vift'],
};
