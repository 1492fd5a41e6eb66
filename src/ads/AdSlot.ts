import type { ReactElement } from 'react';

/** The banner above the tab bar. An entry point hands an implementation to `App`. */
export interface AdSlot {
  /** Resolves to the banner, or to null for none. If it rejects or is slow, the slot stays collapsed. */
  loadBanner: () => Promise<ReactElement | null>;
}
