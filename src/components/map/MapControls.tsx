import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { BASEMAP_CREDITS } from '../../data/sightings/map/basemapStyle';
import { radius, spacing } from '../../data/theme/layout';
import type { MapController } from '../../hooks/map/useMapController';
import { useMapColors } from '../../hooks/map/useMapColors';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { MapScaleBar } from './MapScaleBar';

const FLOATING_SHADOW = '0px 2px 10px rgba(15, 22, 18, 0.16)';

/** The scale bar, the credits and the zoom buttons, for the bottom edge of a map. */
export function MapControls({ controller }: { controller: MapController }): ReactElement | null {
  const { t } = useTranslation('map');
  const { colors } = useTheme();
  const { labelHalo } = useMapColors();
  if (!controller.viewport) return null;
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <MapScaleBar viewport={controller.viewport} />
        <View style={[styles.zoomButtons, { backgroundColor: colors.surface }]}>
          <IconButton
            icon="plus"
            color="text"
            label={t('zoomIn')}
            onPress={() => controller.zoomBy(1)}
          />
          <IconButton
            icon="minus"
            color="text"
            label={t('zoomOut')}
            onPress={() => controller.zoomBy(-1)}
          />
        </View>
      </View>
      <Text
        variant="caption"
        color="textSecondary"
        maxScale={1}
        style={[styles.credits, { backgroundColor: labelHalo }]}
      >
        {BASEMAP_CREDITS}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    pointerEvents: 'box-none',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.sm,
  },
  row: {
    pointerEvents: 'box-none',
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  zoomButtons: { borderRadius: radius.pill, boxShadow: FLOATING_SHADOW },
  credits: {
    alignSelf: 'flex-start',
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.xs,
    fontSize: 9,
    lineHeight: 14,
  },
});
