import { configureGlobal } from 'fast-check';

configureGlobal({ seed: 20270108, numRuns: 200 });

jest.mock(
  '@react-native-async-storage/async-storage',
  () => jest.requireActual('./fakeAsyncStorage').fakeAsyncStorage,
);
jest.mock('expo-audio', () => jest.requireActual('./fakeAudio'));
jest.mock('expo-file-system', () => jest.requireActual('./fakeFileSystem'));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => undefined),
  getAvailableVoicesAsync: jest.fn(async () => []),
}));
