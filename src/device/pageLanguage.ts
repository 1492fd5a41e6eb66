/** Phones have no page: their screen readers follow the system's language. */
export const setPageLanguage: (language: string) => void = () => undefined;
