import type { Connectivity } from '../../src/data/sightings/sightingServices';

export const previewConnectivity: Connectivity = {
  subscribe(listener) {
    window.addEventListener('online', () => listener(true));
    window.addEventListener('offline', () => listener(false));
    listener(navigator.onLine);
  },
};
