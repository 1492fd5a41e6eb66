import { createRange } from '../arrays';
import { GET_READY_SEC, type Timeline } from '../timeline/timeline';
import { getPeak, synthesizeKeepAlive, synthesizeSound, type SoundName } from './sounds';
import { encodeSamples, encodeWavHeader, getSampleByteOffset } from './wav';

/** Holds the finish sound, and keeps iOS from suspending the app before the run is stored. */
const TAIL_SEC = 4;
const KEEP_ALIVE_INTERVAL_SEC = 10;
const HIGH_SAMPLE_RATE_LIMIT_SEC = 3600 + GET_READY_SEC;

export type TrackPlan = Pick<Timeline, 'signals' | 'endSec'>;

/** A sparse WAV file: ordered, disjoint segments, with zeros everywhere else. */
export interface Track {
  byteLength: number;
  segments: { byteOffset: number; bytes: Uint8Array<ArrayBuffer> }[];
}

interface Clip {
  samples: Float32Array;
  bytes: Uint8Array<ArrayBuffer>;
}

interface PlacedClip {
  startSample: number;
  clip: Clip;
}

const createClip = (samples: Float32Array): Clip => ({ samples, bytes: encodeSamples(samples) });

const clipCache = new Map<string, Clip>();

const getClip = (sound: SoundName | 'keepAlive', sampleRate: number): Clip => {
  const cacheKey = `${sound}@${sampleRate}`;
  const clip =
    clipCache.get(cacheKey) ??
    createClip(
      sound === 'keepAlive' ? synthesizeKeepAlive(sampleRate) : synthesizeSound(sound, sampleRate),
    );
  clipCache.set(cacheKey, clip);
  return clip;
};

const getEndSample = ({ startSample, clip }: PlacedClip) => startSample + clip.samples.length;

/** Sums two overlapping clips, and attenuates the sum if it would clip. */
const mixClips = (first: PlacedClip, second: PlacedClip): PlacedClip => {
  const { startSample } = first;
  const mix = new Float32Array(Math.max(getEndSample(first), getEndSample(second)) - startSample);
  mix.set(first.clip.samples);
  const offset = second.startSample - startSample;
  second.clip.samples.forEach((sample, index) => {
    mix[offset + index] = (mix[offset + index] ?? 0) + sample;
  });
  const gain = Math.min(1, 0.98 / getPeak(mix));
  return { startSample, clip: createClip(mix.map((sample) => sample * gain)) };
};

/**
 * Renders a run as one WAV track. Each absolute time is rounded to a sample once, so the error
 * never accumulates. Repeated sounds share one buffer, so memory does not grow with length.
 */
export const renderTrack = ({ signals, endSec }: TrackPlan): Track => {
  const sampleRate = endSec <= HIGH_SAMPLE_RATE_LIMIT_SEC ? 16_000 : 8000;
  const placeClip = (atSec: number, sound: SoundName | 'keepAlive'): PlacedClip => ({
    startSample: Math.round(atSec * sampleRate),
    clip: getClip(sound, sampleRate),
  });

  const mixedClips: PlacedClip[] = [];
  for (const { atSec, sound } of signals) {
    const placed = placeClip(atSec, sound);
    const previous = mixedClips.at(-1);
    if (previous && placed.startSample < getEndSample(previous)) {
      mixedClips[mixedClips.length - 1] = mixClips(previous, placed);
    } else {
      mixedClips.push(placed);
    }
  }

  // The closing clip ends on the last sample, which gives a sparse file its full length.
  const closingClip = placeClip(endSec + TAIL_SEC, 'keepAlive');
  const audibleClips = [...mixedClips, closingClip];
  const clips = audibleClips.flatMap((placed, index) => {
    const previous = audibleClips[index - 1];
    const firstSec = previous ? getEndSample(previous) / sampleRate + KEEP_ALIVE_INTERVAL_SEC : 0;
    const lastSec = (placed.startSample - closingClip.clip.samples.length) / sampleRate;
    const keepAliveCount = Math.max(0, Math.ceil((lastSec - firstSec) / KEEP_ALIVE_INTERVAL_SEC));
    const keepAlives = createRange(keepAliveCount).map((order) =>
      placeClip(firstSec + order * KEEP_ALIVE_INTERVAL_SEC, 'keepAlive'),
    );
    return [...keepAlives, placed];
  });

  const sampleCount = getEndSample(closingClip);
  return {
    byteLength: getSampleByteOffset(sampleCount),
    segments: [
      { byteOffset: 0, bytes: encodeWavHeader(sampleCount, sampleRate) },
      ...clips.map(({ startSample, clip }) => ({
        byteOffset: getSampleByteOffset(startSample),
        bytes: clip.bytes,
      })),
    ],
  };
};
