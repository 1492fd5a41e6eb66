const STEP_MS = 100;

/** Starts the app's state layer in a fresh module registry, as after a kill. The disk is kept. */
export const launchApp = async ({ isLogbookLoaded = true } = {}) => {
  jest.useFakeTimers();
  jest.clearAllTimers();
  jest.resetModules();
  const modules = [
    '@/state/appLifecycle',
    '@/state/backup',
    '@/state/collections',
    '@/state/persistence/storageStatus',
    '@/state/profile',
    '@/state/run/activeRun',
    '@/state/results',
    '@/state/run/playback',
    '@/state/run/testRun',
    '@/state/run/workoutRun',
    './fakeAudio',
    './fakeFileSystem',
  ].map((name) => jest.requireActual(name));
  const app = Object.assign({ speech: jest.requireMock('expo-speech') }, ...modules);

  const advancePlayers = async (durationSec, timerStepMs) => {
    await jest.advanceTimersByTimeAsync(0);
    for (let elapsedMs = 0; elapsedMs < durationSec * 1000; elapsedMs += STEP_MS) {
      app.audio.players.forEach((player) => player.advance(STEP_MS));
      await jest.advanceTimersByTimeAsync(timerStepMs);
    }
  };

  await app.loadStartupData();
  if (isLogbookLoaded) await app.loadLogbook();
  await jest.advanceTimersByTimeAsync(0);
  return {
    ...app,
    getPlayer: () => app.audio.players.at(-1),
    flushPromises: () => jest.advanceTimersByTimeAsync(0),
    playInForeground: (durationSec) => advancePlayers(durationSec, STEP_MS),
    /** With the screen locked, timers, frames and the monotonic clock all stand still. */
    playLocked: (durationSec) => advancePlayers(durationSec, 0),
  };
};
