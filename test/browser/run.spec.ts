import { buildWorkout, createNamedRounds, createRounds } from '../support/builders';
import { expect, test } from './support/fixtures';
import { measureDigitHeight } from './support/measureDigits';

const startWorkout = async (app, changes) => {
  await app.openApp({ workouts: [buildWorkout(changes)] });
  await app.tapId('workout-card');
  await app.waitUntilPlaying();
};

test('four taps lead from an empty Timer tab to a saved, running Tabata', async ({ app }) => {
  await app.openApp();
  await app.tapId('new-workout', 'format-tabata', 'save', 'workout-card');
  await expect(app.getById('phase')).toHaveText('WORK');
  expect(await app.readCollection('workouts')).toMatchObject([
    { name: 'Tabata', warmupSec: 0, rounds: Array(8).fill({ workSec: 20, restSec: 10 }) },
  ]);
});

test('acceptance 11: offline, a workout runs, is rated and is saved', async ({ app, context }) => {
  await app.openApp({ workouts: [buildWorkout()] });
  await context.setOffline(true);
  await app.tapId('workout-card');
  await app.fastForward(229);
  await app.chooseOption('7');
  await app.getControl('textbox', 'Note').fill('Heavy legs');
  await app.tapId('save');
  await expect(app.getById('history-entry')).toHaveText([/Tabata.*3:50RPE 7/]);
  expect(await app.readCollection('sessions')).toMatchObject([
    { completed: true, rpe: 7, note: 'Heavy legs' },
  ]);
});

for (const [workSec, minHeight] of [
  [45, 175],
  [300, 125],
  [1500, 100],
]) {
  test(`the digits of a ${workSec} s phase are at least ${minHeight} px tall`, async ({ app }) => {
    await startWorkout(app, { rounds: createRounds(1, { workSec }) });
    await app.tapId('skip');
    await expect(app.getById('phase')).toHaveText('WORK');
    expect(await measureDigitHeight(app.getById('countdown'))).toBeGreaterThanOrEqual(minHeight);
  });
}

for (const name of [
  'Single-arm overhead walk lunge',
  'W'.repeat(30),
  '腕'.repeat(30),
  '🔥'.repeat(30),
]) {
  test(`the 30-character name ${name} shows whole at 320×568`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await startWorkout(app, { rounds: createNamedRounds([name, name]), sets: 2 });
    await expect(app.getById('exercise')).toHaveText(name);
    const overflow = await app
      .getById('exercise')
      .evaluate(({ parentElement: box }) => [
        box.scrollWidth - box.clientWidth,
        box.scrollHeight - box.clientHeight,
      ]);
    expect(Math.max(...overflow)).toBeLessThanOrEqual(1);
  });
}

test('Skip and Previous move between phases while paused', async ({ app }) => {
  await startWorkout(app);
  await app.tapId('pause', 'skip', 'skip');
  await expect(app.getById('countdown')).toHaveText('10');
  await app.tapButton('Previous');
  await expect(app.getById('countdown')).toHaveText('20');
});

test("after a set's last round, round 1's name is coming up", async ({ app }) => {
  await startWorkout(app, { rounds: createNamedRounds(['Squat', '']), sets: 2 });
  await app.fastForward(31);
  await expect(app.getById('exercise')).toHaveText('Round 2');
  await app.tapId('skip');
  await expect(app.getById('exercise')).toHaveText('Squat');
});

test('a call pauses the timer', async ({ app }) => {
  await startWorkout(app);
  await app.simulateCall();
  await expect(app.getControl('button', 'Resume')).toBeVisible();
});

test('a sound failure pauses the run, and Retry continues it', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(60);
  await expect(app.getById('round')).toHaveText('3/8');
  await page.evaluate(() => window.trackElement.dispatchEvent(new Event('error')));
  await expect(page.getByRole('alert')).toContainText('The sound could not play');
  await app.tapButton('Retry');
  await app.waitUntilPlaying();
  expect(await app.getTrackPosition()).toBeGreaterThanOrEqual(65);
});

test('a reload mid-run leaves one entry marked as stopped early', async ({ app, page }) => {
  await startWorkout(app);
  await app.fastForward(60);
  await expect(app.getById('round')).toHaveText('3/8');
  await page.reload();
  await app.openTab('History');
  await expect(app.getById('history-entry')).toHaveText([/Stopped early/]);
});

test('stopping during the get-ready saves nothing', async ({ app }) => {
  await startWorkout(app);
  await app.tapId('pause', 'stop', 'confirm');
  await expect(app.getById('workout-card')).toBeVisible();
  expect(await app.readCollection('sessions')).toEqual([]);
});

test('a distance round shows its pace, and Done logs a split', async ({ app }) => {
  await startWorkout(app, {
    format: 'distance',
    rounds: createRounds(1, { workSec: 120, distanceM: 400 }),
  });
  await app.fastForward(90);
  await expect(app.getText('400 m · 12.0 km/h · 5:00 /km')).toBeVisible();
  await app.tapId('pause');
  const expectedSec = (await app.getTrackPosition()) - 5;
  await app.tapButton('Done');
  await expect
    .poll(() => app.readCollection('sessions'))
    .toMatchObject([{ rounds: [{ splitSec: expect.closeTo(expectedSec, 0) }] }]);
});

test('a random cue flashes the screen', async ({ app, page }) => {
  await startWorkout(app, {
    rounds: createRounds(1, { workSec: 60 }),
    randomCues: true,
    cueIntensity: 'high',
  });
  await expect(page.getByTestId('cue-flash')).toHaveCSS('opacity', '0');
  await app.tapId('skip');
  const flashOpacity = await page.waitForFunction(
    () => Number(document.querySelector('[data-testid=cue-flash]').style.opacity),
    null,
    { timeout: 55_000 },
  );
  expect(await flashOpacity.jsonValue()).toBeGreaterThan(0);
});

test('switching on speech with no voice installed gives one notice', async ({ app, page }) => {
  await page.addInitScript('speechSynthesis.getVoices = () => []');
  await startWorkout(app);
  await app.getControl('switch', 'Speak exercise names').click();
  await expect(page.getByRole('alert')).toHaveText([/No voice is installed/]);
});
