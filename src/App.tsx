import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { AdSlot } from './ads/AdSlot';
import { ReducedMotionContext, useSystemReducedMotion } from './components/layout/reducedMotion';
import { DialogHost } from './components/modals/DialogHost';
import { DoubleTapGuard } from './components/ui/DoubleTapGuard';
import { RootNavigator } from './navigation/RootNavigator';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { rescueUnsavedWork, useAppLifecycle } from './state/appLifecycle';
import { MAX_CONTENT_WIDTH } from './theme/metrics';
import { createThemedStyles, PaletteContext, useSystemPalette } from './theme/useTheme';
import { useStartup } from './useStartup';

interface AppProps {
  adSlot?: AdSlot;
}

const useStyles = createThemedStyles((palette) => ({
  window: { flex: 1, alignItems: 'center', backgroundColor: palette.page },
  column: { flex: 1, width: '100%', maxWidth: MAX_CONTENT_WIDTH, overflow: 'hidden' },
}));

const AppContent = ({ adSlot }: AppProps) => {
  const styles = useStyles();
  const isReady = useStartup();
  const resetCount = useAppLifecycle((state) => state.resetCount);
  return (
    <SafeAreaProvider style={styles.window}>
      <View role="main" style={styles.column}>
        {isReady && (
          <ErrorBoundary
            FallbackComponent={RecoveryScreen}
            onError={() => void rescueUnsavedWork()}
          >
            <DialogHost>
              <RootNavigator key={resetCount} adSlot={adSlot} />
            </DialogHost>
          </ErrorBoundary>
        )}
      </View>
      <DoubleTapGuard />
    </SafeAreaProvider>
  );
};

export const App = ({ adSlot }: AppProps) => (
  <PaletteContext value={useSystemPalette()}>
    <ReducedMotionContext value={useSystemReducedMotion()}>
      <StatusBar style="auto" />
      <AppContent adSlot={adSlot} />
    </ReducedMotionContext>
  </PaletteContext>
);
