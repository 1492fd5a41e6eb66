/** Returns `items[index]` for an index that the caller knows to be in range. */
export const getItemAt = <Item>(items: readonly Item[], index: number): Item => {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is out of range for length ${items.length}`);
  }
  return item;
};

export const createRange = (length: number): number[] =>
  Array.from({ length }, (_, index) => index);

/** Binary search: counts the leading items that match, where all matches precede all others. */
export const countLeadingMatches = <Item>(
  items: readonly Item[],
  isMatch: (item: Item) => boolean,
): number => {
  let low = 0;
  let high = items.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isMatch(getItemAt(items, middle))) low = middle + 1;
    else high = middle;
  }
  return low;
};

/** Groups items in order of first appearance. Hermes has no `Map.groupBy`. */
export const groupItems = <Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> => {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** Keeps one item per id. Of two with the same id, the later replaces the earlier in its position. */
export const deduplicateItems = <Item>(items: Item[], getId: (item: Item) => string): Item[] => [
  ...new Map(items.map((item) => [getId(item), item])).values(),
];

/** Returns the value that all items share, or undefined if they differ. */
export const getCommonValue = <Value>(values: readonly Value[]): Value | undefined =>
  values.every((value) => value === values[0]) ? values[0] : undefined;
