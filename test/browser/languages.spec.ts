import library from '../../assets/library.json';
import { buildSoloResult } from '../support/builders';
import { expect, test } from './support/fixtures';
import { tourScreens } from './support/screenTour';

const LANGUAGES = ['en', 'fr', 'es', 'pt', 'de', 'it', 'pl', 'nl', 'tr', 'ja'];

/** Lists texts that are raw keys, that leave the window, or that are broken inside a word. */
const findTextProblems = (page) =>
  page.evaluate(() => {
    const problems = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      const { currentNode: node } = walker;
      const text = node.textContent;
      if (!node.parentElement.checkVisibility() || node.parentElement.tagName === 'TEXTAREA')
        continue;
      if (/{{|undefined|NaN|^[a-zA-Z]{3,}(\.[\w-]+)+$/.test(text)) problems.push(`raw: ${text}`);

      let scroller = node.parentElement;
      while (scroller && getComputedStyle(scroller).overflowX !== 'auto')
        scroller = scroller.parentElement;
      for (const { 0: word, index } of text.matchAll(/[\p{Script=Latin}\d]+|\S/gu)) {
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const boxes = [...range.getClientRects()].filter(({ width }) => width > 0);
        const isTruncated = getComputedStyle(node.parentElement).textOverflow === 'ellipsis';
        if (boxes.length > 1 && !isTruncated) problems.push(`broken: ${word}`);
        if (
          !scroller &&
          !isTruncated &&
          boxes.some(({ left, right }) => left < 0 || right > innerWidth)
        )
          problems.push(`overflow: ${text}`);
      }
    }
    return problems;
  });

for (const language of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: language, viewport: { width: 320, height: 568 } });

    test(`every screen in ${language} at 320 px has no raw key and no overflow`, async ({
      app,
      page,
    }) => {
      test.slow();
      const problems = [];
      await tourScreens(app, language, async (screenName) => {
        problems.push(
          ...(await findTextProblems(page)).map((problem) => `${screenName}: ${problem}`),
        );
      });
      expect(problems).toEqual([]);
    });
  });
}

for (const [locale, expectedLanguage, expectedChunks] of [
  ['pt-PT', 'pt', ['index', 'pt']],
  ['sv-SE', 'en', ['index']],
]) {
  test.describe(() => {
    test.use({ locale });

    test(`the device locale ${locale} loads only ${expectedLanguage}`, async ({ app, page }) => {
      const chunkNames = [];
      page.on('request', (request) =>
        chunkNames.push(...(/\/(\w+)-\w+\.js$/.exec(request.url())?.slice(1) ?? [])),
      );
      await app.openApp();
      await expect(page.locator('html')).toHaveAttribute('lang', expectedLanguage);
      expect(chunkNames).toEqual(expectedChunks);
    });
  });
}

test('Profile changes words, numbers and dates at once, and the choice is kept', async ({
  app,
  page,
}) => {
  await app.openApp({
    results: [buildSoloResult('leger', { level: '10' }, { date: '2024-03-01T12:00' })],
  });
  await app.openTab('History');
  await app.openTab('Profile');
  await app.tapButton('Language English');
  await app.chooseOption('Deutsch');
  await expect(app.getById('profile-mas')).toHaveText('13,0');
  await app.openTab('History');
  await expect(app.getText('MÄRZ 2024')).toBeVisible();
  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');
});

test.describe(() => {
  test.use({ locale: 'pl' });

  test('Polish plurals are right without Intl.PluralRules, as on Hermes', async ({ app, page }) => {
    await page.addInitScript('delete Intl.PluralRules');
    await app.openApp({
      favorites: library.slice(0, 2).map(({ id }) => ({ targetId: id, kind: 'library' })),
    });
    await app.openTab('Library');
    await expect(app.getById('library-count')).toHaveText('90 sesji');
    await page.getByRole('switch').click();
    await expect(app.getById('library-count')).toHaveText('2 sesje');
  });
});

test.describe(() => {
  test.use({ locale: 'tr' });

  test('Turkish capitals keep the dotted İ', async ({ app }) => {
    await app.openApp();
    await app.tapId('new-workout', 'save', 'workout-card', 'skip', 'skip');
    await expect(app.getById('phase')).toHaveText('DİNLENME');
  });
});
