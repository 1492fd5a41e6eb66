import { DEFAULT_PROFILE, profileSchema, type Language, type Profile } from '@/core/profile';
import { getDeviceLanguage, getFormatLocale } from '@/device/locale';
import { setPageLanguage } from '@/device/pageLanguage';
import { loadLanguage } from '@/i18n/loadLanguage';

import { createPersistedStore } from './persistence/createPersistedStore';

export const profileStore = createPersistedStore({
  name: 'profile',
  initialState: DEFAULT_PROFILE,
  parseState: (stored) => ({ state: profileSchema.parse(stored) }),
});

export const updateProfile = (changes: Partial<Profile>): void => {
  void profileStore.commitUpdate((profile) => ({ ...profile, ...changes }));
};

export const getLanguage = (): Language => profileStore.getState().language ?? getDeviceLanguage();

export const applyLanguage = async (language = getLanguage()): Promise<void> => {
  await loadLanguage(language, getFormatLocale(language));
  setPageLanguage(language);
};

export const chooseLanguage = async (language: Language): Promise<void> => {
  await applyLanguage(language);
  updateProfile({ language });
};
