import type { GuideRoutes } from '../routeParams/guideRoutes';
import type { ScreenTable } from '../screenTable';

export const guideScreens: ScreenTable<GuideRoutes> = {};
