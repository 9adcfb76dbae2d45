import type { IdentifyRoutes } from '../routeParams/identifyRoutes';
import type { ScreenTable } from '../screenTable';

export const identifyScreens: ScreenTable<IdentifyRoutes> = {};
