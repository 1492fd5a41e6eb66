import { buildWorkout, createRounds } from '../support/builders';
import { getWorstErrorMs } from '../support/readTrack';
import { readOnsetSecs, startAudioCapture } from './support/captureOnsets';
import { expect, test } from './support/fixtures';

test('acceptance 5: with page scripts blocked, every sound still plays within 2 ms', async ({
  app,
  page,
}) => {
  await app.openApp({
    workouts: [buildWorkout({ rounds: createRounds(2, { workSec: 5, restSec: 2 }) })],
  });
  await startAudioCapture(page);
  await app.tapId('workout-card');
  await app.waitUntilPlaying();
  await app.blockMainThread(11_000);
  await expect(app.getText('How did it feel?')).toBeVisible();

  const expectedSecs = [2, 3, 4, 5, 7, 8, 9, 10, 11, 12, 14, 15, 16, 17];
  await expect.poll(() => readOnsetSecs(page, 2)).toHaveLength(expectedSecs.length);
  expect(getWorstErrorMs(await readOnsetSecs(page, 2), expectedSecs)).toBeLessThan(2);
});

test('acceptance 5: after page scripts were blocked, the countdown matches a stopwatch within 1 s', async ({
  app,
  page,
}) => {
  await app.openApp({ workouts: [buildWorkout({ rounds: createRounds(1, { workSec: 50 }) })] });
  await app.tapId('workout-card');
  await app.waitUntilPlaying();
  const startMs = await page.evaluate(() => Date.now() - window.trackElement.currentTime * 1000);
  await app.blockMainThread(startMs + 8400 - Date.now());
  await expect(app.getById('phase')).toHaveText('WORK');

  const [shownSec, nowMs] = await app
    .getById('countdown')
    .evaluate((element) => [Number(element.textContent), Date.now()]);
  expect(Math.abs(shownSec - Math.ceil(55 - (nowMs - startMs) / 1000))).toBeLessThanOrEqual(1);
});
