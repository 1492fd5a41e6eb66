import { expect, test } from './support/fixtures';

const NAMES = [
  'Burpee',
  'Şınav',
  'バーピー',
  '🔥 Finisher',
  '400 m run',
  'Plank',
  'Lunge',
  'Row',
  'Dip',
  'Squat',
  'Sprint',
  'Tyre flip',
];

const readNames = (page) =>
  page.getByTestId(/^exercise-\d+$/).evaluateAll((inputs) => inputs.map(({ value }) => value));

const dragRound = async (app, roundNumber, rowCount) => {
  const { mouse } = app.page;
  const { x, y } = await app
    .getControl('button', `Drag to reorder Round ${roundNumber}`)
    .boundingBox();
  await mouse.move(x + 22, y + 22);
  await mouse.down();
  for (let step = 1; step <= 12; step += 1) {
    await app.page.waitForTimeout(60);
    await mouse.move(x + 22, y + 22 + (62 * rowCount * step) / 12);
  }
  await app.page.waitForTimeout(200);
  await mouse.up();
};

test.beforeEach(async ({ app }) => {
  await app.openApp();
  await app.tapId('new-workout');
});

test('twelve names follow their rounds through a drag, a reload, two sets and into History', async ({
  app,
  page,
}) => {
  for (const name of [...Array(4).fill('More rounds'), 'More sets']) await app.tapButton(name);
  await app.tapId('exercise-1');
  for (const name of NAMES) {
    await page.keyboard.insertText(name);
    await page.keyboard.press('Enter');
  }
  await expect(app.getById('format-tabata')).not.toBeInViewport();
  await dragRound(app, 12, -3);
  const expectedNames = [...NAMES.slice(0, 8), 'Tyre flip', 'Dip', 'Squat', 'Sprint'];
  await expect.poll(() => readNames(page)).toEqual(expectedNames);
  await app.tapId('save');

  await page.reload();
  await expect(app.getById('workout-card')).toContainText('Burpee, Şınav, バーピー +9');
  await app.tapId('workout-card');
  const twoSets = [...expectedNames, ...expectedNames];
  for (const [index, name] of twoSets.entries()) {
    await app.fastForward(60 * index + 1);
    await expect(app.getById('round')).toHaveText(`${(index % 12) + 1}/12`);
    await expect(app.getById('exercise')).toHaveText(name);
  }
  await app.tapId('skip', 'save', 'history-entry');
  await expect(app.getById('numbered-row')).toContainText(twoSets);
});

test('a saved, named six-station circuit is running after 11 taps', async ({ app }) => {
  await app.tapId(
    'format-circuit',
    'exercise-1',
    ...Array(6).fill('suggestion'),
    'save',
    'workout-card',
  );
  await app.waitUntilPlaying();
  const [{ rounds }] = await app.readCollection('workouts');
  expect(new Set(rounds.map(({ exercise }) => exercise).filter(Boolean)).size).toBe(6);
});

test('Return keeps a typo as typed, although a suggestion is offered', async ({ app, page }) => {
  await app.getById('exercise-1').fill('brupee');
  await expect(app.getById('suggestion').first()).toHaveText('Burpee');
  await page.keyboard.press('Enter');
  await expect(app.getById('exercise-2')).toBeFocused();
  await expect(app.getById('exercise-1')).toHaveValue('brupee');
});

test("the user's own name is suggested in the next workout", async ({ app }) => {
  await app.getById('exercise-1').fill('Garden gate vault');
  await app.tapId('save', 'new-workout');
  await app.getById('exercise-1').fill('vault');
  await expect(app.getById('suggestion').first()).toHaveAccessibleName('Garden gate vault');
});

test('the focused field and its suggestions stay in view when the window shrinks', async ({
  app,
  page,
}) => {
  await app.tapId('exercise-5');
  await page.setViewportSize({ width: 390, height: 480 });
  await expect(app.getById('exercise-5')).toBeInViewport({ ratio: 1 });
  await expect(app.getById('suggestion').first()).toBeInViewport({ ratio: 1 });
});

test('a pasted name that is too long blocks the paste', async ({ app }) => {
  await app.pasteList(`Squat\n${'x'.repeat(31)}`);
  await expect(app.getById('numbered-row').last()).toContainText('Too long');
  await expect(app.getById('paste-apply')).toBeDisabled();
});

for (const [actions, expected] of [
  [['Duplicate'], ['A', 'B', 'B', 'C', 'D']],
  [['Move up'], ['B', 'A', 'C', 'D']],
  [['Move down'], ['A', 'C', 'B', 'D']],
  [['Split into left and right'], ['A', 'B (left)', 'B (right)', 'C', 'D']],
  [['Use this name for all rounds'], ['B', 'B', 'B', 'B']],
  [['Repeat the names so far'], ['A', 'B', 'A', 'B']],
  [['Delete'], ['A', 'C', 'D']],
  [
    ['Delete', 'Undo'],
    ['A', 'B', 'C', 'D'],
  ],
]) {
  test(`the menu of round 2: ${actions.join(', ')}`, async ({ app, page }) => {
    await app.pasteList('A, B, C, D');
    await app.tapId('paste-apply');
    for (const name of ['Options for Round 2', ...actions]) await app.tapButton(name);
    await expect.poll(() => readNames(page)).toEqual(expected);
  });
}

test('History keeps names, skips and work times after the workout is deleted', async ({ app }) => {
  await app.pasteList('Squat\nPlank\nSquat');
  await app.tapId('paste-apply', 'save', 'workout-card');
  await app.fastForward(31);
  await app.tapId('pause', 'skip', 'skip', 'pause');
  await app.fastForward(149.5);
  await app.tapId('save');
  await app.openTab('Timer');
  for (const name of ['Options for Intervals', 'Delete', 'Delete']) await app.tapButton(name);
  await expect(app.getText('No workouts yet')).toBeVisible();

  await app.openTab('History');
  await app.tapId('history-entry');
  await expect(app.getById('numbered-row')).toHaveText([
    '1Squat0:30',
    /^2PlankSkipped/,
    '3Squat0:30',
  ]);
  await expect(app.getById('exercise-total')).toHaveText(['Squat1:00', 'Plank0:00']);
});
