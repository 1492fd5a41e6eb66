import type { AdSlot } from '@/ads/AdSlot';

/** Renders nothing, which collapses the slot. */
export const localAdSlot: AdSlot = { loadBanner: () => Promise.resolve(null) };
