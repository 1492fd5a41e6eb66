import levels from '@assets/protocols/gacon.json';

import { getVo2maxBenchmark } from '../bands';
import { expandLevel, getCompletedSpeedKmh, type BeepProtocol } from '../beeps/beepProtocol';
import { createLevelForm } from '../beeps/levelForm';
import type { FieldTest } from '../fieldTest';
import { getDistanceFigure, getMetricsFromMas, listAerobicFigures } from './metrics';

const beeps: BeepProtocol = {
  levelName: 'stage',
  recoverySec: 15,
  hasTargetDistance: true,
  repetitions: levels.flatMap((level) =>
    expandLevel({ ...level, countInLevel: 1, runSec: 45, lineBeepSecs: [] }),
  ),
};

export const gacon: FieldTest = {
  purpose: 'aerobic',
  course: { shape: 'markers', firstM: 100, stepM: 6.25 },
  beeps,
  form: createLevelForm(beeps),
  computeMetrics: (score) => getMetricsFromMas(getCompletedSpeedKmh(beeps, score)),
  getBenchmark: getVo2maxBenchmark,
  listFigures: (entry) => [...listAerobicFigures(entry), getDistanceFigure(entry)],
  progressFigures: ['mas'],
};
