import type { StyleSpecification } from '@maplibre/maplibre-gl-style-spec';
import { useEffect, useMemo, useState } from 'react';
import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { createBasemapStyle } from '../../data/sightings/map/basemapStyle';
import { useMapColors } from './useMapColors';

export interface BasemapStyle {
  /** Undefined until the basemap's files are readable. */
  mapStyle?: StyleSpecification;
  hasFailed: boolean;
  setHasFailed(hasFailed: boolean): void;
}

/** Prepares the basemap's files on mount, and again when `hasFailed` is cleared. */
export function useBasemapStyle(): BasemapStyle {
  const { basemap } = useServices();
  const { language } = useTheme();
  const colors = useMapColors();
  const [directoryUrl, setDirectoryUrl] = useState<string>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (!hasFailed) basemap.prepareFiles().then(setDirectoryUrl, () => setHasFailed(true));
  }, [basemap, hasFailed]);

  const mapStyle = useMemo(
    () => (directoryUrl ? createBasemapStyle(directoryUrl, colors, language) : undefined),
    [directoryUrl, colors, language],
  );
  return { mapStyle, hasFailed, setHasFailed };
}
