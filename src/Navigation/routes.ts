import type {
  NavigationProp,
  NavigatorScreenParams,
  RouteProp,
  StackActionHelpers,
} from '@react-navigation/native';
import type { DiseaseId } from '../data/content/diseaseIds';
import type { SpeciesId } from '../data/content/species';
import type { CalendarDate } from '../data/dates/calendarDate';
import type { Analysis } from '../data/identification/analysis';
import type { UnsavedPhoto } from '../data/photos/unsavedPhoto';

/** Every tab's stack has every route, so a screen opens on top of whichever tab the user is in. */
export type StackRoutes = {
  Guide: undefined;
  RegionPicker: undefined;
  SpeciesDetail: { speciesId: SpeciesId };
  Diseases: undefined;
  DiseaseDetail: { diseaseId: DiseaseId };
  RemovalGuide: undefined;
  WarningSigns: undefined;

  Map: undefined;

  Bites: undefined;
  BiteEditor:
    | {
        /** Edits this bite. Without it, the editor logs a new one. */
        biteId?: string;
        /** Starts the new bite with this bite's subject, times and country. */
        copyFromBiteId?: string;
        /** Starts the new bite with a photo and a genus. See `stageIdentifiedTick`. */
        stagedTickId?: string;
      }
    | undefined;
  BiteDetail: { biteId: string };
  BiteDays: { biteId: string };
  BiteDayCheck: { biteId: string; date: CalendarDate };

  /** `isNew` confirms that the bite has just been saved. */
  BiteAftercare: { biteId: string; isNew?: boolean };
  BiteTimeline: { biteId: string };
  /** Edits `observationId`. Without it, adds an observation on `date`, by default today. */
  ObservationEditor: { biteId: string; observationId?: string; date?: CalendarDate };
  BiteSummary: { biteId: string };
  RashGuide: undefined;

  Identify: undefined;
  IdentificationResult: Analysis;
  TickKey: { photo: UnsavedPhoto } | undefined;

  Settings: undefined;
  LanguagePicker: undefined;
  YourData: undefined;
  Privacy: undefined;
  Terms: undefined;
  Credits: undefined;
  License: { name: string; text: string };
};

export type RouteName = keyof StackRoutes;

export type TabRootName = 'Guide' | 'Diseases' | 'Map' | 'Bites' | 'Identify';

export type TabRoutes = Record<`${TabRootName}Tab`, NavigatorScreenParams<StackRoutes> | undefined>;

export type AppNavigation = NavigationProp<StackRoutes & TabRoutes> &
  StackActionHelpers<StackRoutes>;

export interface ScreenProps<Name extends RouteName> {
  navigation: AppNavigation;
  route: RouteProp<StackRoutes, Name>;
}
