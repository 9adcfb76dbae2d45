import type { SummaryServices } from '../../src/data/summary/summaryServices';
import type { CoreServices } from '../../src/data/services';

export function createPreviewSummaryServices(_core: CoreServices): SummaryServices {
  return {};
}
