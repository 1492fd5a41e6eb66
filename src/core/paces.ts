const PACE_PERCENTS = [70, 80, 90, 100, 110, 120];
const KMH_PER_METRE_PER_SEC = 3.6;

export const getSpeedKmh = (distanceM: number, durationSec: number): number =>
  (distanceM * KMH_PER_METRE_PER_SEC) / durationSec;

export const getTravelSec = (distanceM: number, speedKmh: number): number =>
  (distanceM * KMH_PER_METRE_PER_SEC) / speedKmh;

export const getPace = (masKmh: number, percent: number) => {
  const speedKmh = (masKmh * percent) / 100;
  return { percent, speedKmh, secPer100M: getTravelSec(100, speedKmh) };
};

export const getTrainingPaces = (masKmh: number) =>
  PACE_PERCENTS.map((percent) => getPace(masKmh, percent));
