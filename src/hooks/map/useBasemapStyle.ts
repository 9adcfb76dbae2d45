import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { createBasemapStyle } from '../../data/sightings/map/basemapStyle';
import { useMapColors } from './useMapColors';
import type { MapController } from './useMapController';

/**
 * Prepares the basemap's files on mount, and again when `hasFailed` is cleared. Returns undefined
 * until they are readable.
 */
export function useBasemapStyle({
  hasFailed,
  setHasFailed,
}: MapController): StyleSpecification | undefined {
  const { basemap } = useServices();
  const { language } = useTheme();
  const colors = useMapColors();
  const [directoryUrl, setDirectoryUrl] = useState<string>();

  useEffect(() => {
    if (!hasFailed) basemap.prepareFiles().then(setDirectoryUrl, () => setHasFailed(true));
  }, [basemap, hasFailed, setHasFailed]);

  return useMemo(
    () => (directoryUrl ? createBasemapStyle(directoryUrl, colors, language) : undefined),
    [directoryUrl, colors, language],
  );
}
