import { createSightingsApi } from '../../src/data/sightings/createSightingsApi';
import type { SightingServices } from '../../src/data/sightings/sightingServices';
import { previewBasemap } from './previewBasemap';

export function createPreviewSightingServices(): SightingServices {
  return {
    sightingsApi: createSightingsApi('/api'),
    connectivity: {
      subscribe(listener) {
        window.addEventListener('online', () => listener(true));
        window.addEventListener('offline', () => listener(false));
        listener(navigator.onLine);
      },
    },
    basemap: previewBasemap,
  };
}
