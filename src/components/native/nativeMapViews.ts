import type { MapViews } from '../../context/mapViews';

export const nativeMapViews: MapViews = {};
