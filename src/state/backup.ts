import {
  MAX_BACKUP_BYTES,
  parseBackup,
  serializeBackup,
  type UserData,
} from '@/core/backup/backupFile';
import { mergeUserData } from '@/core/backup/mergeUserData';
import { pickFile } from '@/device/files/pickFile';
import { shareFile } from '@/device/files/shareFile';
import { formatIsoDay } from '@/i18n/resultExport';

import {
  athleteStore,
  favoriteStore,
  resultStore,
  sessionStore,
  workoutStore,
} from './collections';
import { applyLanguage, profileStore, updateProfile } from './profile';

const getUserData = (): UserData => ({
  profile: profileStore.getState(),
  workouts: workoutStore.getItems(),
  favorites: favoriteStore.getItems(),
  sessions: sessionStore.getItems(),
  athletes: athleteStore.getItems(),
  results: resultStore.getItems(),
});

export const shareBackup = (): Promise<void> => {
  const now = new Date();
  return shareFile({
    baseName: `chalklap-backup-${formatIsoDay(now)}`,
    extension: 'json',
    text: serializeBackup(getUserData(), now),
  });
};

/** Resolves to the backup, an error code, or undefined if the user cancels. Changes nothing. */
export const pickBackup = async () => {
  const file = await pickFile();
  if (!file) return undefined;
  return file.size > MAX_BACKUP_BYTES ? 'tooLarge' : parseBackup(await file.text());
};

export const restoreBackup = (backup: UserData): Promise<void> => {
  const merged = mergeUserData(getUserData(), backup);
  updateProfile(merged.profile);
  workoutStore.putItems(merged.workouts);
  favoriteStore.putItems(merged.favorites);
  sessionStore.putItems(merged.sessions);
  athleteStore.putItems(merged.athletes);
  resultStore.putItems(merged.results);
  return applyLanguage();
};
