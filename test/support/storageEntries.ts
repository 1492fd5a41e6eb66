const CHUNK_LENGTH = 256_000;

/** Encodes one document as the key-value entries that docs/data.md describes. */
export const encodeDocument = (name, state, version = 1) => {
  const text = JSON.stringify({ state, version });
  const chunkCount = Math.ceil(text.length / CHUNK_LENGTH);
  const pointer = { namespace: 'seed', generation: 'first', chunkCount, textLength: text.length };
  const entries = { [`chalklap:${name}`]: JSON.stringify(pointer) };
  for (let index = 0; index < chunkCount; index += 1) {
    entries[`chalklap:${name}:seed:first:${index}`] = text.slice(
      index * CHUNK_LENGTH,
      (index + 1) * CHUNK_LENGTH,
    );
  }
  return entries;
};

export const encodeUserData = (userData) =>
  Object.assign(
    {},
    ...Object.entries(userData).map(([name, value]) =>
      encodeDocument(name, name === 'profile' ? value : { items: value }),
    ),
  );

/** Returns a collection's records from key-value entries, or an empty list if it is not stored. */
export const decodeCollection = (entries, name) => {
  const pointerText = entries[`chalklap:${name}`];
  if (pointerText === undefined) return [];
  const { namespace, generation, chunkCount } = JSON.parse(pointerText);
  const chunks = Array.from(
    { length: chunkCount },
    (_, index) => entries[`chalklap:${name}:${namespace}:${generation}:${index}`],
  );
  return JSON.parse(chunks.join('')).state.items;
};
