import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, useMemo } from 'react';
import { Platform } from 'react-native';
import { enableScreens } from 'react-native-screens';

import type { AdSlot } from '@/ads/AdSlot';
import { ReducedMotionContext } from '@/components/layout/reducedMotion';
import { RunScreen } from '@/screens/Run/RunScreen';
import { TestRunScreen } from '@/screens/TestRun/TestRunScreen';
import { DARK_PALETTE } from '@/theme/palette';
import { usePalette } from '@/theme/useTheme';

import type { RootRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

// Already the default on phones. In a browser it takes inactive tabs out of the focus order.
if (Platform.OS === 'web') enableScreens();

const Root = createNativeStackNavigator<RootRoutes>();

export const RootNavigator = ({ adSlot }: { adSlot?: AdSlot }) => {
  const palette = usePalette();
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
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Root.Navigator screenOptions={{ headerShown: false, animation, animationDuration: 200 }}>
        <Root.Screen name="Tabs">{() => <TabNavigator adSlot={adSlot} />}</Root.Screen>
        <Root.Screen name="Run" component={RunScreen} />
        <Root.Screen name="TestRun" component={TestRunScreen} />
      </Root.Navigator>
    </NavigationContainer>
  );
};
