import type { AudioPlayer } from 'expo-audio';
import { AppState } from 'react-native';

import { hasReached } from '@/core/timeline/timeline';

import { PlaybackClock } from './playbackClock';
import type { TrackFile } from './trackFile';

const POLL_INTERVAL_MS = 100;
// Timeouts are counted in polls, so that a blocked or suspended JS thread does not use them up.
const START_GRACE_POLLS = 5;
const START_TIMEOUT_POLLS = 40;
const STALL_TIMEOUT_POLLS = 15;
const MIN_MOVEMENT_SEC = 0.002;
/** Longer than any sound, so that the last one plays in full. */
const RELEASE_DELAY_SEC = 2;

/** `interrupted` is a pause from outside the app: a call, a remote control, lost headphones. */
export type PlayerState = 'playing' | 'paused' | 'interrupted' | 'stalled' | 'finished';

export type PlayerListener = (state: PlayerState, positionSec: number) => void;

/**
 * Plays one track and follows the native player, which is the only source of position and state.
 * Status events drive it while the screen is locked. The poll adds stall detection.
 */
export class TrackPlayer {
  private state: PlayerState | 'released' = 'paused';
  private readonly clock = new PlaybackClock();
  private reportedSec = 0;
  private idlePollCount = 0;
  /** True from play() until the position moves. */
  private isStarting = false;
  private afterStart: (() => void) | undefined;
  private seek: { targetSec: number; isSent: boolean } | undefined;
  private cleanups: (() => void)[];

  constructor(
    private readonly player: AudioPlayer,
    private readonly file: TrackFile,
    private readonly endSec: number,
    private readonly listener: PlayerListener,
  ) {
    const statusSubscription = player.addListener('playbackStatusUpdate', ({ error }) =>
      error ? this.handleStall() : this.syncWithPlayer(),
    );
    const appStateSubscription = AppState.addEventListener('change', () => this.syncWithPlayer());
    const pollTimer = setInterval(() => this.pollPlayer(), POLL_INTERVAL_MS);
    this.cleanups = [
      () => clearInterval(pollTimer),
      () => statusSubscription.remove(),
      () => appStateSubscription.remove(),
      // remove() only unregisters the player: it neither stops the sound nor frees it.
      () => player.pause(),
      () => player.remove(),
      () => player.release(),
      file.deleteFile,
    ];
  }

  /** Extrapolates, without calling native code. For use on every frame. */
  getPositionSec(): number {
    return this.clock.getPositionSec();
  }

  /** Reads the native player afresh. For anything that is scored or logged. */
  readPositionSec(): number {
    return this.seek || this.isDisposed() ? this.reportedSec : this.player.currentTime;
  }

  canResume(): boolean {
    if (this.isDisposed() || !this.file.isAvailable()) return false;
    // A media Stop command unloads Android's player, and play() does not prepare it again.
    return this.isStarting || this.player.isLoaded || this.player.isBuffering;
  }

  play(fromSec = this.reportedSec): void {
    if (this.state === 'playing') return;
    this.state = 'playing';
    this.afterStart = undefined;
    if (fromSec !== this.reportedSec) this.seekTo(fromSec);
    else if (!this.seek) this.startNativePlayer();
  }

  pause(): void {
    this.state = 'paused';
    this.runAfterStart(() => this.player.pause());
    this.syncWithPlayer();
  }

  seekTo(targetSec: number): void {
    this.reportedSec = targetSec;
    this.clock.holdAt(targetSec);
    this.idlePollCount = 0;
    this.seek = { targetSec, isSent: false };
    this.syncWithPlayer();
  }

  release(): void {
    this.state = 'released';
    this.runAfterStart(() => this.dispose());
  }

  private isDisposed() {
    return this.cleanups.length === 0;
  }

  private dispose() {
    this.cleanups.splice(0).forEach((cleanup) => cleanup());
  }

  /** On the web, pausing while play() is pending raises an error that cannot be caught. */
  private runAfterStart(action: () => void) {
    if (this.isDisposed()) return;
    if (this.isStarting) this.afterStart = action;
    else action();
  }

  private startNativePlayer() {
    this.isStarting = true;
    this.idlePollCount = 0;
    try {
      this.player.play();
    } catch {
      // iOS refuses to activate the audio session during a call.
      this.handleStall();
    }
  }

  private async sendSeek(seek: NonNullable<typeof this.seek>) {
    seek.isSent = true;
    // The tolerance on iOS is infinite unless it is given.
    await this.player.seekTo(seek.targetSec, 0, 0);
    if (this.seek !== seek || this.isDisposed()) return;
    this.seek = undefined;
    // A seek abandons Android's audio focus, and only play() requests it again.
    if (this.state === 'playing' || this.state === 'finished') this.startNativePlayer();
  }

  private handleStall() {
    if (this.isDisposed()) return;
    this.dispose();
    if (this.state === 'released' || this.state === 'finished') return;
    this.state = 'stalled';
    this.clock.holdAt(this.reportedSec);
    this.listener('stalled', this.reportedSec);
  }

  private pollPlayer() {
    this.idlePollCount += 1;
    this.syncWithPlayer();
    const isWaiting = this.isStarting || this.seek !== undefined;
    const isMovementExpected = isWaiting || this.state === 'playing' || this.state === 'finished';
    const timeoutPolls = isWaiting ? START_TIMEOUT_POLLS : STALL_TIMEOUT_POLLS;
    if (isMovementExpected && this.idlePollCount > timeoutPolls) this.handleStall();
  }

  /** Status payloads may predate a seek, so the player's properties are read instead. */
  private syncWithPlayer() {
    if (this.isDisposed()) return;
    const wasFinished = this.state === 'finished';
    if (!this.seek) {
      this.syncPosition();
      if (!this.isDisposed()) this.syncState();
    } else if (!this.seek.isSent && this.player.isLoaded) {
      this.sendSeek(this.seek).catch(() => this.handleStall());
    }

    if (wasFinished || this.state === 'released' || this.state === 'stalled') return;
    if (hasReached(this.reportedSec, this.endSec)) this.state = 'finished';
    if (this.state !== 'playing') this.clock.holdAt(this.reportedSec);
    this.listener(this.state, this.reportedSec);
  }

  private syncPosition() {
    const positionSec = this.player.currentTime;
    if (Math.abs(positionSec - this.reportedSec) < MIN_MOVEMENT_SEC) return;
    this.reportedSec = positionSec;
    this.clock.runFrom(positionSec);
    this.idlePollCount = 0;
    this.isStarting = false;
    this.afterStart?.();
    this.afterStart = undefined;
  }

  private syncState() {
    if (this.isStarting && this.idlePollCount < START_GRACE_POLLS) return;
    const { player } = this;
    // On iOS, `playing` can stay true for a moment after pause().
    const isPlaying = player.playing && !player.paused;
    // `playing` is also false while the player loads or buffers, which is no interruption.
    const isPaused = !isPlaying && player.isLoaded && !player.isBuffering && player.paused;

    if (this.state === 'finished') {
      if (isPaused || this.reportedSec > this.endSec + RELEASE_DELAY_SEC) this.dispose();
    } else if (this.state === 'playing') {
      if (!isPaused) return;
      this.state = 'interrupted';
      this.isStarting = false;
    } else if (this.state !== 'released' && isPlaying && !this.isStarting) {
      // The system or a lock-screen control resumed it, without Android's audio focus.
      this.play();
    }
  }
}
