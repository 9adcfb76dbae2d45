import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTheme } from '../context/ThemeContext';
import { useHasAcceptedDisclaimer } from '../hooks/useHasAcceptedDisclaimer';
import type { TabRoutes } from './routes';
import { TabBar } from './TabBar';
import { tabs } from './tabs';
import { TabStack } from './TabStack';
import { useReminderNavigation } from './useReminderNavigation';

const Tabs = createBottomTabNavigator<TabRoutes>();

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabs.map(({ rootName }) => (
        <Tabs.Screen key={rootName} name={`${rootName}Tab`}>
          {() => <TabStack rootName={rootName} />}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

/** Counts the returns to the first-launch state, which "Delete everything" causes. */
function useResetCount(): number {
  const hasAccepted = useHasAcceptedDisclaimer();
  const [previous, setPrevious] = useState({ hasAccepted, resetCount: 0 });
  if (previous.hasAccepted !== hasAccepted) {
    setPrevious({ hasAccepted, resetCount: previous.resetCount + (hasAccepted ? 0 : 1) });
  }
  return previous.resetCount;
}

export function AppNavigator(): ReactElement {
  const { colors, isDark } = useTheme();
  const navigation = useNavigationContainerRef<TabRoutes>();
  const resetCount = useResetCount();
  useReminderNavigation(navigation);

  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      key={resetCount}
      ref={navigation}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      <TabNavigator />
    </NavigationContainer>
  );
}
