/** Above the keep-alive tone, which peaks at 65. */
const ONSET_THRESHOLD = 100;
const MIN_SILENCE_SEC = 0.02;

/** Assembles a sparse track and decodes it as a WAV file. */
export const decodeTrack = ({ segments, byteLength }) => {
  const bytes = new Uint8Array(byteLength);
  for (const segment of segments) bytes.set(segment.bytes, segment.byteOffset);
  const header = new DataView(bytes.buffer);
  return {
    bytes,
    sampleRate: header.getUint32(24, true),
    samples: new Int16Array(bytes.buffer, 44, header.getUint32(40, true) / 2),
  };
};

/** Finds each sound in the samples. Its pitch is estimated from zero crossings in its first 40 ms. */
export const findSounds = (track) => {
  const { samples, sampleRate } = decodeTrack(track);
  const minSilence = MIN_SILENCE_SEC * sampleRate;
  const sounds = [];
  let lastLoudIndex = -sampleRate;
  for (let index = 0; index < samples.length; index += 1) {
    if (samples[index] < ONSET_THRESHOLD && samples[index] > -ONSET_THRESHOLD) continue;
    if (index - lastLoudIndex > minSilence) {
      const opening = samples.subarray(index, index + 0.04 * sampleRate);
      const cycleCount = opening.filter(
        (sample, offset) => sample < 0 && opening[offset + 1] >= 0,
      ).length;
      sounds.push({ atSec: index / sampleRate, pitchHz: cycleCount / 0.04 });
    }
    lastLoudIndex = index;
  }
  return sounds;
};

export const findOnsetSecs = (track) => findSounds(track).map(({ atSec }) => atSec);

/** Returns the largest difference in ms between corresponding times, or Infinity if counts differ. */
export const getWorstErrorMs = (actualSecs, expectedSecs) =>
  actualSecs.length === expectedSecs.length
    ? 1000 * Math.max(...actualSecs.map((atSec, index) => Math.abs(atSec - expectedSecs[index])))
    : Infinity;
