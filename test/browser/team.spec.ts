import { buildAthletes, buildTeamResult } from '../support/builders';
import { expect, test } from './support/fixtures';

const createNames = (count) => Array.from({ length: count }, (_, index) => `Runner ${index + 1}`);

const openTeamSetup = async (app, names, protocol = 'leger') => {
  await app.openApp({ athletes: buildAthletes(names) });
  await app.openTab('Tests');
  await app.tapId(`test-${protocol}`, 'mode-team');
};

const startTeamTest = async (app, names) => {
  await openTeamSetup(app, names);
  await app.tapId('select-all', 'start');
  await app.fastForward(245);
  await expect(app.getById('athlete-tile')).toHaveCount(names.length);
  return app.getById('athlete-tile');
};

const readTileBoxes = (tiles) =>
  tiles.evaluateAll((elements) =>
    elements.map((element) => element.getBoundingClientRect().toJSON()),
  );

test('acceptance 7: the 41st check is blocked with "Maximum 40"', async ({ app, page }) => {
  await openTeamSetup(app, createNames(41));
  for (const name of createNames(41)) await app.getControl('checkbox', name).click();
  await expect(app.getText('Maximum 40')).toBeInViewport();
  await expect(page.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Runner 41');
});

test('acceptance 8: A out at stage 5, B at stage 7 and C finishing rank C, B, A in History', async ({
  app,
  page,
}) => {
  await startTeamTest(app, ['A', 'B', 'C']);
  await app.tapButton('A');
  await app.fastForward(370);
  await app.tapButton('B');
  await app.fastForward(1264.5);
  await app.tapId('save');
  await page.reload();
  await app.openTab('History');
  await app.tapId('history-entry');
  await expect(app.getById('ranking-row')).toHaveText([
    /^1C.*21\s·\s1518\.5/,
    /^2B.*11\.0/,
    /^3A.*10\.0/,
  ]);
});

for (const viewport of [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
]) {
  test(`40 tiles of at least 44 px fit ${viewport.width}×${viewport.height}`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize(viewport);
    const boxes = await readTileBoxes(await startTeamTest(app, createNames(40)));
    const { y: footerTop } = await app.getById('stop').boundingBox();
    expect(
      boxes.filter(
        (box) =>
          box.width < 44 || box.height < 44 || box.bottom > footerTop || box.right > viewport.width,
      ),
    ).toEqual([]);
  });
}

test('tiles do not move for a tap or an interruption', async ({ app }) => {
  const tiles = await startTeamTest(app, createNames(30));
  const boxes = await readTileBoxes(tiles);
  await tiles.first().tap();
  expect(await readTileBoxes(tiles)).toEqual(boxes);
  await app.simulateCall();
  await expect(app.getControl('button', 'Resume')).toBeVisible();
  expect(await readTileBoxes(tiles)).toEqual(boxes);
});

test('a reload after 18 of 30 taps keeps all 18', async ({ app, page }) => {
  const tiles = await startTeamTest(app, createNames(30));
  for (let index = 0; index < 18; index += 1) await tiles.nth(index).tap();
  await page.reload();
  await app.openTab('History');
  await expect(app.getById('history-entry')).toContainText('Interrupted');
  const [{ entries }] = await app.readCollection('results');
  expect(
    entries
      .filter(({ status }) => status === 'recorded')
      .map(({ name }) => name)
      .sort(),
  ).toEqual(createNames(18).sort());
});

test('two simultaneous touches both count, at touch-down', async ({ app, page, context }) => {
  const boxes = await readTileBoxes(await startTeamTest(app, createNames(30)));
  const touchPoints = [boxes[0], boxes[13]].map(({ x, y }, id) => ({ x: x + 20, y: y + 20, id }));
  await (
    await context.newCDPSession(page)
  ).send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await expect(app.getById('running-count')).toHaveText('28 running');
});

test('undoing the last runner keeps the test going', async ({ app }) => {
  await startTeamTest(app, ['A', 'B']);
  for (const name of ['A', 'B', 'Undo B']) await app.tapButton(name);
  await app.fastForward(370);
  await expect(app.getById('level')).toHaveText('7');
  await expect(app.getById('running-count')).toHaveText('1 running');
});

test('a second tap on a stopped tile changes nothing', async ({ app }) => {
  const tile = (await startTeamTest(app, ['A', 'B'])).first();
  await tile.tap();
  await app.fastForward(600);
  await tile.tap();
  await expect(tile).toHaveAccessibleName(/^A, stopped at [45]\s·\s/);
});

test('holding a stopped tile puts the athlete back in, long after Undo has gone', async ({
  app,
}) => {
  const tile = (await startTeamTest(app, ['A', 'B'])).first();
  await tile.tap();
  await app.fastForward(600);
  await expect(app.getControl('button', 'Undo A')).toBeHidden();
  await tile.click({ delay: 1200 });
  await expect(app.getById('running-count')).toHaveText('2 running');
});

test('a finger resting on a running tile stops the athlete and does not put them back', async ({
  app,
}) => {
  await (await startTeamTest(app, ['A', 'B'])).first().click({ delay: 1200 });
  await expect(app.getById('running-count')).toHaveText('1 running');
});

test('Stop says how many still run and what they will get', async ({ app, page }) => {
  await startTeamTest(app, ['A', 'B', 'C']);
  await app.tapButton('A');
  await app.fastForward(603.3);
  await app.tapId('stop');
  await expect(page.getByRole('dialog')).toContainText(
    '2 athletes are still running and will get: Stage 10 completed',
  );
});

test('in a typed team test, Next moves down the list and a blank is absent', async ({
  app,
  page,
}) => {
  await openTeamSetup(app, ['A', 'B', 'C'], 't-test');
  await app.tapId('select-all', 'enter-result', 'field-value');
  await page.keyboard.type('11,2\n\n10.4');
  await app.tapId('calculate');
  await expect(app.getById('ranking-row')).toHaveText([/^1C.*10\.40/, /^2A.*11\.20/, '–BAbsent']);
});

test('a reload while a class is being typed in keeps the scores so far', async ({ app, page }) => {
  await openTeamSetup(app, ['A', 'B'], 't-test');
  await app.tapId('select-all', 'enter-result');
  await app.getById('field-value').first().fill('11.2');
  await page.reload();
  await app.openTab('History');
  await app.tapId('history-entry');
  await expect(app.getById('ranking-row').first()).toHaveText(/^1A.*11\.20/);
});

test.describe('a saved team result', () => {
  test.use({ locale: 'en-DE' });

  test.beforeEach(async ({ app }) => {
    await app.openApp({
      results: [buildTeamResult('leger', { A: { level: '5' }, B: { level: '7' } })],
    });
    await app.openTab('History');
    await app.tapId('history-entry');
  });

  test('is ranked again after a correction', async ({ app }) => {
    await app.getById('ranking-row').last().click();
    await app.tapButton('Correct score');
    await app.getById('field-level').fill('9');
    await app.tapId('confirm');
    await expect(app.getById('ranking-row')).toHaveText([/^1A/, /^2B/]);
    expect((await app.readCollection('results'))[0].entries[0]).toMatchObject({
      name: 'A',
      level: 9,
    });
  });

  test("is shared as a CSV with the region's separators", async ({ app }) => {
    const { name, text } = await app.downloadFile(() => app.tapId('share'));
    expect(name).toBe('chalklap-leger-7b-2027-01-08.csv');
    expect(text).toContain('7b;1;B;Female;13;7;10;11,5;');
  });
});
