import { lazy, Suspense, type ReactElement } from 'react';
import type { MapViewProps } from '../../src/context/mapView';

const PreviewMapView = lazy(async () => ({
  default: (await import('./PreviewMapView')).PreviewMapView,
}));

/** maplibre-gl is larger than the app, so it loads when the first map appears. */
export function LazyPreviewMapView(props: MapViewProps): ReactElement {
  return (
    <Suspense>
      <PreviewMapView {...props} />
    </Suspense>
  );
}
