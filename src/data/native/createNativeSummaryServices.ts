import type { SummaryServices } from '../summary/summaryServices';

export function createNativeSummaryServices(): SummaryServices {
  return {};
}
