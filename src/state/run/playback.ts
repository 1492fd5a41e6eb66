import { create } from 'zustand';

import { countSignalsReached, hasReached, type Timeline } from '@/core/timeline/timeline';
import { abandonAudioFocus, configureAudioSession } from '@/device/audio/audioSession';
import { openTrackPlayer } from '@/device/audio/openTrackPlayer';
import { InsufficientSpaceError } from '@/device/audio/trackFile';
import type { PlayerState, TrackPlayer } from '@/device/audio/trackPlayer';
import { vibrateForSound } from '@/device/haptics';

import { profileStore } from '../profile';

/** A signal passed longer ago than this, during a lock or a seek, gets no haptic and no flash. */
const MAX_SIGNAL_AGE_SEC = 0.3;

export type PlaybackStatus = PlayerState | 'noSpace';

interface PlaybackRun {
  timeline: Timeline;
  title: string;
  /** Called for every report of the player, including while the screen is locked. */
  onReport: (status: PlaybackStatus, positionSec: number) => void;
  /** Called once per `checkpointIntervalSec` of playback, and whenever playback stops. */
  onCheckpoint: (positionSec: number) => void;
  checkpointIntervalSec: number;
}

interface PlaybackState {
  status: PlaybackStatus;
  /** Changes on every frame. Select a coarser value from it to render less often. */
  positionSec: number;
  /** Counts the random cues that have just sounded. */
  cueCount: number;
}

export const usePlayback = create<PlaybackState>(() => ({
  status: 'paused',
  positionSec: 0,
  cueCount: 0,
}));

let activeRun: PlaybackRun | undefined;
let player: TrackPlayer | undefined;
let frameId: number | undefined;
let checkpointSec = 0;

const publishPosition = ({ timeline }: PlaybackRun, positionSec: number) => {
  const previous = usePlayback.getState();
  const reachedCount = countSignalsReached(timeline, positionSec);
  const signal = timeline.signals[reachedCount - 1];
  const isSounding =
    signal !== undefined &&
    reachedCount > countSignalsReached(timeline, previous.positionSec) &&
    positionSec - signal.atSec < MAX_SIGNAL_AGE_SEC;
  if (isSounding) vibrateForSound(signal.sound);
  const isCue = isSounding && signal.sound === 'cue';
  usePlayback.setState({ positionSec, cueCount: previous.cueCount + (isCue ? 1 : 0) });
};

const requestFrame = () => {
  frameId ??= requestAnimationFrame(() => {
    frameId = undefined;
    if (!activeRun || !player || usePlayback.getState().status !== 'playing') return;
    publishPosition(activeRun, player.getPositionSec());
    requestFrame();
  });
};

const handleReport = (status: PlaybackStatus, positionSec: number) => {
  const run = activeRun;
  if (!run) return;
  const isCheckpointDue =
    status !== usePlayback.getState().status ||
    Math.abs(positionSec - checkpointSec) >= run.checkpointIntervalSec;
  usePlayback.setState({ status });
  publishPosition(run, player?.getPositionSec() ?? positionSec);
  if (status === 'playing') requestFrame();
  if (status === 'finished') {
    // The player releases itself once the finish sound has played.
    activeRun = undefined;
    player = undefined;
  }
  run.onReport(status, positionSec);
  if (isCheckpointDue) {
    checkpointSec = positionSec;
    run.onCheckpoint(positionSec);
  }
};

/** Frees the player and its track, so that nothing outside the app can restart the sound. */
export const releasePlayer = (): void => {
  player?.release();
  player = undefined;
};

const openPlayer = async (run: PlaybackRun) => {
  releasePlayer();
  const { volume, isMusicMixed } = profileStore.getState();
  try {
    await configureAudioSession(isMusicMixed);
    const { status, positionSec } = usePlayback.getState();
    if (run !== activeRun || status !== 'playing' || player) return;
    player = openTrackPlayer(run.timeline, { volume, title: run.title, listener: handleReport });
    player.play(positionSec);
  } catch (error) {
    if (run !== activeRun) return;
    const status = error instanceof InsufficientSpaceError ? 'noSpace' : 'stalled';
    handleReport(status, usePlayback.getState().positionSec);
  }
};

export const startPlayback = (run: PlaybackRun): void => {
  activeRun = run;
  usePlayback.setState({ status: 'playing', positionSec: 0 });
  void openPlayer(run);
};

export const stopPlayback = (): void => {
  // A run that has reached its end is left to play its finish sound.
  if (!activeRun) return;
  activeRun = undefined;
  releasePlayer();
  abandonAudioFocus();
};

export const readPositionSec = (): number =>
  player?.readPositionSec() ?? usePlayback.getState().positionSec;

export const pausePlayback = (): void => {
  if (player) player.pause();
  else handleReport('paused', readPositionSec());
};

/** Resumes or retries. The track is rendered again if it failed or the system purged it. */
export const resumePlayback = (): void => {
  if (!activeRun) return;
  usePlayback.setState({ status: 'playing' });
  if (player?.canResume()) player.play();
  else void openPlayer(activeRun);
};

export const seekPlayback = (targetSec: number): void => {
  if (!activeRun) return;
  const { status } = usePlayback.getState();
  if (player && status !== 'stalled') player.seekTo(targetSec);
  else {
    releasePlayer();
    handleReport(hasReached(targetSec, activeRun.timeline.endSec) ? 'finished' : status, targetSec);
  }
};
