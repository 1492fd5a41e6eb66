import { readFileSync } from 'node:fs';

import { AppDriver } from './support/appDriver';
import { expect, test } from './support/fixtures';

const RESTORE_BUTTON = /^Restore from a backup/;
const {
  app: appId,
  version,
  exportedAt,
  ...userData
} = JSON.parse(readFileSync('test/fixtures/format-1/backup.json', 'utf8'));

const openProfile = async (app, storedData) => {
  await app.openApp(storedData);
  await app.openTab('Profile');
};

const downloadBackup = async (app) =>
  (await app.downloadFile(() => app.tapButton(/^Back up/))).text;

test('back up, delete all and restore gives the same data', async ({ app, page }) => {
  await openProfile(app, userData);
  const backupText = await downloadBackup(app);
  await app.tapButton('Delete all data');
  await app.tapId('confirm');
  await expect(app.getText('No workouts yet')).toBeVisible();
  expect(await app.readStorage()).toEqual({});

  await app.openTab('Profile');
  await app.uploadFile(RESTORE_BUTTON, backupText);
  await expect(page.getByRole('dialog')).toContainText(
    '5 workouts 5 sessions 13 test results 4 athletes',
  );
  await app.tapId('confirm');
  await page.reload();
  await app.openTab('Profile');
  expect({ ...JSON.parse(await downloadBackup(app)), exportedAt }).toEqual({
    app: appId,
    version,
    exportedAt,
    ...userData,
  });
});

test('a cut-off backup gets an error and changes nothing', async ({ app, page }) => {
  await openProfile(app);
  await app.uploadFile(
    RESTORE_BUTTON,
    JSON.stringify({ app: appId, version, ...userData }).slice(0, 5000),
  );
  await expect(page.getByRole('alert')).toContainText('cut off or damaged');
  expect(await app.readStorage()).toEqual({});
});

test('a rejected weight is not stored in part', async ({ app, page }) => {
  await openProfile(app);
  await app.getById('weight').pressSequentially('725');
  await page.reload();
  await app.openTab('Profile');
  await expect(app.getById('weight')).toHaveValue('');
});

test('the volume slider plays a sample at the new volume', async ({ app, page }) => {
  await openProfile(app);
  await app.getControl('slider', 'Volume').press('ArrowLeft');
  await page.waitForFunction(() => window.trackElement?.currentTime > 0);
  expect(await page.evaluate(() => window.trackElement.volume)).toBe(0.95);
});

test('a failed write shows an error, keeps the workout, and succeeds later', async ({
  app,
  page,
}) => {
  await app.openApp();
  await page.evaluate(() => {
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', (localStorage.getItem('filler') ?? '') + 'x'.repeat(size));
      } catch {
        // The quota is reached at this size, so a smaller one is tried.
      }
    }
  });
  await app.tapId('new-workout', 'save');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
  await expect(app.getById('workout-card')).toBeVisible();
  await page.evaluate(() => localStorage.removeItem('filler'));
  await expect(page.getByRole('alert')).toBeHidden();
  expect(await app.readCollection('workouts')).toHaveLength(1);
});

test('a render error shows the recovery screen, and the data is still there afterwards', async ({
  page,
}) => {
  // The `app` fixture would fail this test for the error that React logs.
  const app = new AppDriver(page);
  await app.openApp(userData);
  await app.causeRenderError();
  await app.tapButton('Restart Chalklap');
  await expect(app.getById('workout-card')).toHaveCount(5);
});
