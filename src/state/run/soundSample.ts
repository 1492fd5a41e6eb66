import type { SoundName } from '@/core/audio/sounds';
import { configureAudioSession } from '@/device/audio/audioSession';
import { openTrackPlayer } from '@/device/audio/openTrackPlayer';

import { profileStore } from '../profile';

const LEAD_IN_SEC = 0.25;
const SPACING_SEC = 0.9;

/** Plays sounds through the same path and at the same volume as a run. Rejects if it cannot. */
export const playSoundSample = async (sounds: SoundName[]): Promise<void> => {
  const { volume, isMusicMixed } = profileStore.getState();
  await configureAudioSession(isMusicMixed);
  const signals = sounds.map((sound, index) => ({
    sound,
    atSec: LEAD_IN_SEC + index * SPACING_SEC,
  }));
  const plan = { signals, endSec: signals.at(-1)?.atSec ?? 0 };
  await new Promise<void>((resolve, reject) => {
    openTrackPlayer(plan, {
      volume,
      listener: (state) => {
        if (state === 'stalled') reject(new Error('sound sample stalled'));
        if (state === 'finished') resolve();
      },
    }).play();
  });
};
