import { readdirSync, readFileSync } from 'node:fs';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { mersenne } from 'pure-rand/generator/mersenne';

import { createSampleData } from '../../dev/sampleData';
import { expect, test } from './support/fixtures';

const ACTION_COUNT = 500;
const RELOAD_INTERVAL = 45;
const SEED = Number(process.env.WALK_SEED ?? 1);
const TEXTS = [
  '',
  '7',
  '12',
  '10,45',
  '1500',
  '2014',
  '-1',
  'Burpee',
  '=1+1',
  '🔥'.repeat(35),
  'Léa;f;2014\nTiméo;m;2013',
  '{{count}} $t(tabs)',
];
/** The walk never confirms a deletion, in any language, so every stored record must survive it. */
const DELETE_LABELS = readdirSync('assets/locales').flatMap((fileName) => {
  const { common, roster } = JSON.parse(readFileSync(`assets/locales/${fileName}`, 'utf8'));
  return [common.delete, roster.deleteAndRemoveName];
});

/** Returns a random enabled control of the topmost screen or dialog. */
const pickControl = (page, randomValues) =>
  page.evaluateHandle(
    ([kindValue, indexValue, excludedLabels]) => {
      const root = document.querySelector('[aria-modal=true]') ?? document;
      const controls = [
        ...root.querySelectorAll(
          'input, textarea, button, [role=radio], [role=checkbox], [role=switch], [role=tab]',
        ),
      ].filter(
        (control) =>
          control.checkVisibility() &&
          control.ariaDisabled !== 'true' &&
          !excludedLabels.includes(control.textContent),
      );
      // Choosing the kind first keeps long lists from crowding out the main actions.
      const kinds = Object.values(
        Object.groupBy(
          controls,
          (control) => control.dataset.testid?.split('-')[0] ?? control.role,
        ),
      );
      const kind = kinds[kindValue % kinds.length] ?? [document.body];
      const control = kind[indexValue % kind.length];
      control.scrollIntoView({ block: 'nearest' });
      return control;
    },
    [...randomValues, DELETE_LABELS],
  );

test('a random walk of 500 actions, with reloads, raises no error and loses no data', async ({
  app,
  page,
}) => {
  test.slow();
  const random = mersenne(SEED);
  const drawValue = () => uniformInt(random, 0, 1_000_000);
  const userData = createSampleData();
  await app.openApp(userData);

  for (let step = 1; step <= ACTION_COUNT; step += 1) {
    if (step % RELOAD_INTERVAL === 0) {
      await page.reload();
      await expect(app.getById('new-workout')).toBeVisible();
      await page
        .getByRole('tab')
        .nth(drawValue() % 5)
        .click();
    }
    const control = await pickControl(page, [drawValue(), drawValue()]);
    const box = await control.boundingBox();
    const text = TEXTS[drawValue() % TEXTS.length];
    // A running timer may have removed the control in the meantime.
    if (box) await page.mouse.click(box.x + box.width / 2, box.y + box.height / 2);
    if (await control.evaluate((element) => element.matches('input:focus, textarea:focus'))) {
      await page.keyboard.press('ControlOrMeta+a');
      await page.keyboard.insertText(text);
    }
    await page.waitForTimeout(40);
  }

  await page.reload();
  await app.openTab('History');
  await expect(app.getById('history-entry').first()).toBeVisible();
  await expect(page.getByRole('alert')).toHaveCount(0);
  for (const name of ['workouts', 'sessions', 'athletes', 'results']) {
    const storedIds = (await app.readCollection(name)).map(({ id }) => id);
    expect(storedIds).toEqual(expect.arrayContaining(userData[name].map(({ id }) => id)));
  }
});
