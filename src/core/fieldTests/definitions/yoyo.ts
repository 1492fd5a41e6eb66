import ir1Levels from '@assets/protocols/yoyo-ir1.json';
import ir2Levels from '@assets/protocols/yoyo-ir2.json';

import { getTravelSec } from '../../paces';
import type { Benchmark } from '../bands';
import { expandLevel, type BeepProtocol } from '../beeps/beepProtocol';
import { createLevelForm } from '../beeps/levelForm';
import type { FieldTest } from '../fieldTest';
import { getDistanceFigure, listAerobicFigures, VO2MAX_PER_KMH } from './metrics';

const LEG_M = 20;
const MIN_DISTANCE_FOR_MAS_M = 200;

const createYoYoTest = (
  levels: typeof ir1Levels,
  tableId: Benchmark['tableId'],
  estimateVo2max: (distanceM: number) => number,
): FieldTest => {
  const beeps: BeepProtocol = {
    levelName: 'level',
    repetitionName: 'bouts',
    recoverySec: 10,
    repetitions: levels.flatMap(({ level, speedKmh, bouts }) =>
      expandLevel({
        level,
        speedKmh,
        countInLevel: bouts,
        distanceM: 2 * LEG_M,
        runSec: getTravelSec(2 * LEG_M, speedKmh),
        lineBeepSecs: [getTravelSec(LEG_M, speedKmh)],
      }),
    ),
  };

  return {
    purpose: 'intermittent',
    course: {
      shape: 'lines',
      lines: [{ positionM: 0 }, { positionM: 5 }, { positionM: 25 }],
      zones: [{ fromM: 0, toM: 5 }],
      run: { fromM: 5, toM: 25 },
    },
    beeps,
    form: createLevelForm(beeps),
    isMasEstimated: true,
    computeMetrics: ({ rawValue: distanceM }) => {
      if (distanceM === 0) return {};
      const vo2max = estimateVo2max(distanceM);
      return {
        vo2max,
        masKmh: distanceM < MIN_DISTANCE_FOR_MAS_M ? undefined : vo2max / VO2MAX_PER_KMH,
      };
    },
    getBenchmark: (entry) => ({ tableId, value: entry.rawValue, isAdultTable: true }),
    listFigures: (entry) => [getDistanceFigure(entry), ...listAerobicFigures(entry)],
    progressFigures: ['distance'],
  };
};

export const yoyoIr1 = createYoYoTest(
  ir1Levels,
  'yoyo-ir1-metres',
  (distanceM) => distanceM * 0.0084 + 36.4,
);

export const yoyoIr2 = createYoYoTest(
  ir2Levels,
  'yoyo-ir2-metres',
  (distanceM) => distanceM * 0.0136 + 45.3,
);
