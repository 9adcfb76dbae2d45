import { BiteAftercareScreen } from '../../screens/care/BiteAftercareScreen';
import { BiteSummaryScreen } from '../../screens/care/BiteSummaryScreen';
import { BiteTimelineScreen } from '../../screens/care/BiteTimelineScreen';
import { ObservationEditorScreen } from '../../screens/care/ObservationEditorScreen';
import { RashGuideScreen } from '../../screens/care/RashGuideScreen';
import type { CareRoutes } from '../routeParams/careRoutes';
import type { ScreenTable } from '../screenTable';

/** All are free, because the care of a logged bite must not end with a subscription. */
export const careScreens: ScreenTable<CareRoutes> = {
  BiteAftercare: { component: BiteAftercareScreen, access: 'free' },
  BiteTimeline: { component: BiteTimelineScreen, access: 'free' },
  ObservationEditor: { component: ObservationEditorScreen, access: 'free' },
  BiteSummary: { component: BiteSummaryScreen, access: 'free' },
  RashGuide: { component: RashGuideScreen, access: 'free' },
};
