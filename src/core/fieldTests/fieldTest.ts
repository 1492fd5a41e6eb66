import type { RoundTiming } from '../workouts/workout';
import type { Benchmark } from './bands';
import type { BeepProtocol } from './beeps/beepProtocol';
import type { Course } from './courses';
import type { ScoreForm } from './scoreForm';
import type { Participant, Score, TestEntry } from './testResult';

export const TEST_PURPOSES = ['aerobic', 'intermittent', 'speed', 'other'] as const;

/** The unit and precision of every figure that a result can show. */
export const FIGURE_FORMATS = {
  mas: { unit: 'kmh', digits: 1 },
  vo2max: { unit: 'vo2', digits: 1 },
  vift: { unit: 'kmh', digits: 1 },
  distance: { unit: 'm', digits: 0 },
  runTime: { unit: 's', digits: 1 },
  time: { unit: 's', digits: 2 },
  holdTime: { unit: 's', digits: 1 },
  meanTime: { unit: 's', digits: 2 },
  bestTime: { unit: 's', digits: 2 },
  decrement: { unit: 'percent', digits: 1 },
  ftp: { unit: 'w', digits: 0 },
  relativeFtp: { unit: 'wPerKg', digits: 2 },
  averagePower: { unit: 'w', digits: 0 },
} as const;

export type FigureId = keyof typeof FIGURE_FORMATS;

export interface Figure {
  id: FigureId;
  /** Undefined if it cannot be computed for this entry. */
  value: number | undefined;
}

export type Metrics = Pick<TestEntry, 'masKmh' | 'vo2max'>;

/** Everything that the screens need to run, score and show one protocol. */
export interface FieldTest {
  purpose: (typeof TEST_PURPOSES)[number];
  form: ScoreForm;
  course?: Course;
  /** Present if the test is paced by signals. */
  beeps?: BeepProtocol;
  /** Present if the Run screen can time the test. Splits fill the form's fields in order. */
  timerRounds?: RoundTiming[];
  isLowerBetter?: boolean;
  isMasEstimated?: boolean;
  weightUse?: 'required' | 'optional';
  /** Published means of the main figure, for a test without a band table. */
  referenceMeans?: { id: 'professional' | 'amateur'; value: number }[];
  computeMetrics?: (score: Score, participant: Participant) => Metrics;
  getBenchmark?: (entry: TestEntry) => Benchmark;
  /** The figures of a result, main figure first. */
  listFigures: (entry: TestEntry) => [Figure, ...Figure[]];
  /** The figures compared with the previous result. The first that differs is reported. */
  progressFigures: FigureId[];
}
