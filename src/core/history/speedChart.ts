import { createRange, getItemAt, groupItems } from '../arrays';
import type { SpeedPoint } from '../fieldTests/progress';

const DAY_MS = 24 * 3600 * 1000;
const MIN_SPAN_MS = 6 * DAY_MS;
const MAX_SPEED_INTERVALS = 3;
const TIME_TICK_COUNT = 3;

export interface PlotArea {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export type PlottedPoint = SpeedPoint & { x: number; y: number };

/** Groups points whose square touch targets would overlap. Each group starts with its newest. */
const clusterPoints = (points: PlottedPoint[], targetSize: number) => {
  const clusters: [PlottedPoint, ...PlottedPoint[]][] = [];
  for (const point of [...points].reverse()) {
    const cluster = clusters.find(
      ([anchor]) =>
        Math.abs(anchor.x - point.x) < targetSize && Math.abs(anchor.y - point.y) < targetSize,
    );
    if (cluster) cluster.push(point);
    else clusters.push([point]);
  }
  return clusters;
};

/**
 * Lays out one or more points, given oldest first, on a linear time axis. Each protocol is its own
 * series, because speeds from different tests are not comparable.
 */
export const layOutSpeedChart = (points: SpeedPoint[], area: PlotArea, targetSize: number) => {
  const speedsKmh = points.map((point) => point.masKmh);
  const minKmh = Math.max(0, Math.floor(Math.min(...speedsKmh) - 0.25));
  const rangeKmh = Math.ceil(Math.max(...speedsKmh) + 0.25) - minKmh;
  const stepKmh = Math.ceil(rangeKmh / MAX_SPEED_INTERVALS);
  const intervalCount = Math.ceil(rangeKmh / stepKmh);
  const getY = (speedKmh: number) =>
    area.bottom - ((speedKmh - minKmh) / (stepKmh * intervalCount)) * (area.bottom - area.top);

  const firstMs = Date.parse(getItemAt(points, 0).date);
  const lastMs = Date.parse(getItemAt(points, points.length - 1).date);
  const spanMs = Math.max(lastMs - firstMs, MIN_SPAN_MS);
  const startMs = (firstMs + lastMs - spanMs) / 2;
  const getX = (timeMs: number) =>
    area.left + ((timeMs - startMs) / spanMs) * (area.right - area.left);

  const plottedPoints = points.map((point) => ({
    ...point,
    x: getX(Date.parse(point.date)),
    y: getY(point.masKmh),
  }));
  return {
    spanDays: spanMs / DAY_MS,
    series: [...groupItems(plottedPoints, (point) => point.protocol)],
    clusters: clusterPoints(plottedPoints, targetSize),
    speedTicks: createRange(intervalCount + 1)
      .map((index) => minKmh + index * stepKmh)
      .map((speedKmh) => ({ speedKmh, y: getY(speedKmh) })),
    timeTicks: createRange(TIME_TICK_COUNT)
      .map((index) => startMs + (spanMs * index) / (TIME_TICK_COUNT - 1))
      .map((timeMs) => ({ timeMs, x: getX(timeMs) })),
  };
};
