import { IdentificationResultScreen } from '../../screens/identify/IdentificationResultScreen';
import { IdentifyScreen } from '../../screens/identify/IdentifyScreen';
import { TickKeyScreen } from '../../screens/identify/TickKeyScreen';
import type { IdentifyRoutes } from '../routeParams/identifyRoutes';
import type { ScreenTable } from '../screenTable';

export const identifyScreens: ScreenTable<IdentifyRoutes> = {
  Identify: { component: IdentifyScreen, access: 'premium' },
  IdentificationResult: { component: IdentificationResultScreen, access: 'premium' },
  TickKey: { component: TickKeyScreen, access: 'premium' },
};
