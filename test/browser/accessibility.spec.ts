import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/fixtures';
import { tourScreens } from './support/screenTour';

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...['button', 'radio', 'checkbox', 'switch', 'tab', 'slider', 'spinbutton'].map(
    (role) => `[role=${role}]`,
  ),
].join();

// Visibility is checked in the page, because a virtualised list can drop a row after the query.
const findSmallTargets = (page) =>
  page.locator(CONTROL_SELECTOR).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility())
      .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < 44)
      .map((control) => `small target: ${control.ariaLabel ?? control.textContent}`),
  );

const findViolations = async (page) => {
  // Legacy mode runs in the page itself, which is faster, and the app has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.map(
    ({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 160)} ${nodes[0].failureSummary}`,
  );
};

for (const colorScheme of ['dark', 'light']) {
  test.describe(() => {
    test.use({ colorScheme, reducedMotion: 'reduce' });

    test(`every screen in the ${colorScheme} theme passes axe and has 44 px targets`, async ({
      app,
      page,
    }) => {
      test.slow();
      const problems = [];
      await tourScreens(app, 'en', async (screenName) => {
        const screenProblems = [...(await findViolations(page)), ...(await findSmallTargets(page))];
        problems.push(...screenProblems.map((problem) => `${screenName}: ${problem}`));
      });
      expect(problems).toEqual([]);
    });
  });
}
