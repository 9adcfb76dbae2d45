import type { Analysis } from '../../data/identification/analyseImage';

export type IdentifyRoutes = {
  Identify: undefined;
  IdentificationResult: Analysis;
  TickKey: { jpegBase64: string } | undefined;
};
