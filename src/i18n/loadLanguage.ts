// Hermes has no Intl.PluralRules, and without it i18next picks wrong Polish plural forms.
import 'intl-pluralrules';

import english from '@assets/locales/en.json';
import i18next, { changeLanguage, use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import type { Language } from '@/core/profile';

import { setFormatLocale } from './format';

/** Each language under its own name. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  fr: 'Français',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
  it: 'Italiano',
  pl: 'Polski',
  nl: 'Nederlands',
  tr: 'Türkçe',
  ja: '日本語',
};

const LOCALE_LOADERS: Record<Exclude<Language, 'en'>, () => Promise<{ default: object }>> = {
  fr: () => import('@assets/locales/fr.json'),
  es: () => import('@assets/locales/es.json'),
  pt: () => import('@assets/locales/pt.json'),
  de: () => import('@assets/locales/de.json'),
  it: () => import('@assets/locales/it.json'),
  pl: () => import('@assets/locales/pl.json'),
  nl: () => import('@assets/locales/nl.json'),
  tr: () => import('@assets/locales/tr.json'),
  ja: () => import('@assets/locales/ja.json'),
};

// With inline resources, initialisation is synchronous.
void addPlugin(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en: { translation: english } },
  interpolation: { escapeValue: false },
  initAsync: false,
});

/** Loads and applies a language. `formatLocale` is the locale of numbers and dates. */
export const loadLanguage = async (language: Language, formatLocale: string): Promise<void> => {
  if (language !== 'en') {
    const locale = await LOCALE_LOADERS[language]();
    i18next.addResourceBundle(language, 'translation', locale.default);
  }
  setFormatLocale(formatLocale);
  await changeLanguage(language);
};
