import type { MapViews } from '../../context/mapViews';
import { NativeMapView } from './NativeMapView';

export const nativeMapViews: MapViews = { MapView: NativeMapView };
