import Ionicons from '@expo/vector-icons/Ionicons';
import { BarlowCondensed_700Bold } from '@expo-google-fonts/barlow-condensed/700Bold';
import { loadAsync } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useState } from 'react';

import { loadLogbook, loadStartupData } from './state/appLifecycle';
import { DISPLAY_FONT_NAME } from './theme/metrics';

void preventAutoHideAsync();

/** Returns true once the fonts, the language and the first screen's data are loaded. */
export const useStartup = (): boolean => {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    const fonts = { [DISPLAY_FONT_NAME]: BarlowCondensed_700Bold, ...Ionicons.font };
    // The app is usable without a font or a locale, and the stores report their own failures.
    void Promise.allSettled([loadAsync(fonts), loadStartupData()]).then(() => setIsReady(true));
  }, []);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    // The timeout runs after the frame is painted.
    requestAnimationFrame(() => setTimeout(() => void loadLogbook()));
  }, [isReady]);

  return isReady;
};
