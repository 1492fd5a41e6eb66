import { createAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import { renderTrack, type TrackPlan } from '@/core/audio/renderTrack';

import { TrackPlayer, type PlayerListener } from './trackPlayer';
import { writeTrack } from './writeTrack';

/** Barely audible. At zero the system would see digital silence, and might pause the track. */
const MIN_VOLUME = 0.02;

interface PlayerOptions {
  volume: number;
  /** Set for a run. It is shown on Android's lock screen. */
  title?: string;
  listener: PlayerListener;
}

let currentPlayer: TrackPlayer | undefined;

/** Renders `plan` and returns a paused player for it. Any earlier player is released. */
export const openTrackPlayer = (plan: TrackPlan, { volume, title, listener }: PlayerOptions) => {
  currentPlayer?.release();
  const file = writeTrack(renderTrack(plan));
  const player = createAudioPlayer({ uri: file.uri }, { keepAudioSessionActive: true });
  currentPlayer = new TrackPlayer(player, file, plan.endSec, listener);
  player.volume = Math.max(volume, MIN_VOLUME);
  if (Platform.OS === 'android' && title !== undefined) {
    // This starts the media service, without which Android stops background audio after 3 min.
    player.setActiveForLockScreen(true, { title }, { isLiveStream: true });
  }
  return currentPlayer;
};
