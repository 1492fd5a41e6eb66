/** Letters that Unicode decomposition leaves unchanged. */
const LETTER_FOLDS: Record<string, string> = {
  ı: 'i',
  ł: 'l',
  ø: 'o',
  đ: 'd',
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
};
const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;

/** Reduces text to a comparison key without case, accents, width or punctuation. */
export const foldText = (text: string): string =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[ıłøđßæœ]/g, (letter) => LETTER_FOLDS[letter] ?? letter)
    .replace(/[\u3041-\u3096]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET),
    )
    .replace(/×/g, 'x')
    .replace(/[\s\-‐–—_.,:;/()・·]+/g, ' ')
    .trim();
