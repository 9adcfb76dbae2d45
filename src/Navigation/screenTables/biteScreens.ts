import { BiteDayCheckScreen } from '../../screens/bites/BiteDayCheckScreen';
import { BiteDaysScreen } from '../../screens/bites/BiteDaysScreen';
import { BiteDetailScreen } from '../../screens/bites/BiteDetailScreen';
import { BiteEditorScreen } from '../../screens/bites/BiteEditorScreen';
import { BitesScreen } from '../../screens/bites/BitesScreen';
import type { BiteRoutes } from '../routeParams/biteRoutes';
import type { ScreenTable } from '../screenTable';

/** A watch stays usable without premium, because a trial ends long before day 30. */
export const biteScreens: ScreenTable<BiteRoutes> = {
  Bites: { component: BitesScreen, access: 'premium' },
  BiteEditor: { component: BiteEditorScreen, access: 'premium' },
  BiteDetail: { component: BiteDetailScreen, access: 'free' },
  BiteDays: { component: BiteDaysScreen, access: 'free' },
  BiteDayCheck: { component: BiteDayCheckScreen, access: 'free' },
};
