import type { Services } from '../../src/context/ServicesContext';
import type { CoreServices } from '../../src/data/services';
import { previewCameraViews } from '../views/previewCameraViews';
import { PreviewDateTimePicker } from '../views/PreviewDateTimePicker';
import { previewMapViews } from '../views/previewMapViews';
import { PreviewStackView } from '../views/PreviewStackView';
import { createPreviewBiteServices } from './createPreviewBiteServices';
import { createPreviewEntitlementServices } from './createPreviewEntitlementServices';
import { createPreviewIdentificationServices } from './createPreviewIdentificationServices';
import { createPreviewSightingServices } from './createPreviewSightingServices';
import { createPreviewSummaryServices } from './createPreviewSummaryServices';
import { previewClock, previewDevice, previewLocation } from './previewDevice';
import { previewPermissions } from './previewPermissions';
import { previewStorage } from './previewStorage';

export function createPreviewServices(): Services {
  const core: CoreServices = {
    clock: previewClock,
    device: previewDevice,
    storage: previewStorage,
    permissions: previewPermissions,
    location: previewLocation,
    links: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
  };
  return {
    ...core,
    ...createPreviewBiteServices(core),
    ...createPreviewEntitlementServices(core),
    ...createPreviewIdentificationServices(),
    ...createPreviewSightingServices(),
    ...createPreviewSummaryServices(),
    StackView: PreviewStackView,
    DateTimePicker: PreviewDateTimePicker,
    ...previewCameraViews,
    ...previewMapViews,
  };
}
