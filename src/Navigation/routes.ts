import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
  StackActionHelpers,
} from '@react-navigation/native';
import type { BiteRoutes } from './routeParams/biteRoutes';
import type { CareRoutes } from './routeParams/careRoutes';
import type { GuideRoutes } from './routeParams/guideRoutes';
import type { IdentifyRoutes } from './routeParams/identifyRoutes';
import type { MapRoutes } from './routeParams/mapRoutes';
import type { SettingsRoutes } from './routeParams/settingsRoutes';

/** Every tab's stack has every route, so a screen opens on top of whichever tab the user is in. */
export type StackRoutes = BiteRoutes &
  CareRoutes &
  GuideRoutes &
  IdentifyRoutes &
  MapRoutes &
  SettingsRoutes;

export type RouteName = keyof StackRoutes;

export type TabRootName = 'Guide' | 'Diseases' | 'Map' | 'Bites' | 'Identify';

export type TabRoutes = Record<`${TabRootName}Tab`, NavigatorScreenParams<StackRoutes> | undefined>;

export type AppNavigation = NavigationProp<StackRoutes & TabRoutes> &
  StackActionHelpers<StackRoutes>;

export interface ScreenProps<Name extends RouteName> {
  navigation: AppNavigation;
  route: RouteProp<StackRoutes, Name>;
}
