import {
  buildSoloResult,
  buildWorkout,
  createRounds,
  FOUR_HOUR_WORKOUT,
} from '../support/builders';
import { expect, test } from './support/fixtures';

const editWorkout = async (app, workout) => {
  await app.openApp({ workouts: [workout] });
  await app.tapButton(`Options for ${workout.name}`);
  await app.tapButton('Edit');
};

test.describe('a new workout', () => {
  test.beforeEach(async ({ app }) => {
    await app.openApp({ results: [buildSoloResult('half-cooper', { value: '1500' })] });
    await app.tapId('new-workout');
  });

  test('acceptance 2: a 60 s warm-up and 8 rounds of 20/10 total 4:50', async ({ app }) => {
    await app.setDuration('Warm-up, 0:00', 1, 0);
    await app.setDuration('Work · all rounds, 0:30', 0, 20);
    await app.setDuration('Rest · all rounds, 0:30', 0, 10);
    await expect(app.getById('total-time')).toHaveText('4:50');
  });

  test('acceptance 3: 3 s of work is refused, and nothing is saved', async ({ app }) => {
    await app.setDuration('Work · all rounds, 0:30', 0, 3);
    await app.tapId('save');
    await expect(app.getText('Work must be at least 5 s')).toBeInViewport();
    expect(await app.readCollection('workouts')).toEqual([]);
  });

  test('40:00 takes three taps', async ({ app }) => {
    for (const name of ['Warm-up, 0:00', '40:00', 'Done']) await app.tapButton(name);
    await expect(app.getControl('button', 'Warm-up, 40:00')).toBeVisible();
  });

  test('the wheel opens on its value, and stores the row scrolled to', async ({ app, page }) => {
    await app.tapButton('Work · Round 1, 0:30');
    const wheel = app.getControl('spinbutton', 'Seconds');
    await expect(wheel.getByText('30', { exact: true })).toBeInViewport();
    await wheel.hover();
    await page.mouse.wheel(0, 5 * 44);
    await expect(wheel).toHaveAttribute('aria-valuenow', '35');
    await app.tapButton('Done');
    await expect(app.getControl('button', 'Work · Round 1, 0:35')).toBeVisible();
  });

  test('a row of the wheel can be tapped', async ({ app }) => {
    await app.tapButton('Cooldown, 0:00');
    await app.getControl('spinbutton', 'Minutes').getByText('2', { exact: true }).click();
    await app.tapButton('Done');
    await expect(app.getControl('button', 'Cooldown, 2:00')).toBeVisible();
  });

  test('the pyramid generator makes the rounds', async ({ app }) => {
    await app.tapId('format-pyramid');
    await app.setDuration('Peak, 2:00', 1, 30);
    await app.tapId('save');
    expect((await app.readCollection('workouts'))[0].rounds.map(({ workSec }) => workSec)).toEqual([
      30, 60, 90, 60, 30,
    ]);
  });

  test('the distance format offers work times from the aerobic speed', async ({ app }) => {
    await app.tapId('format-distance');
    await app.getText('Distance · all rounds').click();
    await app.getControl('textbox', 'Distance').fill('1 000');
    await app.chooseOption('100 % · 4:00');
    await app.tapId('confirm', 'save');
    expect((await app.readCollection('workouts'))[0].rounds[5]).toMatchObject({
      distanceM: 1000,
      workSec: 240,
    });
  });

  test('leaving with changes asks', async ({ app }) => {
    await app.getById('workout-name').fill('Hills');
    await app.tapButton('Back');
    await expect(app.getControl('dialog', 'Discard changes?')).toBeVisible();
  });

  test('the draft survives a visit to another tab', async ({ app }) => {
    await app.getById('workout-name').fill('Hills');
    await app.openTab('Tests');
    await app.openTab('Timer');
    await expect(app.getById('workout-name')).toHaveValue('Hills');
  });

  test('a double tap on Save stores one workout', async ({ app }) => {
    await app.getById('save').dblclick();
    await expect(app.getById('workout-card')).toHaveCount(1);
  });
});

test('a total over 4 h is refused', async ({ app }) => {
  await editWorkout(app, FOUR_HOUR_WORKOUT);
  await app.tapButton('More sets');
  await app.tapId('save');
  await expect(app.getText('The total must be 4 h or less')).toBeVisible();
  expect(await app.readCollection('workouts')).toMatchObject([{ sets: 8 }]);
});

test('an error far down the list scrolls into view on Save', async ({ app }) => {
  await editWorkout(app, buildWorkout({ rounds: createRounds(40) }));
  await app.setDuration('Work · Round 40, 0:20', 0, 2);
  await app.getById('format-tabata').scrollIntoViewIfNeeded();
  await app.tapId('save');
  await expect(app.getText('Work must be at least 5 s')).toBeInViewport();
});

test('a long press on a card offers Duplicate', async ({ app }) => {
  await app.openApp({ workouts: [buildWorkout()] });
  await app.getById('workout-card').click({ delay: 1200 });
  await app.tapButton('Duplicate');
  await expect(app.getText('Tabata (copy)')).toBeVisible();
});
