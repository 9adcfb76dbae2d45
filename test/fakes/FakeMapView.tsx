import { useEffect } from 'react';
import { View } from 'react-native';

/** The viewport of a square map that is 512 points wide. */
function getViewport(camera) {
  if (camera.bounds) {
    const [west, south, east, north] = camera.bounds;
    const centre = { latitude: (south + north) / 2, longitude: (west + east) / 2 };
    return { bounds: { south, west, north, east }, centre, zoom: Math.log2(360 / (east - west)) };
  }
  const [longitude, latitude] = camera.center;
  const halfWidth = 180 / 2 ** camera.zoom;
  const halfHeight = halfWidth * Math.cos((latitude * Math.PI) / 180);
  const bounds = {
    south: latitude - halfHeight,
    west: longitude - halfWidth,
    north: latitude + halfHeight,
    east: longitude + halfWidth,
  };
  return { bounds, centre: { latitude, longitude }, zoom: camera.zoom };
}

/** Fire `mapPress` with a position, `idle` with town features, or `pan` with a camera. */
export function FakeMapView({ camera, overlay, onViewportChange, onIdle, onPress }) {
  useEffect(() => onViewportChange(getViewport(camera)), [camera, onViewportChange]);
  return (
    <View
      testID="map-view"
      camera={camera}
      overlay={overlay}
      onMapPress={onPress}
      onIdle={onIdle}
      onPan={(pannedCamera) => onViewportChange(getViewport(pannedCamera))}
    />
  );
}
