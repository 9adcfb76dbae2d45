import type { Analysis } from '../../data/identification/analysis';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';

export type IdentifyRoutes = {
  Identify: undefined;
  IdentificationResult: Analysis;
  TickKey: { photo: UnsavedPhoto } | undefined;
};
