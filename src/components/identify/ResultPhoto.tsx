import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../data/theme/layout';
import { IconButton } from '../IconButton';
import { StillImage } from './StillImage';

const WINDOW_HEIGHT_FRACTION = 0.26;
const BUTTON_COLUMN_WIDTH = MIN_TOUCH_SIZE + 2 * spacing.md;

interface ResultPhotoProps {
  photo: UnsavedPhoto;
  /** Returns to the camera. */
  onBack(): void;
}

/** The still in its frame, on a blurred copy. The result's panel overlaps the bottom edge. */
export function ResultPhoto({ photo, onBack }: ResultPhotoProps): ReactElement {
  const { t } = useTranslation(['identify', 'common']);
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + spacing.md;
  const { width, height } = useWindowDimensions();
  const side = Math.min(height * WINDOW_HEIGHT_FRACTION, width - 2 * BUTTON_COLUMN_WIDTH);
  return (
    <View style={[styles.container, { paddingTop: top }]}>
      <StillImage isDecorative photo={photo} blurRadius={24} style={styles.backdrop} />
      <StillImage
        photo={photo}
        style={[styles.photo, { width: side, height: side, borderColor: colors.onHero }]}
      />
      <IconButton
        icon="chevron-left"
        iconSize={30}
        label={t('common:actions.back')}
        color="onHero"
        background="heroControl"
        onPress={onBack}
        style={[styles.back, { top }]}
      />
      <IconButton
        icon="camera-retake-outline"
        label={t('actions.retake')}
        color="onHero"
        background="heroControl"
        onPress={onBack}
        style={[styles.retake, { top }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    paddingBottom: radius.sheet + spacing.lg,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
  backdrop: { ...StyleSheet.absoluteFill, opacity: 0.4 },
  photo: { borderRadius: radius.sheet, borderWidth: 2.5 },
  back: { position: 'absolute', left: spacing.md },
  retake: { position: 'absolute', right: spacing.md },
});
