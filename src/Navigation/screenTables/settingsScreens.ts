import type { SettingsRoutes } from '../routeParams/settingsRoutes';
import type { ScreenTable } from '../screenTable';

export const settingsScreens: ScreenTable<SettingsRoutes> = {};
