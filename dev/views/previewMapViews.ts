import type { MapViews } from '../../src/context/mapViews';

export const previewMapViews: MapViews = {};
