import { t } from 'i18next';

import { getCommonValue } from '@/core/arrays';
import { formatClock } from '@/core/duration';
import { getSpeedKmh } from '@/core/paces';
import { detectPyramid } from '@/core/workouts/pyramid';
import { listExerciseNames, type WorkoutPlan } from '@/core/workouts/workout';

import { formatNumber, formatPlainNumber, joinParts } from './format';

const SUMMARY_NAME_COUNT = 3;

export const formatMetres = (distanceM: number): string =>
  t('quantity.m', { value: formatNumber(distanceM) });

/** Keeps the decimals of a course measurement: "106.25 m". */
export const formatExactMetres = (distanceM: number): string =>
  t('quantity.m', { value: formatPlainNumber(distanceM) });

export const formatSpeed = (speedKmh: number): string =>
  t('quantity.kmh', { value: formatNumber(speedKmh, 1) });

/** Describes the pace that a distance round implies: "12.0 km/h · 5:00 /km". */
export const describePace = (distanceM: number, durationSec: number): string =>
  joinParts(
    formatSpeed(getSpeedKmh(distanceM, durationSec)),
    t('quantity.perKm', { value: formatClock((durationSec * 1000) / distanceM) }),
  );

export const getRoundName = (exercise: string, roundIndex: number): string =>
  exercise.trim() || t('workout.roundNumber', { number: roundIndex + 1 });

const describeTiming = ({ rounds, format }: WorkoutPlan) => {
  const pyramid = format === 'pyramid' ? detectPyramid(rounds) : undefined;
  if (pyramid) {
    const range = { from: formatClock(pyramid.shortestSec), to: formatClock(pyramid.peakSec) };
    return t(pyramid.isUpAndDown ? 'workout.pyramidUpAndDown' : 'workout.pyramidUp', range);
  }
  const timing = getCommonValue(
    rounds.map(({ workSec, restSec, distanceM }) => {
      const work = distanceM === undefined ? formatClock(workSec) : formatMetres(distanceM);
      return `${work} / ${formatClock(restSec)}`;
    }),
  );
  return timing ? `${rounds.length} × ${timing}` : t('count.rounds', { count: rounds.length });
};

/** Summarises a workout in a line: its first names if it has any, otherwise its timing. */
export const describeWorkout = (plan: WorkoutPlan): string => {
  const names = listExerciseNames(plan);
  const extraCount = names.length - SUMMARY_NAME_COUNT;
  const nameList = names.slice(0, SUMMARY_NAME_COUNT).join(', ');
  return joinParts(
    extraCount > 0 ? `${nameList} +${extraCount}` : nameList,
    names.length <= 1 && describeTiming(plan),
    names.length === 0 && plan.sets > 1 && t('count.sets', { count: plan.sets }),
    plan.randomCues && t('workout.withCues'),
  );
};
