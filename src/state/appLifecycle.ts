import { create } from 'zustand';

import { clearCache } from '@/device/files/cache';
import { removeAllDocuments } from '@/device/storage/chunkedDocument';

import { recoverCheckpoint } from './checkpoints';
import {
  athleteStore,
  checkpointStore,
  favoriteStore,
  resultStore,
  sessionStore,
  workoutStore,
  type Checkpoint,
} from './collections';
import { useStorageStatus } from './persistence/storageStatus';
import { applyLanguage, profileStore } from './profile';

const STARTUP_STORES = [profileStore, workoutStore, favoriteStore, checkpointStore];
/** These grow without bound, so they load after the Timer tab is on screen. */
const LOGBOOK_STORES = [sessionStore, resultStore, athleteStore];
const ALL_STORES = [...STARTUP_STORES, ...LOGBOOK_STORES];

export const useAppLifecycle = create(() => ({
  isLogbookLoaded: false,
  /** Counts delete-alls. The navigator remounts on each, which clears every screen's state. */
  resetCount: 0,
}));

/** Captured before any run can start, so that a live run is never taken for a killed one. */
let abandonedCheckpoints: Checkpoint[] | undefined;

/** Loads what the first screen needs. */
export const loadStartupData = async (): Promise<void> => {
  await Promise.all(STARTUP_STORES.map((store) => store.hydrateState()));
  abandonedCheckpoints ??= [...checkpointStore.getItems()];
  await applyLanguage();
  clearCache();
};

export const loadLogbook = async (): Promise<void> => {
  await Promise.all(LOGBOOK_STORES.map((store) => store.hydrateState()));
  abandonedCheckpoints?.splice(0).forEach(recoverCheckpoint);
  useAppLifecycle.setState({ isLogbookLoaded: true });
};

export const retryFailedWrites = (): void => ALL_STORES.forEach((store) => store.retryWrite());

export const deleteAllData = async (): Promise<void> => {
  await Promise.all(ALL_STORES.map((store) => store.resetState()));
  await removeAllDocuments();
  clearCache();
  useStorageStatus.setState(useStorageStatus.getInitialState());
  await applyLanguage();
  useAppLifecycle.setState(({ resetCount }) => ({ resetCount: resetCount + 1 }));
};
