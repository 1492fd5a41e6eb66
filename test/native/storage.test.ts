import { readFileSync } from 'node:fs';

import { createSampleData } from '../../dev/sampleData';
import { buildAthletes, buildWorkout } from '../support/builders';
import { disk, resetDisk } from '../support/fakeAsyncStorage';
import { launchApp } from '../support/launchApp';
import { decodeCollection, encodeDocument } from '../support/storageEntries';

const [lea, timeo] = buildAthletes(['Léa', 'Timéo']);
const CHUNK_KEY = 'chalklap:athletes:seed:first:0';

const storeAthletes = (items, version) => resetDisk(encodeDocument('athletes', { items }, version));
const readAthletesAfterRestart = async () => (await launchApp()).athleteStore.getItems();
const readFixture = (name) =>
  JSON.parse(readFileSync(`test/fixtures/format-1/${name}.json`, 'utf8'));
const throwIoError = () => {
  throw new Error('I/O error');
};

beforeEach(() => {
  resetDisk();
});

test('a store written in format 1 opens whole', async () => {
  resetDisk(readFixture('store'));
  const app = await launchApp();
  const { profile, workouts, favorites, sessions, athletes, results } = readFixture('backup');
  expect(app.profileStore.getState()).toEqual(profile);
  expect(
    [app.workoutStore, app.favoriteStore, app.sessionStore, app.athleteStore, app.resultStore].map(
      (store) => store.getItems(),
    ),
  ).toEqual([workouts, favorites, sessions, athletes, results]);
});

test('a fresh launch writes nothing', async () => {
  await launchApp();
  expect(disk.entries).toEqual({});
});

test('5,000 sessions and 1,000 results of 40 athletes round-trip', async () => {
  const { sessions, results } = createSampleData({
    sessionCount: 5000,
    teamResultCount: 1000,
    soloResultCount: 0,
  });
  const app = await launchApp();
  await Promise.all([app.sessionStore.commitItems(sessions), app.resultStore.commitItems(results)]);
  const restarted = await launchApp();
  expect(restarted.sessionStore.getItems()).toEqual(sessions);
  expect(restarted.resultStore.getItems()).toEqual(results);
});

test.each(['', 'x'])(
  'a chunk boundary never splits a surrogate pair (prefix %j)',
  async (prefix) => {
    const athlete = { ...lea, group: prefix + '😀'.repeat(200_000) };
    await (await launchApp()).athleteStore.commitItems([athlete]);
    expect(await readAthletesAfterRestart()).toEqual([athlete]);
  },
);

test('a change made before hydration is added to the stored data', async () => {
  storeAthletes([lea]);
  const app = await launchApp({ isLogbookLoaded: false });
  await app.athleteStore.commitItems([timeo]);
  expect(await readAthletesAfterRestart()).toEqual([lea, timeo]);
});

test('a deleted record leaves no old chunk behind', async () => {
  storeAthletes([lea]);
  const app = await launchApp();
  app.athleteStore.removeItem(lea.id);
  await app.flushPromises();
  expect(JSON.stringify(disk.entries)).not.toContain('Léa');
});

// A three-chunk write has seven steps: three chunks, the pointer, and three removals.
describe.each([0, 1, 2, 3, 4, 5, 6])('at step %i of a write', (failingStep) => {
  const oldAthlete = { ...lea, group: 'o'.repeat(600_000) };
  const newAthlete = { ...lea, group: 'n'.repeat(600_000) };

  const writeWithFault = async (isFailing) => {
    storeAthletes([oldAthlete]);
    const app = await launchApp();
    let step = -1;
    disk.beforeChange = () => {
      step += 1;
      if (isFailing(step)) throwIoError();
    };
    app.athleteStore.putItems([newAthlete]);
    await app.flushPromises();
  };

  test('a kill leaves the old data or the new', async () => {
    await writeWithFault((step) => step >= failingStep);
    expect(await readAthletesAfterRestart()).toEqual([failingStep <= 3 ? oldAthlete : newAthlete]);
  });

  test('a passing failure is retried', async () => {
    await writeWithFault((step) => step === failingStep);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await readAthletesAfterRestart()).toEqual([newAthlete]);
  });
});

describe.each([
  [
    'a corrupt chunk',
    () => (disk.entries[CHUNK_KEY] = disk.entries[CHUNK_KEY].replace('[', '#')),
    'unreadable',
    [],
  ],
  ['a cut-off chunk', () => (disk.entries[CHUNK_KEY] = '{"state"'), 'unreadable', []],
  ['a corrupt pointer', () => (disk.entries['chalklap:athletes'] = '???'), 'unreadable', []],
  [
    'a read error',
    () => (disk.beforeRead = (key) => key.includes('athletes') && throwIoError()),
    'unreadable',
    [],
  ],
  ['one bad record', () => storeAthletes([{ id: 7 }, lea]), 'invalidRecords', [lea]],
  ['a newer format', () => storeAthletes([lea], 2), 'newerFormat', []],
])('%s', (_, damageStore, problem, readableAthletes) => {
  beforeEach(() => {
    storeAthletes([lea]);
    damageStore();
  });

  test('is reported', async () => {
    expect((await launchApp()).useStorageStatus.getState().readProblems).toEqual([
      { name: 'athletes', problem },
    ]);
  });

  test('leaves the collection usable, and later writes destroy nothing', async () => {
    const originalValues = Object.values(disk.entries);
    const app = await launchApp();
    disk.beforeRead = () => undefined;
    await app.athleteStore.commitItems([timeo]);
    await (await launchApp()).athleteStore.commitItems([timeo]);
    expect(await readAthletesAfterRestart()).toEqual([...readableAthletes, timeo]);
    expect(Object.values(disk.entries)).toEqual(expect.arrayContaining(originalValues));
  });
});

describe('a full disk', () => {
  let app;

  beforeEach(async () => {
    storeAthletes([lea]);
    app = await launchApp();
    disk.capacityBytes = 0;
    app.athleteStore.putItems([timeo]);
    await app.flushPromises();
  });

  test('is reported', () => {
    expect(app.useStorageStatus.getState().failedWrites).toEqual(['athletes']);
  });

  test('keeps the change in memory and the old data on disk', () => {
    expect([app.athleteStore.getItems(), decodeCollection(disk.entries, 'athletes')]).toEqual([
      [lea, timeo],
      [lea],
    ]);
  });

  test('is resolved by Retry once there is space', async () => {
    disk.capacityBytes = Infinity;
    app.retryFailedWrites();
    await app.flushPromises();
    expect([
      app.useStorageStatus.getState().failedWrites,
      decodeCollection(disk.entries, 'athletes'),
    ]).toEqual([[], [lea, timeo]]);
  });
});

test('a finished run survives a failed write of History, through its checkpoint', async () => {
  const app = await launchApp();
  disk.beforeChange = (key) => key.includes('sessions') && throwIoError();
  app.startWorkoutRun(buildWorkout(), 'workout');
  await app.playLocked(240);
  disk.beforeChange = () => undefined;
  expect((await launchApp()).sessionStore.getItems()).toMatchObject([{ completed: true }]);
});

test('delete-all clears keys, set-aside copies, checkpoints, cached files and memory', async () => {
  resetDisk({ ...readFixture('store'), 'chalklap:athletes': 'corrupt' });
  const app = await launchApp();
  await app.athleteStore.commitItems([lea]);
  app.files.set('file:///cache/chalklap/ranking.csv', []);
  app.updateResult({ ...app.resultStore.getItems()[0], id: 'unsaved' });

  await app.deleteAllData();
  await jest.advanceTimersByTimeAsync(10_000);
  expect([
    disk.entries,
    app.files.size,
    app.sessionStore.getItems(),
    app.profileStore.getState().sex,
  ]).toEqual([{}, 0, [], undefined]);
});
