import { buildSoloResult } from '../support/builders';
import { expect, test } from './support/fixtures';

const BIRTH_YEAR_AT_30 = new Date().getFullYear() - 30;
const profile = {
  sex: 'm',
  birthYear: BIRTH_YEAR_AT_30,
  weightKg: 75,
  volume: 1,
  isSpeechEnabled: false,
  isMusicMixed: false,
};
const legerAt13Kmh = buildSoloResult('leger', { level: '10' }, { date: '2024-03-01T12:00' });

const openSetup = async (app, protocol, userData = { profile }) => {
  await app.openApp(userData);
  await app.openTab('Tests');
  await app.tapId(`test-${protocol}`);
};

const enterResult = async (app, fieldId, text) => {
  await app.tapId('enter-result');
  await app.getById(`field-${fieldId}`).fill(text);
  await app.tapId('calculate');
};

test('acceptance 6: Léger stage 10 for a man of 30 gives 13.0 km/h, VO₂max 53.6 and a band', async ({
  app,
}) => {
  await app.openApp();
  await app.openTab('Profile');
  await app.tapId('sex-m');
  await app.getById('birth-year').pressSequentially(String(BIRTH_YEAR_AT_30));
  await app.openTab('Tests');
  await app.tapId('test-leger');
  await enterResult(app, 'level', '10');
  await expect(app.getById('result-mas')).toHaveText('13.0');
  await expect(app.getById('result-vo2max')).toHaveText('53.6');
  await expect(app.getById('result-band')).toHaveText('Excellent');
  await expect(app.getText('Men, 30–39')).toBeVisible();
});

test('acceptance 12: a half-Cooper of 1500 m raises 13.0 km/h to 15.0, and the paces follow', async ({
  app,
}) => {
  await openSetup(app, 'half-cooper', { profile, results: [legerAt13Kmh] });
  await app.openTab('Profile');
  await expect(app.getById('profile-mas')).toHaveText('13.0');
  await app.openTab('Tests');
  await enterResult(app, 'value', '1500');
  await app.tapId('save');
  await app.openTab('Profile');
  await expect(app.getById('profile-mas')).toHaveText('15.0');
  await expect(app.getById('paces')).toContainText('120 %18.020.0 s');
});

test('acceptance 11: offline, a solo Léger runs and is saved', async ({ app, context }) => {
  await openSetup(app, 'leger');
  await context.setOffline(true);
  await app.tapId('start');
  await app.fastForward(604);
  await expect(app.getById('level')).toHaveText('11');
  await app.tapId('stop', 'confirm', 'save');
  await expect(app.getById('history-entry')).toHaveText([/Léger 20 m.*13\.0km\/h/]);
  expect(await app.readCollection('results')).toMatchObject([
    { isInterrupted: false, entries: [{ masKmh: 13, vo2max: 53.6 }] },
  ]);
});

test('deleting the newest result restores the speed before it', async ({ app }) => {
  await app.openApp({
    results: [legerAt13Kmh, buildSoloResult('half-cooper', { value: '1500' }, { id: 'newest' })],
  });
  await app.openTab('History');
  await app.tapId('history-entry');
  await app.tapButton('Delete');
  await app.tapId('confirm');
  await app.openTab('Profile');
  await expect(app.getById('profile-mas')).toHaveText('13.0');
});

test('the 30-15 asks for a missing weight before it starts', async ({ app }) => {
  await openSetup(app, 'ift-30-15', { profile: { ...profile, weightKg: undefined } });
  await app.tapId('start');
  await expect(app.getText('Enter a number from 10 to 300 kg')).toBeVisible();
  await app.getById('weight').fill('72,5');
  await app.tapId('start');
  await expect(app.getById('phase')).toHaveText('GET READY');
});

for (const [protocol, elapsedSec, expected] of [
  ['ift-30-15', 256, 'Walk to line B, face C'],
  ['gacon', 61, '106.25 m · then 112.5 m'],
]) {
  test(`${protocol} tells the runner where to go`, async ({ app }) => {
    await openSetup(app, protocol);
    await app.tapId('start');
    await app.fastForward(elapsedSec);
    await expect(app.getById('instruction')).toHaveText(expected);
  });
}

test('a beep test asks before starting with the sound off', async ({ app }) => {
  await openSetup(app, 'leger', { profile: { ...profile, volume: 0 } });
  await app.tapId('start');
  await expect(app.getControl('dialog', 'Sound is off')).toBeVisible();
});

test('a test resumed after a call is marked interrupted', async ({ app }) => {
  await openSetup(app, 'leger');
  await app.tapId('start');
  await app.fastForward(250);
  await app.simulateCall();
  await app.tapButton('Resume');
  await expect(app.getById('level')).toHaveText('5');
  await app.tapId('stop', 'confirm', 'save');
  await expect(app.getById('history-entry')).toContainText('Interrupted');
});

test('an impossible distance names the range, and the text stays', async ({ app }) => {
  await openSetup(app, 'cooper');
  await enterResult(app, 'value', '2.8');
  await expect(app.getText('Enter a number from 100 to 6000 m')).toBeVisible();
  await expect(app.getById('field-value')).toHaveValue('2.8');
});

test("Cooper's timer returns to the form, and logs no session", async ({ app }) => {
  await openSetup(app, 'cooper');
  await app.tapId('start');
  await app.fastForward(719.5);
  await expect(app.getById('field-value')).toBeVisible();
  expect(await app.readCollection('sessions')).toEqual([]);
});

test("a call during Cooper's timer marks the result interrupted", async ({ app }) => {
  await openSetup(app, 'cooper');
  await app.tapId('start');
  await app.fastForward(100);
  await app.simulateCall();
  await app.tapButton('Resume');
  await app.fastForward(719.5);
  await app.getById('field-value').fill('2800');
  await app.tapId('calculate', 'save');
  await expect(app.getById('history-entry')).toContainText('Interrupted');
});

test("a result's date can be corrected", async ({ app }) => {
  await openSetup(app, 'bolt');
  await enterResult(app, 'value', '25');
  await app.tapButton('Date');
  for (const [name, text] of [
    ['Day', '5'],
    ['Month', '3'],
    ['Year', '2024'],
  ])
    await app.getControl('textbox', name).fill(text);
  await app.tapId('confirm');
  await expect(app.getText('Mar 5, 2024')).toBeVisible();
});

test('guided sprints fill the form with their times', async ({ app }) => {
  await openSetup(app, 'repeated-sprints');
  await app.tapId('start');
  for (const index of [0, 1, 2, 3, 4, 5]) {
    await app.fastForward(50 * index + 7);
    await app.tapButton('Done');
  }
  const sprintSec = Number(await app.getById('field-sprint-6').inputValue());
  expect(sprintSec).toBeGreaterThanOrEqual(7);
  expect(sprintSec).toBeLessThan(15);
});

test('a score can be corrected on the result', async ({ app }) => {
  await openSetup(app, 'leger', { profile, results: [legerAt13Kmh] });
  await enterResult(app, 'level', '3');
  await app.tapButton('Correct score');
  await app.getById('field-level').fill('12');
  await app.tapId('confirm');
  await expect(app.getById('result-change')).toHaveText('+0.5 km/h since your last Léger 20 m');
});

test('a result that is discarded does not come back', async ({ app, page }) => {
  await openSetup(app, 'bolt');
  await enterResult(app, 'value', '25');
  await app.tapButton('Back');
  await app.tapButton('Discard');
  await page.reload();
  await app.openTab('History');
  await expect(app.getText('Nothing logged yet')).toBeVisible();
});

test('a solo result is shared as text', async ({ app }) => {
  await openSetup(app, 'ftp');
  await enterResult(app, 'value', '300 W');
  expect((await app.downloadFile(() => app.tapId('share'))).text).toContain('FTP: 285 W');
});
