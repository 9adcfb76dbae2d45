import type { BiteRoutes } from '../routeParams/biteRoutes';
import type { ScreenTable } from '../screenTable';

export const biteScreens: ScreenTable<BiteRoutes> = {};
