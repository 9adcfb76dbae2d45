import type { SummaryServices } from '../summary/summaryServices';
import { nativeSharing } from './nativeSharing';

export function createNativeSummaryServices(): SummaryServices {
  return { sharing: nativeSharing };
}
