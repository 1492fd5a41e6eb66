import levels from '@assets/protocols/leger.json';

import { getTravelSec } from '../../paces';
import { getVo2maxBenchmark } from '../bands';
import { expandLevel, getCompletedSpeedKmh, type BeepProtocol } from '../beeps/beepProtocol';
import { createLevelForm } from '../beeps/levelForm';
import { SHUTTLE_COURSE } from '../courses';
import type { FieldTest } from '../fieldTest';
import { getDistanceFigure, listAerobicFigures } from './metrics';

const SHUTTLE_M = 20;

const beeps: BeepProtocol = {
  levelName: 'stage',
  repetitionName: 'shuttles',
  recoverySec: 0,
  repetitions: levels.flatMap(({ level, speedKmh, shuttles }) =>
    expandLevel({
      level,
      speedKmh,
      countInLevel: shuttles,
      distanceM: SHUTTLE_M,
      runSec: getTravelSec(SHUTTLE_M, speedKmh),
      lineBeepSecs: [],
    }),
  ),
};

const estimateVo2max = (speedKmh: number | undefined, age: number | undefined) => {
  if (speedKmh === undefined || age === undefined || age < 8) return undefined;
  if (age >= 20) return -24.4 + 6 * speedKmh;
  return 31.025 + 3.238 * speedKmh - 3.248 * age + 0.1536 * age * speedKmh;
};

export const leger: FieldTest = {
  purpose: 'aerobic',
  course: SHUTTLE_COURSE,
  beeps,
  form: createLevelForm(beeps),
  computeMetrics: (score, { age }) => {
    const masKmh = getCompletedSpeedKmh(beeps, score);
    return { masKmh, vo2max: estimateVo2max(masKmh, age) };
  },
  getBenchmark: (entry) =>
    entry.age !== undefined && entry.age <= 17
      ? { tableId: 'leger-youth-shuttles', value: entry.rawValue / SHUTTLE_M }
      : getVo2maxBenchmark(entry),
  listFigures: (entry) => [...listAerobicFigures(entry), getDistanceFigure(entry)],
  progressFigures: ['mas', 'distance'],
};
