import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo, useState } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { AdSlot } from '@/ads/AdSlot';
import { ReducedMotionContext } from '@/components/layout/reducedMotion';
import { blockSecondTap } from '@/components/ui/DoubleTapGuard';
import { RunScreen } from '@/screens/Run/RunScreen';
import { TestRunScreen } from '@/screens/TestRun/TestRunScreen';
import { useTestRun } from '@/state/run/testRun';
import { useWorkoutRun } from '@/state/run/workoutRun';
import { DARK_PALETTE } from '@/theme/palette';
import { usePalette } from '@/theme/useTheme';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

// Already the default on phones. In a browser it takes inactive tabs out of the focus order.
if (Platform.OS === 'web') enableScreens();

const Root = createNativeStackNavigator<RootRoutes>();

/** Android can recreate the activity while a run plays on, and its screen must then come back. */
const getInitialState = () => ({
  routes: [
    { name: 'Tabs' },
    ...(useWorkoutRun.getState().isActive ? [{ name: 'Run' }] : []),
    ...(useTestRun.getState().isActive ? [{ name: 'TestRun' }] : []),
  ],
});

export const RootNavigator = ({ adSlot }: { adSlot?: AdSlot }) => {
  const palette = usePalette();
  const [initialState] = useState(getInitialState);
  const animation = use(ReducedMotionContext) ? 'none' : 'fade';
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette === DARK_PALETTE,
      colors: {
        primary: palette.accentText,
        background: palette.page,
        card: palette.page,
        text: palette.text,
        border: palette.control,
        notification: palette.accent,
      },
    }),
    [palette],
  );

  return (
    <NavigationContainer
      initialState={initialState}
      onStateChange={blockSecondTap}
      theme={theme}
      documentTitle={{ enabled: false }}
    >
      <Root.Navigator screenOptions={{ headerShown: false, animation, animationDuration: 200 }}>
        <Root.Screen name="Tabs">{() => <TabNavigator adSlot={adSlot} />}</Root.Screen>
        <Root.Screen name="Run" component={RunScreen} />
        <Root.Screen name="TestRun" component={TestRunScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
};
