import path from 'node:path';

export const startAudioCapture = async (page) => {
  await page.addScriptTag({ path: path.join(__dirname, 'audioCapture.js') });
  await page.evaluate(() => window.captureReady);
};

/** Returns the times of the sounds heard so far, shifted so that the first is at `firstSec`. */
export const readOnsetSecs = async (page, firstSec) => {
  const onsetSecs = await page.evaluate(() => window.onsetSecs);
  return onsetSecs.map((atSec) => atSec - onsetSecs[0] + firstSec);
};
