import { DiseaseDetailScreen } from '../../screens/diseases/DiseaseDetailScreen';
import { DiseasesScreen } from '../../screens/diseases/DiseasesScreen';
import { GuideScreen } from '../../screens/guide/GuideScreen';
import { RegionPickerScreen } from '../../screens/guide/RegionPickerScreen';
import { SpeciesDetailScreen } from '../../screens/guide/SpeciesDetailScreen';
import { RemovalGuideScreen } from '../../screens/removal/RemovalGuideScreen';
import { WarningSignsScreen } from '../../screens/removal/WarningSignsScreen';
import type { GuideRoutes } from '../routeParams/guideRoutes';
import type { ScreenTable } from '../screenTable';

export const guideScreens: ScreenTable<GuideRoutes> = {
  Guide: { component: GuideScreen, access: 'premium' },
  // Settings is free, and opens the region picker.
  RegionPicker: { component: RegionPickerScreen, access: 'free' },
  SpeciesDetail: { component: SpeciesDetailScreen, access: 'premium' },
  Diseases: { component: DiseasesScreen, access: 'premium' },
  DiseaseDetail: { component: DiseaseDetailScreen, access: 'premium' },
  RemovalGuide: { component: RemovalGuideScreen, access: 'free' },
  WarningSigns: { component: WarningSignsScreen, access: 'free' },
};
