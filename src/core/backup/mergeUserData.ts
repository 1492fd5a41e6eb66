import { deduplicateItems } from '../arrays';
import { DEFAULT_PROFILE, type Profile } from '../profile';
import type { UserData } from './backupFile';

const getRecordId = (record: { id: string }) => record.id;

const mergeProfile = (local: Profile, restored: Profile): Profile => {
  const changedSettings = Object.entries(local).filter(
    ([key, value]) => value !== DEFAULT_PROFILE[key as keyof Profile],
  );
  return { ...restored, ...Object.fromEntries(changedSettings) };
};

/**
 * Merges a backup into the local data by id. Local records win, except that the more recently
 * edited copy of a workout does. Profile fields are restored where they are still at the default.
 */
export const mergeUserData = (local: UserData, restored: UserData): UserData => ({
  profile: mergeProfile(local.profile, restored.profile),
  workouts: deduplicateItems(
    [...restored.workouts, ...local.workouts].sort(
      (left, right) => Date.parse(left.updatedAt) - Date.parse(right.updatedAt),
    ),
    getRecordId,
  ),
  favorites: deduplicateItems(
    [...restored.favorites, ...local.favorites],
    ({ targetId }) => targetId,
  ),
  sessions: deduplicateItems([...restored.sessions, ...local.sessions], getRecordId),
  athletes: deduplicateItems([...restored.athletes, ...local.athletes], getRecordId),
  results: deduplicateItems([...restored.results, ...local.results], getRecordId),
});
