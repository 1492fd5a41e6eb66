/** Tells screen readers, hyphenation and font fallback which language the page is in. */
export const setPageLanguage = (language: string): void => {
  document.documentElement.lang = language;
};
