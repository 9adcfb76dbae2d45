import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { UnsavedPhoto } from '../../data/photos/unsavedPhoto';
import { GENERA, type Genus } from '../../data/sightings/contract/genera';
import { spacing } from '../../data/theme/layout';
import { useContentWidth } from '../../hooks/useContentWidth';
import { GenusThumbnail } from './GenusThumbnail';
import { StillImage } from './StillImage';

const GAP = 6;

interface KeyCandidatesProps {
  genera: readonly Genus[];
  photo: UnsavedPhoto | undefined;
}

/** The six genera beside the user's photo. Those that the answers exclude are faded. */
export function KeyCandidates({ genera, photo }: KeyCandidatesProps): ReactElement {
  const { t } = useTranslation('identify');
  // The photo takes two of five columns, and two rows.
  const columnCount = photo ? 5 : GENERA.length;
  const tileSide = Math.floor((useContentWidth() - GAP * (columnCount - 1)) / columnCount);
  const photoSide = 2 * tileSide + GAP;
  return (
    <View style={styles.row}>
      {photo ? (
        <StillImage
          photo={photo}
          style={{ width: photoSide, height: photoSide, borderRadius: tileSide * 0.22 }}
        />
      ) : null}
      <View
        accessible
        role="img"
        aria-label={t('key.remaining', { genera: genera.join(', ') })}
        style={styles.grid}
      >
        {GENERA.map((genus) => (
          <View key={genus} style={!genera.includes(genus) && styles.excluded}>
            <GenusThumbnail genus={genus} size={tileSide} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, marginBottom: spacing.xs },
  grid: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  excluded: { opacity: 0.18 },
});
