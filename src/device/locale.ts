import { getLocales } from 'expo-localization';

import { LANGUAGES, type Language } from '@/core/profile';

/** Returns the first of the device's preferred languages that the app has, or English. */
export const getDeviceLanguage = (): Language =>
  getLocales()
    .map(({ languageCode }) => LANGUAGES.find((language) => language === languageCode))
    .find((language) => language !== undefined) ?? 'en';

/** Adds the device's region to `language` where it has one, so that en-GB gets British dates. */
export const getFormatLocale = (language: Language): string => {
  const locale = getLocales().find(({ languageCode }) => languageCode === language);
  return /^[a-z]{2}-[A-Z]{2}/.exec(locale?.languageTag ?? '')?.[0] ?? language;
};

export const getRegionDecimalMark = (): string => getLocales()[0].decimalSeparator ?? '.';
