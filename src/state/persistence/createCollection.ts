import { z } from 'zod/v3';

import { deduplicateItems } from '@/core/arrays';

import { createPersistedStore } from './createPersistedStore';
import type { DocumentName } from './storageStatus';

const collectionSchema = z.object({ items: z.array(z.unknown()) });

/** Creates a persisted list of records. An invalid record is left out, and the others load. */
export const createCollection = <Item>(
  name: DocumentName,
  itemSchema: z.ZodType<Item>,
  getId: (item: Item) => string,
) => {
  const { useSelector, getState, commitUpdate, ...lifecycle } = createPersistedStore<{
    items: Item[];
  }>({
    name,
    initialState: { items: [] },
    parseState: (stored) => {
      const storedItems = collectionSchema.parse(stored).items;
      const items = storedItems.flatMap((item) => itemSchema.safeParse(item).data ?? []);
      return {
        state: { items },
        problem: items.length < storedItems.length ? 'invalidRecords' : undefined,
      };
    },
  });

  const findById = (items: Item[], id: string | undefined) =>
    items.find((item) => getId(item) === id);

  /** Adds the items, replacing any with the same id. Resolves once they are stored. */
  const commitItems = (newItems: readonly Item[]) =>
    commitUpdate(({ items }) => ({ items: deduplicateItems([...items, ...newItems], getId) }));

  return {
    ...lifecycle,
    useItems: () => useSelector(({ items }) => items),
    useItem: (id: string | undefined) => useSelector(({ items }) => findById(items, id)),
    getItems: () => getState().items,
    getItem: (id: string) => findById(getState().items, id),
    commitItems,
    putItems: (items: readonly Item[]) => {
      if (items.length > 0) void commitItems(items);
    },
    removeItem: (id: string) => {
      void commitUpdate(({ items }) => ({ items: items.filter((item) => getId(item) !== id) }));
    },
  };
};
