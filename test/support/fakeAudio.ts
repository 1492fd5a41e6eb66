import { Platform } from 'react-native';

import { files } from './fakeFileSystem';

const STATUS_INTERVAL_MS = 500;

export const audio = { players: [], mode: undefined, isCallActive: false, isEnabled: true };

/** Models expo-audio's native players. It is driven by `advance`, and not by JS timers. */
class FakePlayer {
  currentTime = 0;
  isLoaded = false;
  isBuffering = true;
  isPlayRequested = false;
  hasAudioFocus = false;
  isRegistered = true;
  isReleased = false;
  isStalled = false;
  /** AVPlayer reports a pause asynchronously. */
  isPauseSettling = false;
  listeners = new Set();
  msSinceStatus = 0;

  constructor({ uri }, options) {
    Object.assign(this, { uri, options });
  }

  /** False while loading or seeking, although nothing has paused the player. */
  get playing() {
    return (this.isPlayRequested || this.isPauseSettling) && !this.isBuffering;
  }

  get paused() {
    return Platform.OS === 'android' ? !this.playing : !this.isPlayRequested;
  }

  play() {
    this.assertNotReleased();
    if (audio.isCallActive && Platform.OS === 'ios') throw new Error('Session activation failed');
    this.isPlayRequested = audio.isEnabled;
    this.hasAudioFocus = audio.mode.interruptionMode !== 'mixWithOthers';
  }

  pause() {
    this.assertNotReleased();
    this.isPauseSettling = Platform.OS === 'ios' && this.isPlayRequested;
    void Promise.resolve().then(() => (this.isPauseSettling = false));
    this.isPlayRequested = false;
    this.hasAudioFocus = false;
  }

  async seekTo(seconds, toleranceBeforeMs = Infinity) {
    this.assertNotReleased();
    await Promise.resolve();
    const isImprecise = Platform.OS === 'ios' && toleranceBeforeMs > 0;
    this.currentTime = isImprecise ? seconds - 0.4 : seconds;
    this.isBuffering = true;
    this.hasAudioFocus = false;
    this.emitStatus();
  }

  setActiveForLockScreen(...args) {
    this.lockScreenArgs = args;
  }

  addListener(_eventName, listener) {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  /** Does not stop the sound. */
  remove() {
    this.isRegistered = false;
  }

  release() {
    this.isReleased = true;
  }

  assertNotReleased() {
    if (this.isReleased) throw new Error('Cannot use a shared object that was already released');
  }

  emitStatus(error = null) {
    const status = { playing: this.playing, currentTime: this.currentTime, error };
    this.listeners.forEach((listener) => listener(status));
  }

  advance(elapsedMs) {
    if (this.isBuffering) {
      if (!files.has(this.uri)) return this.emitStatus('Source error');
      Object.assign(this, { isLoaded: true, isBuffering: false });
      this.emitStatus();
    }
    if (!this.playing || this.isStalled) return;
    this.currentTime = Math.round(this.currentTime * 1000 + elapsedMs) / 1000;
    this.msSinceStatus = (this.msSinceStatus + elapsedMs) % STATUS_INTERVAL_MS;
    if (this.msSinceStatus === 0) this.emitStatus();
  }

  /** A change made by the system or a remote control. It reaches JS only as a status event. */
  setPlayingExternally(isPlaying) {
    this.isPlayRequested = isPlaying;
    this.hasAudioFocus = false;
    this.emitStatus();
  }
}

export const createAudioPlayer = (source, options) => {
  const player = new FakePlayer(source, options);
  audio.players.push(player);
  return player;
};

export const setAudioModeAsync = async (mode) => {
  audio.mode = mode;
};

export const setIsAudioActiveAsync = async (isEnabled) => {
  audio.isEnabled = isEnabled;
};

/** Starts a call, and returns a function that ends it. Both platforms then resume by themselves. */
export const startCall = () => {
  const noticesCall = (player) =>
    Platform.OS === 'ios' ? audio.mode.interruptionMode !== 'duckOthers' : player.hasAudioFocus;
  const interruptedPlayers = audio.players.filter(
    (player) => player.playing && noticesCall(player),
  );
  audio.isCallActive = true;
  interruptedPlayers.forEach((player) => player.setPlayingExternally(false));
  return () => {
    audio.isCallActive = false;
    interruptedPlayers
      .filter((player) => player.isRegistered)
      .forEach((player) => player.setPlayingExternally(true));
  };
};
