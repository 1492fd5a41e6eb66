import Fuse from 'fuse.js/basic';

import { createRange } from '../arrays';
import { foldText } from './foldText';

/** Match quality, best first. */
const RANKS = { exact: 0, prefix: 1, laterWord: 2, substring: 3, acrossTexts: 4, typo: 5 };
const MIN_TYPO_QUERY_LENGTH = 4;
const MAX_QUERY_LENGTH = 64;

interface SearchKey {
  words: string[];
  /** The words without spaces, so that "pushup" equals "push-up". */
  joined: string;
}

const createKey = (words: string[]): SearchKey => ({ words, joined: words.join('') });

const splitWords = (text: string) => foldText(text).split(' ');

const stripPlural = (word: string) =>
  word.length > 2 ? word.replace(/(ch|sh|ss|x)es$|([^s])s$/, '$1$2') : word;

/** Fuse counts two swapped letters as two errors, which is too many for a short word. */
const listTranspositions = ({ joined }: SearchKey) =>
  createRange(joined.length - 1).map((index) =>
    createKey([
      joined.slice(0, index) +
        joined.charAt(index + 1) +
        joined.charAt(index) +
        joined.slice(index + 2),
    ]),
  );

const hasEveryWord = (words: string[], query: SearchKey) =>
  query.words.every((part) => words.some((word) => word.startsWith(part)));

const rankKey = (key: SearchKey, query: SearchKey): number => {
  if (key.joined === query.joined) return RANKS.exact;
  if (key.joined.startsWith(query.joined)) return RANKS.prefix;
  if (hasEveryWord(key.words, query)) return RANKS.laterWord;
  return key.joined.includes(query.joined) ? RANKS.substring : Infinity;
};

/**
 * Indexes `items` and returns a search function. Matching ignores case, accents, hyphens and
 * plurals. Results are ordered by match quality, then by their order in `items`. Typos are
 * considered only when nothing matches as typed.
 */
export const createSearch = <Item>(items: readonly Item[], getTexts: (item: Item) => string[]) => {
  // Items share most of their texts, so each distinct text is folded and ranked only once.
  const keysByText = new Map<string, SearchKey>();
  const getKey = (text: string) => {
    const key = keysByText.get(text) ?? createKey(splitWords(text));
    keysByText.set(text, key);
    return key;
  };
  const entries = items.map((item) => {
    const keys = getTexts(item).map(getKey);
    return { item, keys, words: keys.flatMap((key) => key.words) };
  });
  const distinctKeys = [...keysByText.values()];
  const fuse = new Fuse(distinctKeys, {
    keys: ['joined'],
    threshold: 0.34,
    ignoreLocation: true,
    includeScore: true,
  });

  /** An item takes the best rank of its texts. Failing that, the query's words may span them. */
  const listRankedItems = (keyRanks: Map<SearchKey, number>, query: SearchKey) =>
    entries
      .map(({ item, keys, words }) => {
        const rank = Math.min(...keys.map((key) => keyRanks.get(key) ?? Infinity));
        const isSpanning =
          rank === Infinity && query.words.length > 1 && hasEveryWord(words, query);
        return { item, rank: isSpanning ? RANKS.acrossTexts : rank };
      })
      .filter(({ rank }) => rank < Infinity)
      .sort((left, right) => left.rank - right.rank)
      .map(({ item }) => item);

  const rankLiterally = (queries: SearchKey[]) =>
    new Map(
      distinctKeys.map((key) => [key, Math.min(...queries.map((query) => rankKey(key, query)))]),
    );

  // Among equally distant texts, the one closest to the query in length is the likely intent.
  const rankTypos = ({ joined }: SearchKey) =>
    new Map(
      fuse
        .search(joined)
        .map(({ item: key, score = 0 }) => [
          key,
          RANKS.typo + score + Math.abs(key.joined.length - joined.length) / 50,
        ]),
    );

  return (query: string): Item[] => {
    const words = splitWords(query.slice(0, MAX_QUERY_LENGTH));
    const singularKey = createKey(words.map(stripPlural));
    if (singularKey.joined === '') return [...items];

    const matches = listRankedItems(rankLiterally([createKey(words), singularKey]), singularKey);
    if (matches.length > 0 || singularKey.joined.length < MIN_TYPO_QUERY_LENGTH) return matches;
    const transposed = listRankedItems(rankLiterally(listTranspositions(singularKey)), singularKey);
    return transposed.length > 0
      ? transposed
      : listRankedItems(rankTypos(singularKey), singularKey);
  };
};
