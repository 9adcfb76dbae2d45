import type { CareRoutes } from '../routeParams/careRoutes';
import type { ScreenTable } from '../screenTable';

export const careScreens: ScreenTable<CareRoutes> = {};
