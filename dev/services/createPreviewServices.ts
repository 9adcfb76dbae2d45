import type { Services } from '../../src/context/ServicesContext';
import { createStoreEntitlements } from '../../src/data/native/createStoreEntitlements';
import { createSightingsApi } from '../../src/data/sightings/createSightingsApi';
import { LazyPreviewMapView } from '../views/LazyPreviewMapView';
import { PreviewCameraView } from '../views/PreviewCameraView';
import { PreviewDateTimePicker } from '../views/PreviewDateTimePicker';
import { PreviewStackView } from '../views/PreviewStackView';
import { createFakeStore } from './createFakeStore';
import { createPreviewReminders } from './createPreviewReminders';
import { previewBasemap } from './previewBasemap';
import { previewClassifier } from './previewClassifier';
import { previewConnectivity } from './previewConnectivity';
import { previewClock, previewDevice, previewLocation } from './previewDevice';
import { previewPermissions } from './previewPermissions';
import { previewPhotoPicker, previewPhotoStorage } from './previewPhotos';
import { previewSharing } from './previewSharing';
import { previewStorage } from './previewStorage';

export function createPreviewServices(): Services {
  return {
    clock: previewClock,
    device: previewDevice,
    storage: previewStorage,
    permissions: previewPermissions,
    location: previewLocation,
    links: { openUrl: async (url) => void window.open(url, '_blank', 'noopener') },
    photoPicker: previewPhotoPicker,
    photoStorage: previewPhotoStorage,
    reminders: createPreviewReminders(previewClock),
    sharing: previewSharing,
    entitlements: createStoreEntitlements(createFakeStore(previewStorage)),
    classifier: previewClassifier,
    sightingsApi: createSightingsApi('/api'),
    connectivity: previewConnectivity,
    basemap: previewBasemap,
    StackView: PreviewStackView,
    DateTimePicker: PreviewDateTimePicker,
    CameraView: PreviewCameraView,
    MapView: LazyPreviewMapView,
  };
}
