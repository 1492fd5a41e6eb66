import { buildAthletes, buildWorkout } from '../support/builders';
import { expect, test } from './support/fixtures';

/** Taps twice near the right end of a control, 120 ms apart, whatever is there the second time. */
const doubleTap = async (locator) => {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  await locator.page().evaluate(
    async ([clientX, clientY]) => {
      for (let tap = 0; tap < 2; tap += 1) {
        document
          .elementFromPoint(clientX, clientY)
          .dispatchEvent(
            new MouseEvent('click', { bubbles: true, cancelable: true, clientX, clientY }),
          );
        await new Promise((resolve) => setTimeout(resolve, 120));
      }
    },
    [x + width * 0.8, y + height / 2],
  );
};

const startTeamTest = async (app) => {
  await app.openApp({ athletes: buildAthletes(['A', 'B', 'C']) });
  await app.openTab('Tests');
  await app.tapId('test-leger', 'mode-team', 'select-all', 'start');
  await app.fastForward(245);
  await app.page.waitForTimeout(400);
};

test("a double tap on a menu's Delete does not confirm it", async ({ app }) => {
  await app.openApp({ workouts: [buildWorkout()] });
  await app.tapButton('Options for Tabata');
  await doubleTap(app.getControl('button', 'Delete'));
  await expect(app.getById('confirm')).toBeVisible();
});

test('a double tap on the Tests tab does not discard an unsaved ranking', async ({ app }) => {
  await startTeamTest(app);
  await app.tapId('stop', 'confirm');
  await doubleTap(app.getControl('tab', 'Tests'));
  await expect(app.getControl('dialog', 'Discard this result?')).toBeVisible();
});

test('a double tap on Undo puts back one athlete', async ({ app }) => {
  await startTeamTest(app);
  for (const name of ['A', 'B']) await app.tapButton(name);
  await doubleTap(app.getControl('button', 'Undo B'));
  await expect(app.getById('running-count')).toHaveText('2 running');
});
