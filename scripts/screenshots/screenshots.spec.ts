import { createSampleData } from '../../dev/sampleData';
import { AppDriver } from '../../test/browser/support/appDriver';
import { test } from '../../test/browser/support/fixtures';
import { tourScreens } from '../../test/browser/support/screenTour';

const VIEWPORTS = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  wide: { width: 1100, height: 800 },
};
const FADE_MS = 150;

for (const language of ['en', 'de', 'ja']) {
  for (const colorScheme of ['dark', 'light'] as const) {
    for (const [sizeName, viewport] of Object.entries(VIEWPORTS)) {
      const variant = `${language}-${colorScheme}-${sizeName}`;
      test.describe(() => {
        test.use({ locale: language, colorScheme, viewport });
        test(variant, ({ app, page }) =>
          tourScreens(app, language, async (name) => {
            await page.waitForTimeout(FADE_MS);
            await page.screenshot({ path: `output/screenshots/${variant}/${name}.png` });
          }),
        );

        // Apart from the tour, because the `app` fixture fails on the error that React logs.
        test(`${variant} recovery`, async ({ page }) => {
          const app = new AppDriver(page);
          await app.openApp(createSampleData());
          await app.causeRenderError();
          await page.getByRole('tablist').waitFor({ state: 'detached' });
          await page.screenshot({ path: `output/screenshots/${variant}/recovery.png` });
        });
      });
    }
  }
}
