import { createElement, lazy, Suspense, type ReactElement } from 'react';
import type { MapViewProps, MapViews } from '../../src/context/mapViews';

// maplibre-gl is larger than the app, so it loads when the first map appears.
const PreviewMapView = lazy(async () => ({
  default: (await import('./PreviewMapView')).PreviewMapView,
}));

function MapView(props: MapViewProps): ReactElement {
  return createElement(Suspense, null, createElement(PreviewMapView, props));
}

export const previewMapViews: MapViews = { MapView };
