import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { sumValues } from '../math';

const SPACE_WIDTH_EM = 0.22;
const MIN_FONT_SIZE = 10;
const FITTED_LINE_HEIGHT = 1.2;

/** Display text with full-width characters is drawn at `CJK_SCALE` of its font size. */
export const CJK_PATTERN = /[\u2e80-\ud7af\uff00-\uffef]/;
export const CJK_SCALE = 0.76;

/** Upper bounds of advance widths in the display font, then in the system's fallback fonts. */
const CHARACTER_WIDTHS: readonly [RegExp, number][] = [
  [/^[iIıjl.,:;'’!|]/, 0.26],
  [/^[frt()\-1]/, 0.37],
  [/^[mwMW@%&æœÆŒ]/, 0.8],
  [/^[a-z]/, 0.46],
  [/^[\u0021-\u024f]/, 0.53],
  [/^[\u0250-\u1fff]/, 0.78],
  [CJK_PATTERN, 1.02 * CJK_SCALE],
];
const EMOJI_WIDTH_EM = 1.3;

const getCharacterWidthEm = (character: string) => {
  const decomposed = character.normalize('NFD');
  const base = decomposed.charCodeAt(0) < 0x80 ? decomposed : character;
  return CHARACTER_WIDTHS.find(([pattern]) => pattern.test(base))?.[1] ?? EMOJI_WIDTH_EM;
};

/** Simulates greedy line breaking. Each word is the list of its characters' widths. */
const countLines = (words: number[][], lineWidthEm: number) => {
  let lineCount = 1;
  let usedEm = 0;
  for (const word of words) {
    if (usedEm > 0 && usedEm + sumValues(word) > lineWidthEm) {
      lineCount += 1;
      usedEm = 0;
    }
    for (const widthEm of word) {
      if (usedEm + widthEm > lineWidthEm) {
        lineCount += 1;
        usedEm = 0;
      }
      usedEm += widthEm;
    }
    usedEm += SPACE_WIDTH_EM;
  }
  return lineCount;
};

interface TextBox {
  width: number;
  height: number;
  maxFontSize: number;
}

/**
 * Returns the largest font size at which `text` fits the box whole. A word is broken only if
 * keeping it on one line would more than halve `maxFontSize`.
 */
export const fitFontSize = (text: string, { width, height, maxFontSize }: TextBox): number => {
  const words = text.split(' ').map((word) => [...splitGraphemes(word)].map(getCharacterWidthEm));
  const unbrokenSize = width / Math.max(...words.map(sumValues));
  let fontSize = Math.floor(Math.min(maxFontSize, Math.max(unbrokenSize, maxFontSize / 2)));
  while (
    fontSize > MIN_FONT_SIZE &&
    countLines(words, width / fontSize) * fontSize * FITTED_LINE_HEIGHT > height
  ) {
    fontSize -= 1;
  }
  return fontSize;
};
