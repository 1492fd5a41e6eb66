import {
  BottomTabBar,
  createBottomTabNavigator,
  type BottomTabBarButtonProps,
} from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AdBanner } from '@/ads/AdBanner';
import type { AdSlot } from '@/ads/AdSlot';
import { ToastHost } from '@/components/modals/ToastHost';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { usePalette } from '@/theme/useTheme';

import type { TabRoutes } from './routes';
import { StorageNotices } from './StorageNotices';
import { HistoryStack, LibraryStack, ProfileStack, TestsStack, TimerStack } from './tabStacks';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { name: 'TimerTab', titleKey: 'tabs.timer', icon: 'timer', component: TimerStack },
  { name: 'LibraryTab', titleKey: 'tabs.library', icon: 'library', component: LibraryStack },
  { name: 'TestsTab', titleKey: 'tabs.tests', icon: 'speedometer', component: TestsStack },
  { name: 'HistoryTab', titleKey: 'tabs.history', icon: 'stats-chart', component: HistoryStack },
  { name: 'ProfileTab', titleKey: 'tabs.profile', icon: 'person', component: ProfileStack },
] as const;

const Tab = createBottomTabNavigator<TabRoutes>();

const styles = StyleSheet.create({
  label: { maxWidth: 84, marginHorizontal: -5, fontSize: 11, letterSpacing: -0.1 },
  activeLabel: { fontWeight: '600' },
});

const renderTabButton = ({ role, style, onPress, children, ...props }: BottomTabBarButtonProps) => (
  // The bar gives each button its own tab's context, and Touchable ignores unfocused screens.
  <NavigationContext value={undefined}>
    <Touchable
      role={role}
      aria-label={props['aria-label']}
      aria-selected={props['aria-selected']}
      style={style}
      onPress={onPress as () => void}
    >
      {children}
    </Touchable>
  </NavigationContext>
);

export const TabNavigator = ({ adSlot }: { adSlot?: AdSlot }) => {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <ToastHost>
      <Tab.Navigator
        screenOptions={{
          headerShown: false,
          tabBarButton: renderTabButton,
          tabBarLabelPosition: 'below-icon',
          tabBarActiveTintColor: palette.accentText,
          tabBarInactiveTintColor: palette.muted,
          tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
        }}
        tabBar={(props) => (
          <>
            <StorageNotices />
            {adSlot && <AdBanner adSlot={adSlot} />}
            <BottomTabBar {...props} />
          </>
        )}
      >
        {TABS.map(({ name, titleKey, icon, component }) => (
          <Tab.Screen
            key={name}
            name={name}
            component={component}
            options={{
              title: t(titleKey),
              tabBarIcon: ({ focused, color }) => (
                <Icon name={focused ? icon : `${icon}-outline`} size={23} color={color} />
              ),
              tabBarLabel: ({ focused, color, children }) => (
                <Text
                  variant="tiny"
                  numberOfLines={1}
                  allowFontScaling={false}
                  style={[styles.label, focused && styles.activeLabel, { color }]}
                >
                  {children}
                </Text>
              ),
            }}
          />
        ))}
      </Tab.Navigator>
    </ToastHost>
  );
};
