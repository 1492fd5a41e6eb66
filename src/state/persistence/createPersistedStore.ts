import { z } from 'zod/v3';
import { create } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';

import { FORMAT_VERSION } from '@/core/formatVersion';
import { ChunkedDocument } from '@/device/storage/chunkedDocument';
import { WriteQueue } from '@/device/storage/writeQueue';

import {
  reportReadProblem,
  reportWriteResult,
  type DocumentName,
  type ReadProblem,
} from './storageStatus';

const envelopeSchema = z.object({ version: z.number().min(FORMAT_VERSION), state: z.unknown() });

interface ReadResult<State> {
  state?: State;
  problem?: ReadProblem;
}

interface StoreOptions<State> {
  name: DocumentName;
  initialState: State;
  /** Validates stored state. It throws if nothing is usable. */
  parseState: (stored: unknown) => ReadResult<State>;
}

const readState = async <State>(
  storedDocument: ChunkedDocument,
  parseState: StoreOptions<State>['parseState'],
): Promise<ReadResult<State>> => {
  try {
    const text = await storedDocument.readText();
    if (text === undefined) return {};
    const { version, state } = envelopeSchema.parse(JSON.parse(text));
    return version > FORMAT_VERSION ? { problem: 'newerFormat' } : parseState(state);
  } catch {
    return { problem: 'unreadable' };
  }
};

/** Creates a zustand store that is persisted as one versioned, validated document. */
export const createPersistedStore = <State extends object>(options: StoreOptions<State>) => {
  const { name, initialState, parseState } = options;
  const storedDocument = new ChunkedDocument(name);
  const writeQueue = new WriteQueue((hasFailed) => reportWriteResult(name, hasFailed));

  const storage: PersistStorage<State> = {
    getItem: async () => {
      const { state, problem } = await readState(storedDocument, parseState);
      if (problem) {
        storedDocument.setStoredDataAside();
        reportReadProblem(name, problem);
      }
      return state ? { state, version: FORMAT_VERSION } : null;
    },
    setItem: (_, value) =>
      writeQueue.enqueueTask(() => storedDocument.writeText(JSON.stringify(value))),
    removeItem: () => writeQueue.cancelTasks(),
  };
  const useStore = create<State>()(
    persist(() => initialState, { name, storage, version: FORMAT_VERSION, skipHydration: true }),
  );

  let hydration: Promise<void> | undefined;
  const hydrateState = () => (hydration ??= Promise.resolve(useStore.persist.rehydrate()));

  /**
   * Applies `update`, after hydration if that is still to come, so that stored data is never
   * overwritten. The promise resolves once the new state is stored.
   */
  const commitUpdate = async (update: (state: State) => State) => {
    if (!useStore.persist.hasHydrated()) await hydrateState();
    useStore.setState(update, true);
    await writeQueue.waitUntilWritten();
  };

  return {
    useSelector: <Selected>(selector: (state: State) => Selected) => useStore(selector),
    getState: () => useStore.getState(),
    hydrateState,
    commitUpdate,
    retryWrite: () => writeQueue.flushTasks(),
    /** Empties the state in memory, and resolves when no write is left in progress. */
    resetState: () => {
      useStore.setState(initialState, true);
      return writeQueue.cancelTasks();
    },
  };
};
