import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { createRange, getItemAt } from '../arrays';
import { foldText } from '../text/foldText';

const isInCapitals = (word: string) =>
  word.length > 1 && word === word.toUpperCase() && word !== word.toLowerCase();

/** School lists write "DE BRIVAL Léa", but the teacher looks for "Léa". */
const putGivenNameFirst = (name: string) => {
  const words = name.split(' ');
  const givenIndex = words.findIndex((word) => !isInCapitals(word) && /\p{L}/u.test(word));
  // Two capitals alone are more likely initials, as in "TJ Vornay".
  const isSurnameFirst = givenIndex > 0 && words.slice(0, givenIndex).join('').length > 2;
  return isSurnameFirst
    ? [...words.slice(givenIndex), ...words.slice(0, givenIndex)].join(' ')
    : name;
};

/** Lists a name's labels, shortest first: "Léa", "Léa B.", "Léa Br.", …, the whole name. */
const listCandidates = (name: string): string[] => {
  const [firstWord = name, ...otherWords] = name.split(' ');
  const characters = [...splitGraphemes(otherWords.join(' '))];
  const abbreviations = createRange(Math.max(0, characters.length - 2))
    .filter((index) => /\p{L}/u.test(getItemAt(characters, index)))
    .map((index) => {
      const isWholeWord = characters[index + 1] === ' ';
      return `${firstWord} ${characters.slice(0, index + 1).join('')}${isWholeWord ? '' : '.'}`;
    });
  return [firstWord, ...abbreviations, name];
};

/** Gives each name the shortest label that tells it from the others. Equal names are numbered. */
export const createTileLabels = (fullNames: readonly string[]): string[] => {
  const names = fullNames.map(putGivenNameFirst);
  const keys = names.map(foldText);
  return names.map((name, nameIndex) => {
    const key = getItemAt(keys, nameIndex);
    const otherKeys = keys.filter((otherKey) => otherKey !== key);
    const isDistinct = (candidate: string) => {
      const prefix = candidate.endsWith('.') ? foldText(candidate) : `${foldText(candidate)} `;
      return otherKeys.every((otherKey) => !`${otherKey} `.startsWith(prefix));
    };
    const label = listCandidates(name).find(isDistinct) ?? name;
    const ordinal = keys.slice(0, nameIndex + 1).filter((otherKey) => otherKey === key).length;
    return otherKeys.length === keys.length - 1 ? label : `${label} (${ordinal})`;
  });
};
