import { FIELD_TESTS } from '@/core/fieldTests/definitions';

import { buildAthletes } from '../support/builders';
import { resetDisk } from '../support/fakeAsyncStorage';
import { launchApp } from '../support/launchApp';

// Léger shuttles end 8.47, 16.94, 25.41 and 33.88 s after the 5 s get-ready.
const SOLO = { mode: 'solo', people: [{ sex: 'm', birthYear: 1997 }] };
const TEAM = { mode: 'team', people: buildAthletes(['A', 'B']) };

let app;

const startLeger = async (participants, playSec) => {
  app.startTestRun({ protocol: 'leger', group: '', ...participants }, FIELD_TESTS.leger.beeps);
  await app.playInForeground(playSec);
};

const readResultsAfterRestart = async () => {
  await app.flushPromises();
  return (await launchApp()).resultStore.getItems();
};

beforeEach(async () => {
  resetDisk();
  app = await launchApp();
});

test('a solo score is taken when Stop is pressed, not when it is confirmed', async () => {
  await startLeger(SOLO, 20);
  app.requestTestStop();
  await app.playInForeground(20);
  app.stopTestRun();
  expect(await readResultsAfterRestart()).toMatchObject([
    { isInterrupted: false, entries: [{ level: 1, shuttles: 1 }] },
  ]);
});

test('cancelling Stop lets the score go on', async () => {
  await startLeger(SOLO, 20);
  app.requestTestStop();
  app.cancelTestStop();
  await app.playInForeground(20);
  app.stopTestRun();
  expect(await readResultsAfterRestart()).toMatchObject([{ entries: [{ shuttles: 4 }] }]);
});

test('stopping during the get-ready saves nothing', async () => {
  await startLeger(SOLO, 3);
  app.requestTestStop();
  await app.playInForeground(10);
  app.stopTestRun();
  expect(await readResultsAfterRestart()).toEqual([]);
});

test('a tap is scored from the player, not from the last status event', async () => {
  await startLeger(TEAM, 13);
  app.getPlayer().currentTime = 13.48;
  app.stopAthlete(0);
  expect((await readResultsAfterRestart())[0].entries[0]).toMatchObject({
    name: 'A',
    shuttles: 1,
    status: 'recorded',
  });
});

test('after a kill, tapped athletes keep their scores and the others get the last checkpoint', async () => {
  await startLeger(TEAM, 15);
  app.stopAthlete(0);
  await app.playLocked(20);
  expect(await readResultsAfterRestart()).toMatchObject([
    {
      isInterrupted: true,
      entries: [
        { name: 'B', shuttles: 3, status: 'finished' },
        { name: 'A', shuttles: 1 },
      ],
    },
  ]);
});

test.each([
  [4.5, true],
  [5.5, false],
])('%d s after the last runner is tapped, playing is %s', async (elapsedSec, expected) => {
  await startLeger(TEAM, 15);
  app.stopAthlete(0);
  app.stopAthlete(1);
  await app.playInForeground(elapsedSec);
  expect([app.getPlayer().playing, app.useTestRun.getState().isActive]).toEqual([
    expected,
    expected,
  ]);
});

describe('after a call in the second shuttle', () => {
  beforeEach(async () => {
    await startLeger(SOLO, 20);
    const endCall = app.startCall();
    await app.playLocked(30);
    endCall();
    await app.playInForeground(10);
  });

  test('the test stays silent although the system resumes playback', () => {
    expect([app.usePlayback.getState().status, app.getPlayer().playing]).toEqual([
      'interrupted',
      false,
    ]);
  });

  test.each([
    [13.4, 1],
    [13.6, 2],
  ])(
    'Resume repeats that shuttle behind a get-ready: %d s later the score is %i',
    async (elapsedSec, shuttles) => {
      app.resumeTestRun();
      await app.playInForeground(elapsedSec);
      app.stopTestRun();
      expect(await readResultsAfterRestart()).toMatchObject([
        { isInterrupted: true, entries: [{ shuttles }] },
      ]);
    },
  );
});
