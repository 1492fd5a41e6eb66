import { renderTrack } from '@/core/audio/renderTrack';
import { buildBeepTimeline } from '@/core/fieldTests/beeps/beepTimeline';
import { FIELD_TESTS } from '@/core/fieldTests/definitions';
import { buildWorkoutTimeline } from '@/core/timeline/workoutTimeline';

import { buildWorkout, createRounds, FOUR_HOUR_WORKOUT } from '../../support/builders';
import { EXPECTED_SIGNAL_SECS } from '../../support/expectedSignals';
import { decodeTrack, findOnsetSecs, findSounds, getWorstErrorMs } from '../../support/readTrack';

const SOUNDS = [
  'tick',
  'work',
  'rest',
  'finish',
  'shuttle',
  'stage',
  'cue',
  'bell',
  'endBell',
  'warning',
];
const FULL_SCALE = 32_767;

const renderWorkout = (workout, seed = 1) => renderTrack(buildWorkoutTimeline(workout, seed));
const renderSound = (sound) =>
  decodeTrack(renderTrack({ signals: [{ atSec: 0, sound }], endSec: 0 })).samples;
const getPeak = (samples) => samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

test.each(Object.keys(EXPECTED_SIGNAL_SECS))(
  'every signal of a full %s track is within 1 ms of the protocol',
  (protocol) => {
    const track = renderTrack(buildBeepTimeline(FIELD_TESTS[protocol].beeps));
    expect(getWorstErrorMs(findOnsetSecs(track), EXPECTED_SIGNAL_SECS[protocol])).toBeLessThan(1);
  },
);

test('every signal of a 4 h workout is within 1 ms of plan', () => {
  const roundBoundarySecs = Array.from({ length: 480 }, (_, index) => [
    15 + 30 * index,
    35 + 30 * index,
  ]).flat();
  const expectedSecs = [5, ...roundBoundarySecs].flatMap((atSec) => [
    atSec - 3,
    atSec - 2,
    atSec - 1,
    atSec,
  ]);
  expect(
    getWorstErrorMs(findOnsetSecs(renderWorkout(FOUR_HOUR_WORKOUT)), expectedSecs),
  ).toBeLessThan(1);
});

test.each([1, 2, 3, 4, 5, 6, 7, 8])(
  'acceptance 4: 30 s of work at high intensity has 5–7 spaced cues and rest none (seed %i)',
  (seed) => {
    const workout = buildWorkout({
      rounds: createRounds(2, { workSec: 30, restSec: 30 }),
      randomCues: true,
      cueIntensity: 'high',
    });
    const cueSecs = findSounds(renderWorkout(workout, seed))
      .filter(({ pitchHz, atSec }) => pitchHz > 2200 && atSec < 65)
      .map(({ atSec }) => atSec - 5);

    expect([5, 6, 7]).toContain(cueSecs.length);
    expect(cueSecs[0]).toBeGreaterThanOrEqual(1);
    expect(cueSecs.at(-1)).toBeLessThan(29);
    expect(
      Math.min(...cueSecs.slice(1).map((atSec, index) => atSec - cueSecs[index])),
    ).toBeGreaterThanOrEqual(1);
  },
);

test('a 4 h boxing track with the most cues holds under 20 MB of samples', () => {
  const workout = buildWorkout({
    format: 'boxing',
    rounds: createRounds(100, { workSec: 12, restSec: 0 }),
    sets: 12,
    randomCues: true,
    cueIntensity: 'high',
  });
  const buffers = new Set(renderWorkout(workout).segments.map(({ bytes }) => bytes.buffer));
  expect([...buffers].reduce((total, buffer) => total + buffer.byteLength, 0)).toBeLessThan(20e6);
});

test('the header describes 16-bit mono PCM at 16 kHz', () => {
  const bytes = Buffer.from(decodeTrack(renderWorkout(buildWorkout())).bytes);
  expect(bytes.toString('latin1', 0, 4)).toBe('RIFF');
  expect(bytes.readUInt32LE(4)).toBe(bytes.length - 8);
  expect(bytes.toString('hex', 8, 40)).toBe(
    '57415645666d74201000000001000100803e0000007d00000200100064617461',
  );
});

test.each(SOUNDS)('%s is loud', (sound) => {
  expect(getPeak(renderSound(sound))).toBeGreaterThan(0.85 * FULL_SCALE);
});

test.each(SOUNDS)('%s fades in and out without a click', (sound) => {
  const samples = renderSound(sound).subarray(0, 2 * 16_000);
  const endIndex = samples.findLastIndex((sample) => sample !== 0);
  const edges = [...samples.subarray(0, 4), ...samples.subarray(endIndex - 2, endIndex + 1)];
  expect(getPeak(edges)).toBeLessThan(0.06 * FULL_SCALE);
});

test('overlapping sounds are mixed without clipping', () => {
  const signals = [
    { atSec: 0, sound: 'tick' },
    { atSec: 0, sound: 'tick' },
  ];
  const mix = decodeTrack(renderTrack({ signals, endSec: 0 })).samples.subarray(0, 1600);
  const single = renderSound('tick');
  const gain = getPeak(mix) / getPeak(single);
  expect(getPeak(mix.map((sample, index) => sample - gain * single[index]))).toBeLessThan(3);
});

test('a long phase never has more than 11 s of digital silence', () => {
  const { samples, sampleRate } = decodeTrack(
    renderWorkout(buildWorkout({ rounds: createRounds(1, { workSec: 300 }) })),
  );
  let silentCount = 0;
  let longestCount = 0;
  for (const sample of samples) {
    silentCount = sample === 0 ? silentCount + 1 : 0;
    if (silentCount > longestCount) longestCount = silentCount;
  }
  expect(longestCount / sampleRate).toBeLessThan(11);
});
