import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';

import type { AdSlot } from './AdSlot';

/** A banner that arrived later would shift the screen under the user's finger. */
const LOAD_TIMEOUT_MS = 3000;

export const AdBanner = ({ adSlot }: { adSlot: AdSlot }) => {
  const [banner, setBanner] = useState<ReactElement | null>(null);

  useEffect(() => {
    const deadlineMs = performance.now() + LOAD_TIMEOUT_MS;
    const loadBanner = async () => {
      const loadedBanner = await adSlot.loadBanner();
      if (performance.now() <= deadlineMs) setBanner(loadedBanner);
    };
    loadBanner().catch(() => setBanner(null));
  }, [adSlot]);

  if (!banner) return null;
  return (
    <ErrorBoundary fallback={null}>
      <View testID="ad-banner">{banner}</View>
    </ErrorBoundary>
  );
};
