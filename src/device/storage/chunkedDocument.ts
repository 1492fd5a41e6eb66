import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod/v3';

import { createRange } from '@/core/arrays';
import { createId } from '@/core/ids';
import { countSchema } from '@/core/schemaFields';
import { parseJson } from '@/core/text/parseJson';

const KEY_PREFIX = 'chalklap:';
/** Android writes a value over about 2 MB but cannot read it back. */
const MAX_CHUNK_LENGTH = 256_000;
const MAX_CHUNK_COUNT = 10_000;

const pointerSchema = z.object({
  /** Scopes the cleanup of old chunks. Setting data aside starts a new namespace. */
  namespace: z.string(),
  generation: z.string(),
  chunkCount: countSchema.max(MAX_CHUNK_COUNT),
  textLength: countSchema,
});

type Pointer = z.infer<typeof pointerSchema>;

const isHighSurrogate = (charCode: number) => charCode >= 0xd800 && charCode <= 0xdbff;

const splitIntoChunks = (text: string) => {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    const limit = start + MAX_CHUNK_LENGTH;
    const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
};

const removeKeys = async (isMatch: (key: string) => boolean) => {
  const keys = (await AsyncStorage.getAllKeys()).filter(isMatch);
  if (keys.length > 0) await AsyncStorage.multiRemove(keys);
};

export const removeAllDocuments = () => removeKeys((key) => key.startsWith(KEY_PREFIX));

/**
 * One text of any size in AsyncStorage. A write stores a new generation of chunks and switches
 * the pointer key last, so a kill at any step leaves the old text or the new.
 */
export class ChunkedDocument {
  private readonly pointerKey: string;
  private namespace = createId();
  private mustPreserveStoredData = false;

  constructor(name: string) {
    this.pointerKey = `${KEY_PREFIX}${name}`;
  }

  /** Returns undefined if nothing is stored. Throws if what is stored is incomplete. */
  async readText(): Promise<string | undefined> {
    const pointerText = await AsyncStorage.getItem(this.pointerKey);
    if (pointerText === null) return undefined;
    const pointer = pointerSchema.parse(parseJson(pointerText));
    this.namespace = pointer.namespace;

    const chunks = await Promise.all(
      this.listChunkKeys(pointer).map((key) => AsyncStorage.getItem(key)),
    );
    const text = chunks.join('');
    if (text.length !== pointer.textLength) {
      throw new Error(
        `${this.pointerKey}: expected ${pointer.textLength} characters, read ${text.length}`,
      );
    }
    return text;
  }

  /** Keeps what is stored now from being overwritten or cleaned up by later writes. */
  setStoredDataAside(): void {
    this.namespace = createId();
    this.mustPreserveStoredData = true;
  }

  async writeText(text: string): Promise<void> {
    if (this.mustPreserveStoredData) await this.copyPointerAside();

    const chunks = splitIntoChunks(text);
    const pointer: Pointer = {
      namespace: this.namespace,
      generation: createId(),
      chunkCount: chunks.length,
      textLength: text.length,
    };
    const chunkKeys = this.listChunkKeys(pointer);
    try {
      await AsyncStorage.multiSet(chunkKeys.map((key, index) => [key, chunks[index] ?? '']));
    } catch (error) {
      // A partial generation would use up the little space that a full disk has left.
      await AsyncStorage.multiRemove(chunkKeys);
      throw error;
    }
    await AsyncStorage.setItem(this.pointerKey, JSON.stringify(pointer));

    const namespacePrefix = `${this.pointerKey}:${this.namespace}:`;
    await removeKeys((key) => key.startsWith(namespacePrefix) && !chunkKeys.includes(key));
  }

  private async copyPointerAside() {
    const pointerText = await AsyncStorage.getItem(this.pointerKey);
    if (pointerText !== null) {
      await AsyncStorage.setItem(`${this.pointerKey}:aside:${this.namespace}`, pointerText);
    }
    this.mustPreserveStoredData = false;
  }

  private listChunkKeys({ namespace, generation, chunkCount }: Pointer) {
    return createRange(chunkCount).map(
      (index) => `${this.pointerKey}:${namespace}:${generation}:${index}`,
    );
  }
}
