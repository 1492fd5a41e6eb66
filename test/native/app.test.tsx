import 'react-native-gesture-handler/jestSetup';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { App } from '@/App';
import { deleteAllData } from '@/state/appLifecycle';
import { workoutStore } from '@/state/collections';
import { abortActiveRun } from '@/state/run/activeRun';

import { buildWorkout } from '../support/builders';
import { AD_TEXT, createFakeAdSlot } from '../support/fakeAdSlot';
import { audio } from '../support/fakeAudio';
import { files } from '../support/fakeFileSystem';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-draggable-flatlist', () => jest.requireActual('react-native').FlatList);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const renderApp = async (adSlot) => {
  render(<App adSlot={adSlot} />);
  await screen.findByTestId('new-workout');
  await advanceTime(100);
};

const pressControl = async (element) => {
  fireEvent.press(element, { nativeEvent: { pageX: 100, pageY: 100 } });
  await advanceTime(100);
};

beforeEach(async () => {
  jest.useFakeTimers();
  abortActiveRun();
  await deleteAllData();
});

describe('ad slot', () => {
  test('shows a loaded banner', async () => {
    await renderApp(createFakeAdSlot('loaded'));
    expect(screen.getByText(AD_TEXT)).toBeVisible();
  });

  test.each([
    ['absent', undefined],
    ['failed', createFakeAdSlot('failed')],
    ['never resolved', createFakeAdSlot('neverResolves')],
    ['slow', createFakeAdSlot('loaded', 8000)],
  ])('acceptance 11: collapses when the ad is %s', async (_, adSlot) => {
    await renderApp(adSlot);
    await advanceTime(10_000);
    expect(screen.queryByTestId('ad-banner')).toBeNull();
    expect(screen.getByText('No workouts yet')).toBeVisible();
  });
});

describe('Run', () => {
  beforeEach(async () => {
    workoutStore.putItems([buildWorkout({ name: 'Morning' })]);
    await renderApp(createFakeAdSlot('loaded'));
    jest.clearAllMocks();
    await pressControl(screen.getByText('Morning'));
  });

  test('hides the banner', () => {
    expect(screen.queryByText(AD_TEXT)).toBeNull();
  });

  test('comes back, with its track, when the app is mounted again in the same process', async () => {
    screen.unmount();
    render(<App />);
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeVisible();
    expect(files.has(audio.players.at(-1).uri)).toBe(true);
  });

  test('keeps the screen awake until it closes', async () => {
    expect([
      activateKeepAwakeAsync.mock.calls.length,
      deactivateKeepAwake.mock.calls.length,
    ]).toEqual([1, 0]);
    await pressControl(screen.getByRole('button', { name: 'Stop' }));
    await pressControl(screen.getByTestId('confirm'));
    expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
  });
});

test('a screen reader can adjust the wheel', async () => {
  await renderApp();
  await pressControl(screen.getByTestId('new-workout'));
  await pressControl(screen.getByRole('button', { name: 'Warm-up, 0:00' }));
  fireEvent(screen.getByRole('adjustable', { name: 'Minutes' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  await pressControl(screen.getByRole('button', { name: 'Done' }));
  expect(screen.getByRole('button', { name: 'Warm-up, 1:00' })).toBeVisible();
});

test('the music switch is offered on Android only', async () => {
  await renderApp();
  await pressControl(screen.getByText('Profile'));
  expect(screen.getByText('Speak exercise names')).toBeVisible();
  expect(screen.queryAllByText('Keep music at full volume')).toHaveLength(
    Platform.OS === 'android' ? 1 : 0,
  );
});
