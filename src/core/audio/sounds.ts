import { sumValues } from '../math';

const PEAK_AMPLITUDE = 0.89;
const FADE_SEC = 0.004;

interface Note {
  /** Partials, loudest first. All stay under 3 kHz so that an 8 kHz track carries them. */
  frequenciesHz: number[];
  durationSec: number;
  /** Exponential decay per second, for struck sounds. */
  decayRate?: number;
}

const createTone = (frequencyHz: number, durationSec: number): Note => ({
  frequenciesHz: [frequencyHz],
  durationSec,
});

const createBellStrike = (durationSec: number): Note => ({
  frequenciesHz: [1040, 1570, 2130, 2790],
  durationSec,
  decayRate: 3.2,
});

const CLAP: Note = { frequenciesHz: [720, 1910], durationSec: 0.13, decayRate: 20 };

const SOUND_NOTES = {
  tick: [createTone(880, 0.1)],
  work: [createTone(1760, 0.55)],
  rest: [createTone(1046, 0.2), createTone(698, 0.38)],
  finish: [
    createTone(1046, 0.17),
    createTone(1318, 0.17),
    createTone(1568, 0.17),
    { ...createTone(2093, 0.9), decayRate: 2.5 },
  ],
  shuttle: [createTone(1318, 0.28)],
  stage: [createTone(1318, 0.17), createTone(1660, 0.17), createTone(1976, 0.36)],
  cue: [2350, 2850, 2350, 2850].map((frequencyHz) => createTone(frequencyHz, 0.05)),
  bell: [createBellStrike(0.9)],
  endBell: [createBellStrike(0.2), createBellStrike(0.2), createBellStrike(0.55)],
  warning: [CLAP, CLAP, CLAP],
} satisfies Record<string, Note[]>;

export type SoundName = keyof typeof SOUND_NOTES;

const synthesizeNote = (note: Note, sampleRate: number): number[] => {
  const { frequenciesHz, durationSec, decayRate = 0 } = note;
  const sampleCount = Math.round(durationSec * sampleRate);
  return Array.from({ length: sampleCount }, (_, index) => {
    const timeSec = index / sampleRate;
    const fade = Math.min(1, Math.min(index, sampleCount - 1 - index) / (FADE_SEC * sampleRate));
    const partials = frequenciesHz.map(
      (frequencyHz, order) => Math.sin(2 * Math.PI * frequencyHz * timeSec) / (order + 1),
    );
    return fade * Math.exp(-decayRate * timeSec) * sumValues(partials);
  });
};

export const getPeak = (samples: Float32Array): number =>
  samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);

const synthesizeNotes = (notes: Note[], peakAmplitude: number, sampleRate: number) => {
  const samples = Float32Array.from(notes.flatMap((note) => synthesizeNote(note, sampleRate)));
  const gain = peakAmplitude / getPeak(samples);
  return samples.map((sample) => sample * gain);
};

export const synthesizeSound = (sound: SoundName, sampleRate: number): Float32Array =>
  synthesizeNotes(SOUND_NOTES[sound], PEAK_AMPLITUDE, sampleRate);

/**
 * 100 ms of 40 Hz at −54 dBFS. Some phones pause a background track after a minute of digital
 * silence, and idle Bluetooth speakers clip the next sound.
 */
export const synthesizeKeepAlive = (sampleRate: number): Float32Array =>
  synthesizeNotes([createTone(40, 0.1)], 10 ** (-54 / 20), sampleRate);
