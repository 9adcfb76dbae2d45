import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';
import { GENERA, type Genus } from '../../data/sightings/contract/genera';
import { radius, spacing } from '../../data/theme/layout';
import { IconCircle } from '../IconCircle';
import { TickThumbnail } from '../TickThumbnail';
import { Touchable } from '../Touchable';
import { StillImage } from './StillImage';

const GAP = 6;

interface KeyCandidatesProps {
  genera: readonly Genus[];
  photo: UnsavedPhoto | undefined;
}

/** The six genera beside the user's photo. Those that the answers exclude are faded. */
export function KeyCandidates({ genera, photo }: KeyCandidatesProps): ReactElement {
  const { t } = useTranslation('identify');
  const contentWidth = useTheme().contentWidth;
  const [isEnlarged, setIsEnlarged] = useState(false);
  const isPhotoBeside = photo !== undefined && !isEnlarged;
  // Beside the genera, the photo takes two of five columns and both rows.
  const columnCount = isPhotoBeside ? 5 : GENERA.length;
  const tileSide = Math.floor((contentWidth - GAP * (columnCount - 1)) / columnCount);
  const photoSide = isEnlarged ? contentWidth : 2 * tileSide + GAP;
  return (
    <View style={[styles.container, isPhotoBeside && styles.row]}>
      {photo && (
        <Touchable
          label={t('key.enlargePhoto')}
          aria-expanded={isEnlarged}
          onPress={() => setIsEnlarged(!isEnlarged)}
        >
          <StillImage
            isDecorative
            photo={photo}
            style={[styles.photo, { width: photoSide, height: photoSide }]}
          />
          <View style={styles.enlargeIcon}>
            <IconCircle name={isEnlarged ? 'arrow-collapse' : 'arrow-expand'} size={28} />
          </View>
        </Touchable>
      )}
      <View
        accessible
        role="img"
        aria-label={t('key.remaining', { genera: genera.join(', ') })}
        style={[styles.grid, isPhotoBeside && { width: contentWidth - photoSide - GAP }]}
      >
        {GENERA.map((genus) => (
          <View
            key={genus}
            style={[
              { width: tileSide, height: tileSide },
              !genera.includes(genus) && styles.excluded,
            ]}
          >
            <TickThumbnail genus={genus} size={tileSide} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: GAP, marginBottom: spacing.xs },
  row: { flexDirection: 'row' },
  photo: { borderRadius: radius.control },
  enlargeIcon: { position: 'absolute', right: GAP, bottom: GAP },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  excluded: { opacity: 0.18 },
});
