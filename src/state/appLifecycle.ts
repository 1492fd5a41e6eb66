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
} from './collections';
import { useStorageStatus } from './persistence/storageStatus';
import { applyLanguage, profileStore } from './profile';
import { abortActiveRun, getActiveRecordId } from './run/activeRun';

const STARTUP_STORES = [profileStore, workoutStore, favoriteStore, checkpointStore];
/** These grow without bound, so they load after the Timer tab is on screen. */
const LOGBOOK_STORES = [sessionStore, resultStore, athleteStore];
const ALL_STORES = [...STARTUP_STORES, ...LOGBOOK_STORES];

export const useAppLifecycle = create(() => ({
  isLogbookLoaded: false,
  /** Counts delete-alls. The navigator remounts on each, which clears every screen's state. */
  resetCount: 0,
}));

/** Android can mount the app again in a process where a run is still playing from the cache. */
let isCacheSwept = false;

/** Loads what the first screen needs. */
export const loadStartupData = async (): Promise<void> => {
  await Promise.all(STARTUP_STORES.map((store) => store.hydrateState()));
  await applyLanguage();
  if (!isCacheSwept) clearCache();
  isCacheSwept = true;
};

/** Loads the rest, and moves every checkpoint but a live run's into History. */
export const loadLogbook = async (): Promise<void> => {
  await Promise.all(LOGBOOK_STORES.map((store) => store.hydrateState()));
  checkpointStore
    .getItems()
    .filter(({ record }) => record.id !== getActiveRecordId())
    .forEach(recoverCheckpoint);
  useAppLifecycle.setState({ isLogbookLoaded: true });
};

/** After a render error no screen holds a run or an unsaved result, so they go to History. */
export const rescueUnsavedWork = (): Promise<void> => {
  abortActiveRun();
  return loadLogbook();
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
