import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { tabs } from './tabs';
import { screens, TabStack } from './TabStack';
import { useReminderNavigation } from './useReminderNavigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<TabRoutes>();
  useReminderNavigation(navigation);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false }}
      >
        {tabs.map(({ rootName }) => (
          <Tabs.Screen key={rootName} name={`${rootName}Tab`}>
            {() => (screens[rootName] ? <TabStack rootName={rootName} /> : null)}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
