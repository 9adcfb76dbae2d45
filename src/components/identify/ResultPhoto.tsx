import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';
import { radius, spacing } from '../../data/theme/layout';
import { IconButton } from '../IconButton';
import { StillImage } from './StillImage';

const WINDOW_HEIGHT_FRACTION = 0.24;

interface ResultPhotoProps {
  photo: UnsavedPhoto;
  onBack(): void;
}

/** The still in its frame, on a blurred copy. The result's panel overlaps the bottom edge. */
export function ResultPhoto({ photo, onBack }: ResultPhotoProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const top = useSafeAreaInsets().top + spacing.md;
  const side = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;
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
        label={t('actions.back')}
        color="onHero"
        background="heroControl"
        onPress={onBack}
        style={[styles.back, { top }]}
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
});
