import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { CountBand } from '../../data/sightings/map/mapCells';
import { MARKER_RADII } from '../../data/sightings/map/overlay';
import { useMapColors } from '../../hooks/map/useMapColors';

/** The map's marker for `band`. The text beside it carries the meaning. */
export function CountMarker({ band }: { band: CountBand }): ReactElement {
  const colors = useMapColors();
  const radius = MARKER_RADII[band] + 1;
  return (
    <View
      style={{
        width: 2 * radius,
        height: 2 * radius,
        borderRadius: radius,
        backgroundColor: colors[band],
      }}
    />
  );
}
