import { MapScreen } from '../../screens/map/MapScreen';
import type { MapRoutes } from '../routeParams/mapRoutes';
import type { ScreenTable } from '../screenTable';

export const mapScreens: ScreenTable<MapRoutes> = {
  Map: { component: MapScreen, access: 'premium' },
};
