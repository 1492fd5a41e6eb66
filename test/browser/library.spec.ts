import { buildSoloResult, buildWorkout } from '../support/builders';
import { expect, test } from './support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.openApp({
    workouts: [buildWorkout({ name: 'Mine' })],
    results: [buildSoloResult('half-cooper', { value: '1600' })],
  });
  await app.openTab('Library');
});

test('acceptance 9: a nonsense search among recovery sessions shows "No match" and Clear filters', async ({
  app,
}) => {
  await app.chooseOption('Recovery');
  await app.getById('library-search').fill('xqzzyv');
  await expect(app.getText('No match')).toBeVisible();
  await app.tapButton('Clear filters');
  await expect(app.getById('library-count')).toHaveText('90 sessions');
});

test('acceptance 10: a favorite workout is listed under Favorites, and one tap runs it', async ({
  app,
}) => {
  await app.openTab('Timer');
  await app.tapButton('Favorite Mine');
  await app.openTab('Library');
  await app.getControl('switch', 'Favorites').click();
  await expect(app.getById('library-card')).toHaveText([/Mine/]);
  await app.tapId('library-card');
  await expect(app.getById('phase')).toHaveText('GET READY');
});

test('search finds a session by one of its exercises', async ({ app }) => {
  await app.getById('library-search').fill('dead bug');
  await expect(app.getText('Gentle core control')).toBeVisible();
});

test('the sport filter narrows the list', async ({ app }) => {
  await app.chooseOption('Rowing');
  await expect(app.getById('library-card').first()).toContainText('Rowing · VO₂max');
});

test("a session at 105 % shows the user's own pace", async ({ app }) => {
  await app.getText('Classic 30/30').click();
  await expect(app.getById('own-pace')).toHaveText('16.8');
});

test('a double tap on "Copy to my workouts" makes one copy', async ({ app }) => {
  await app.getText('Classic 30/30').click();
  await app.getControl('button', 'Copy to my workouts').dblclick();
  await expect(app.getById('workout-card').filter({ hasText: 'Classic 30/30' })).toHaveCount(1);
});
