import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { selectUsesMetricSystem } from '../../data/device/deviceSlice';
import { getMetresPerPoint, type MapViewport } from '../../data/sightings/map/geometry';
import { getScaleBarMetres } from '../../data/sightings/map/scaleBar';
import { spacing } from '../../data/theme/layout';
import { useDistanceFormatter } from '../../hooks/map/useDistanceFormatter';
import { useMapColors } from '../../hooks/map/useMapColors';
import { useAppSelector } from '../../hooks/useStore';
import { Text } from '../Text';

export function MapScaleBar({ viewport }: { viewport: MapViewport }): ReactElement {
  const { colors } = useTheme();
  const { labelHalo } = useMapColors();
  const formatDistance = useDistanceFormatter();
  const metresPerPoint = getMetresPerPoint(viewport);
  const metres = getScaleBarMetres(metresPerPoint, useAppSelector(selectUsesMetricSystem));
  return (
    <View style={[styles.scale, { backgroundColor: labelHalo }]}>
      <Text variant="captionStrong" maxScale={1.3}>
        {formatDistance(metres)}
      </Text>
      <View style={[styles.bar, { width: metres / metresPerPoint, borderColor: colors.text }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { pointerEvents: 'none', padding: spacing.xs, paddingTop: 0, borderRadius: spacing.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0 },
});
