import { createSampleData } from '../../dev/sampleData';
import { expect, test } from './support/fixtures';

const openHistory = async (app, counts) => {
  await app.openApp(
    createSampleData({ sessionCount: 5, teamResultCount: 1, soloResultCount: 2, ...counts }),
  );
  await app.openTab('History');
};

test('acceptance 1: a fresh install has an empty History, and nothing is stored', async ({
  app,
}) => {
  await app.openApp();
  await app.openTab('History');
  await expect(app.getText('Your sessions and tests will appear here.')).toBeVisible();
  expect(await app.readStorage()).toEqual({});
});

test('search finds a session by an exercise name', async ({ app }) => {
  await openHistory(app);
  await app.getControl('textbox', 'Search history').pressSequentially('tyre');
  await expect(app.getById('history-entry')).toHaveText([/Garage circuit/]);
});

test('the Tests filter lists only tests, newest first', async ({ app }) => {
  await openHistory(app);
  await app.chooseOption('Tests');
  await expect(app.getById('history-entry')).toHaveText([/13\.0km\/h/, /Class 7b/, /11\.5km\/h/]);
});

test('a point of the chart names its test and opens it', async ({ app, page }) => {
  await openHistory(app);
  await page.getByRole('button', { name: /^Léger 20 m · 11\.5 km\/h/ }).click();
  await expect(app.getById('result-mas')).toHaveText('11.5');
});

test('the list is virtualised', async ({ app }) => {
  await openHistory(app, { sessionCount: 1000 });
  await expect(app.getById('history-entry').first()).toBeVisible();
  expect(await app.getById('history-entry').count()).toBeLessThan(100);
});

test("a session's feel can be edited", async ({ app }) => {
  await openHistory(app);
  await app.getText('Garage circuit').click();
  await app.chooseOption('10');
  await app.tapId('save');
  await expect(app.getById('history-entry').filter({ hasText: 'Garage circuit' })).toContainText(
    'RPE 10',
  );
});

test('a session is deleted after confirmation', async ({ app }) => {
  await openHistory(app);
  await app.getText('Garage circuit').click();
  await app.tapButton('Delete');
  await app.tapId('confirm');
  await expect(app.getById('history-entry')).toHaveCount(7);
});

test('a session can be run again', async ({ app }) => {
  await openHistory(app);
  await app.getText('Garage circuit').click();
  await app.tapButton('Run again');
  await expect(app.getById('exercise')).toHaveText('Burpee');
});
