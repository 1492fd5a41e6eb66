import { countGraphemes } from 'unicode-segmenter/grapheme';

/** Compares by user-perceived characters: an emoji or an accented letter counts once. */
export const isLongerThan = (text: string, maxLength: number): boolean =>
  text.length > maxLength && countGraphemes(text) > maxLength;

/** Trims and collapses white space, including the zero-width kind that pasted text carries. */
export const normalizeSpaces = (text: string): string =>
  text.replace(/[\s\u200B\u200E\u200F\u2060]+/g, ' ').trim();

/** Splits pasted text, without the wrappers that some sources add: code fences and Excel's `sep=`. */
export const splitLines = (text: string): string[] =>
  text.split(/\r\n|[\n\r\v\u2028\u2029]/).filter((line) => !/^\s*(?:```|sep=)/.test(line));

export const validateName = (text: string, maxLength: number) => {
  const name = normalizeSpaces(text);
  if (name === '') return 'nameRequired';
  return isLongerThan(name, maxLength) ? 'nameTooLong' : undefined;
};
