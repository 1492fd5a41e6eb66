import { readFileSync } from 'node:fs';

import { buildAthletes, buildTeamResult } from '../support/builders';
import { expect, test } from './support/fixtures';

const openRoster = async (app, userData) => {
  await app.openApp(userData);
  await app.openTab('Profile');
  await app.tapId('roster');
};

test('a pasted class of 30 is being tested after 8 taps', async ({ app }) => {
  await app.openApp();
  await app.openTab('Tests');
  await app.tapId('test-leger', 'mode-team', 'paste-list', 'paste-text');
  await app.page.keyboard.insertText(
    Array.from({ length: 30 }, (_, index) => `Runner ${index + 1}\tf\t2014`).join('\n'),
  );
  await app.tapId('paste-apply', 'select-all', 'start');
  await expect(app.getById('athlete-tile')).toHaveCount(30);
});

test('pasting the same list twice adds no duplicates', async ({ app }) => {
  await openRoster(app);
  for (let attempt = 0; attempt < 2; attempt += 1) {
    await app.pasteList(readFileSync('test/fixtures/rosters/german-short-years.txt', 'utf8'));
    await app.tapId('paste-apply');
  }
  await expect(app.getById('athlete-row')).toHaveText([
    /^Jette Öllbrück/,
    /^Léa De BrivalFemale · 2014 · 41.5 kg/,
    /^Timéo Vornay/,
  ]);
});

test('a class pasted again without its group rejoins that group', async ({ app }) => {
  await openRoster(app, { athletes: buildAthletes(['Léa', 'Timéo']) });
  await app.pasteList('Léa\nTiméo\nNoor');
  await app.tapId('paste-apply');
  expect(await app.readCollection('athletes')).toMatchObject(Array(3).fill({ group: '7b' }));
});

test("a column's meaning can be changed", async ({ app }) => {
  await openRoster(app);
  await app.pasteList('Léa De Brival;41\nTiméo Vornay;47');
  await app.getById('column-role').last().click();
  await app.chooseOption('Weight');
  await app.tapId('paste-apply');
  expect(await app.readCollection('athletes')).toMatchObject([{ weightKg: 41 }, { weightKg: 47 }]);
});

test('a name over 30 characters must be shortened first', async ({ app }) => {
  await openRoster(app);
  await app.pasteList('Léa Marie Charlotte De Brival-Vornay');
  await expect(app.getById('paste-apply')).toBeDisabled();
  await app.getControl('textbox', 'Shorten this name').fill('Léa De Brival');
  await app.tapId('paste-apply');
  await expect(app.getById('athlete-row')).toHaveAccessibleName('Léa De Brival');
});

test('more than 2,000 rows are refused', async ({ app, page }) => {
  await openRoster(app);
  await app.pasteList('Léa\n'.repeat(2001));
  await expect(page.getByRole('alert')).toContainText('at most 2,000 rows');
});

test('two athletes may share a name', async ({ app }) => {
  await openRoster(app, { athletes: buildAthletes(['Noor']) });
  await app.tapButton('Add athlete');
  await app.getControl('textbox', 'Name').fill('Noor');
  await app.tapId('save');
  await expect(app.getById('athlete-row')).toHaveText([/^Noor/, /^Noor/]);
});

for (const [button, expectedName] of [
  ['Delete', 'Noor'],
  ['Delete and remove the name', undefined],
]) {
  test(`"${button}" keeps the athlete's past score`, async ({ app }) => {
    await openRoster(app, {
      athletes: buildAthletes(['Noor']),
      results: [buildTeamResult('leger', { Noor: { level: '5' } })],
    });
    await app.tapId('athlete-row');
    await app.tapButton('Delete');
    await app.tapButton(button);
    await expect(app.getText('No athletes yet')).toBeVisible();
    const [{ name, level }] = (await app.readCollection('results'))[0].entries;
    expect([name, level]).toEqual([expectedName, 5]);
  });
}
