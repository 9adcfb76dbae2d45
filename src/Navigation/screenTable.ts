import type { ComponentType } from 'react';
import { BiteDayCheckScreen } from '../screens/bites/BiteDayCheckScreen';
import { BiteDaysScreen } from '../screens/bites/BiteDaysScreen';
import { BiteDetailScreen } from '../screens/bites/BiteDetailScreen';
import { BiteEditorScreen } from '../screens/bites/BiteEditorScreen';
import { BitesScreen } from '../screens/bites/BitesScreen';
import { BiteAftercareScreen } from '../screens/care/BiteAftercareScreen';
import { BiteSummaryScreen } from '../screens/care/BiteSummaryScreen';
import { BiteTimelineScreen } from '../screens/care/BiteTimelineScreen';
import { ObservationEditorScreen } from '../screens/care/ObservationEditorScreen';
import { RashGuideScreen } from '../screens/care/RashGuideScreen';
import { DiseaseDetailScreen } from '../screens/diseases/DiseaseDetailScreen';
import { DiseasesScreen } from '../screens/diseases/DiseasesScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { RegionPickerScreen } from '../screens/guide/RegionPickerScreen';
import { SpeciesDetailScreen } from '../screens/guide/SpeciesDetailScreen';
import { IdentificationResultScreen } from '../screens/identify/IdentificationResultScreen';
import { IdentifyScreen } from '../screens/identify/IdentifyScreen';
import { TickKeyScreen } from '../screens/identify/TickKeyScreen';
import { MapScreen } from '../screens/map/MapScreen';
import { RemovalGuideScreen } from '../screens/removal/RemovalGuideScreen';
import { WarningSignsScreen } from '../screens/removal/WarningSignsScreen';
import { CreditsScreen } from '../screens/settings/CreditsScreen';
import { LanguagePickerScreen } from '../screens/settings/LanguagePickerScreen';
import { LicenseScreen } from '../screens/settings/LicenseScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { TermsScreen } from '../screens/settings/TermsScreen';
import { YourDataScreen } from '../screens/settings/YourDataScreen';
import type { RouteName, ScreenProps } from './routes';

interface ScreenDefinition<Name extends RouteName> {
  component: ComponentType<ScreenProps<Name>>;
  /** A premium screen needs the accepted disclaimer and an entitlement. */
  access: 'free' | 'premium';
}

export const screenTable: { [Name in RouteName]: ScreenDefinition<Name> } = {
  Guide: { component: GuideScreen, access: 'premium' },
  // Settings is free, and opens the region picker.
  RegionPicker: { component: RegionPickerScreen, access: 'free' },
  SpeciesDetail: { component: SpeciesDetailScreen, access: 'premium' },
  Diseases: { component: DiseasesScreen, access: 'premium' },
  DiseaseDetail: { component: DiseaseDetailScreen, access: 'premium' },
  RemovalGuide: { component: RemovalGuideScreen, access: 'free' },
  WarningSigns: { component: WarningSignsScreen, access: 'free' },

  Map: { component: MapScreen, access: 'premium' },

  // A watch stays usable without premium, because a trial ends long before day 30.
  Bites: { component: BitesScreen, access: 'premium' },
  BiteEditor: { component: BiteEditorScreen, access: 'premium' },
  BiteDetail: { component: BiteDetailScreen, access: 'free' },
  BiteDays: { component: BiteDaysScreen, access: 'free' },
  BiteDayCheck: { component: BiteDayCheckScreen, access: 'free' },

  // These are free, because the care of a logged bite must not end with a subscription.
  BiteAftercare: { component: BiteAftercareScreen, access: 'free' },
  BiteTimeline: { component: BiteTimelineScreen, access: 'free' },
  ObservationEditor: { component: ObservationEditorScreen, access: 'free' },
  BiteSummary: { component: BiteSummaryScreen, access: 'free' },
  RashGuide: { component: RashGuideScreen, access: 'free' },

  Identify: { component: IdentifyScreen, access: 'premium' },
  IdentificationResult: { component: IdentificationResultScreen, access: 'premium' },
  TickKey: { component: TickKeyScreen, access: 'premium' },

  Credits: { component: CreditsScreen, access: 'free' },
  LanguagePicker: { component: LanguagePickerScreen, access: 'free' },
  License: { component: LicenseScreen, access: 'free' },
  Privacy: { component: PrivacyScreen, access: 'free' },
  Settings: { component: SettingsScreen, access: 'free' },
  Terms: { component: TermsScreen, access: 'free' },
  YourData: { component: YourDataScreen, access: 'free' },
};
