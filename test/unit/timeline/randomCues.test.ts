import * as fc from 'fast-check';
import { mersenne } from 'pure-rand/generator/mersenne';

import { drawCueOffsets } from '@/core/timeline/randomCues';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';

import { buildWorkout, createRounds } from '../../support/builders';

const COUNTS_PER_30_SEC = { low: [1, 2], medium: [3, 4], high: [5, 6, 7] };

const assertForAnyPhase = (check) =>
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: 5, max: 95 }), fc.integer({ min: 5, max: 3599 })),
      fc.constantFrom('low', 'medium', 'high'),
      fc.nat(),
      (workSec, intensity, seed) =>
        check(drawCueOffsets(workSec, intensity, mersenne(seed)), workSec, intensity),
    ),
    { numRuns: 600 },
  );

const drawPhases = (phaseCount, workSec, intensity) => {
  const random = mersenne(7);
  return Array.from({ length: phaseCount }, () => drawCueOffsets(workSec, intensity, random));
};

test('every work phase has at least one cue', () => {
  assertForAnyPhase((offsets) => expect(offsets.length).toBeGreaterThan(0));
});

test('no cue lands in the first or the final second', () => {
  assertForAnyPhase((offsets, workSec) =>
    expect(offsets.filter((atSec) => atSec < 1 || atSec >= workSec - 1)).toEqual([]),
  );
});

test('cues are at least 1 s apart, also across windows', () => {
  assertForAnyPhase((offsets) =>
    expect(offsets.filter((atSec, index) => atSec - offsets[index - 1] < 1 - 1e-9)).toEqual([]),
  );
});

test('each full 30 s window has the count of its intensity', () => {
  assertForAnyPhase((offsets, workSec, intensity) => {
    for (let startSec = 0; startSec + 30 <= workSec; startSec += 30) {
      expect(COUNTS_PER_30_SEC[intensity]).toContain(
        offsets.filter((atSec) => atSec >= startSec && atSec < startSec + 30).length,
      );
    }
  });
});

test('20 s of work scales the high count of 5–7 by its 18 usable seconds, to 3 or 4', () => {
  expect(new Set(drawPhases(200, 20, 'high').map((offsets) => offsets.length))).toEqual(
    new Set([3, 4]),
  );
});

test('a single cue is uniform over the usable 28 s', () => {
  const offsets = drawPhases(20_000, 30, 'low')
    .filter((phase) => phase.length === 1)
    .flat();
  const expectedCount = offsets.length / 28;
  const counts = Array.from(
    { length: 28 },
    (_, bin) => offsets.filter((atSec) => Math.floor(atSec) === bin + 1).length,
  );
  const chiSquare = counts.reduce(
    (total, count) => total + (count - expectedCount) ** 2 / expectedCount,
    0,
  );
  // The 99.9th percentile for 27 degrees of freedom.
  expect(chiSquare).toBeLessThan(55.5);
});

test('six cues are uniform over all valid placements', () => {
  const phases = drawPhases(20_000, 30, 'high').filter((phase) => phase.length === 6);
  // With five 1 s gaps removed, 23 s remain, and the k-th of 6 uniform points has mean 23k/7.
  for (const index of [0, 1, 2, 3, 4, 5]) {
    const meanSec = phases.reduce((total, phase) => total + phase[index], 0) / phases.length;
    expect(Math.abs(meanSec - (1 + index + (23 * (index + 1)) / 7))).toBeLessThan(0.2);
  }
});

test('exactly the ticks within 250 ms of a cue are dropped', () => {
  const workout = buildWorkout({
    rounds: createRounds(100, { workSec: 5, restSec: 0 }),
    randomCues: true,
  });
  const { signals } = buildWorkoutTimeline(workout, 3);
  const listSecs = (name) =>
    signals.filter(({ sound }) => sound === name).map(({ atSec }) => atSec);
  const plannedTickSecs = Array.from({ length: 101 }, (_, index) =>
    [2, 3, 4].map((atSec) => atSec + 5 * index),
  ).flat();
  expect(listSecs('tick')).toEqual(
    plannedTickSecs.filter((tickSec) =>
      listSecs('cue').every((cueSec) => Math.abs(cueSec - tickSec) > 0.25),
    ),
  );
});
