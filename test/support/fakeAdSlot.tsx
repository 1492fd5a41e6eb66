import { Text } from 'react-native';

export const AD_TEXT = 'Test banner';

const LOADERS = {
  loaded: async () => <Text>{AD_TEXT}</Text>,
  failed: async () => {
    throw new Error('ad request failed');
  },
  neverResolves: () => new Promise(() => undefined),
};

export const createFakeAdSlot = (outcome, delayMs = 0) => ({
  loadBanner: async () => {
    if (delayMs > 0) await new Promise((resolve) => setTimeout(resolve, delayMs));
    return LOADERS[outcome]();
  },
});
