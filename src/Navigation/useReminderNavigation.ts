import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import type { TabRoutes } from './routes';

export function useReminderNavigation(
  _navigation: NavigationContainerRefWithCurrent<TabRoutes>,
): void {}
