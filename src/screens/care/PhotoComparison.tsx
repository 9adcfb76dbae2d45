import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BitePhoto } from '../../components/bites/BitePhoto';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { getDefaultComparison, type PhotoEntry } from '../../data/care/timeline';
import { radius, spacing } from '../../data/theme/layout';
import { useEntryHeading } from '../../hooks/care/useEntryHeading';
import { useWidthFormatter } from '../../hooks/care/useWidthFormatter';
import { useFormatters } from '../../hooks/useFormatters';

interface ComparisonPaneProps {
  photos: PhotoEntry[];
  defaultPhoto: PhotoEntry;
}

/** One half of the comparison. Pressing it chooses another photo for that half. */
function ComparisonPane({ photos, defaultPhoto }: ComparisonPaneProps): ReactElement {
  const { t } = useTranslation('care');
  const { formatDate } = useFormatters();
  const getHeading = useEntryHeading();
  const formatWidth = useWidthFormatter();
  const [chosenId, setChosenId] = useState<string>();
  const [isChoosing, setIsChoosing] = useState(false);
  const shown = photos.find(({ id }) => id === chosenId) ?? defaultPhoto;
  const getWidth = ({ widthMillimetres }: PhotoEntry): string | undefined =>
    widthMillimetres === null ? undefined : formatWidth(widthMillimetres);

  return (
    <View style={styles.pane}>
      <Touchable
        testID="comparison-pane"
        label={t('timeline.changePhoto', { entry: getHeading(shown) })}
        onPress={() => setIsChoosing(true)}
      >
        <BitePhoto photo={shown.photoFileName} style={styles.photo} />
        <View style={styles.date}>
          <Text variant="calloutStrong" color="primary" maxScale={1.5} style={styles.dateText}>
            {formatDate(shown.date, 'short')}
          </Text>
          <Icon name="chevron-down" size={20} color="primary" />
        </View>
      </Touchable>
      {shown.widthMillimetres !== null && (
        <Text variant="heading" align="center" maxScale={1.3}>
          {getWidth(shown)}
        </Text>
      )}
      <Sheet
        isVisible={isChoosing}
        title={t('timeline.choosePhoto')}
        onClose={() => setIsChoosing(false)}
      >
        <ListGroup>
          {photos.map((photo) => (
            <ListRow
              key={photo.id}
              role="radio"
              leading={<BitePhoto photo={photo.photoFileName} style={styles.thumbnail} />}
              title={getHeading(photo)}
              subtitle={getWidth(photo)}
              isSelected={photo === shown}
              onPress={() => {
                setChosenId(photo.id);
                setIsChoosing(false);
              }}
            />
          ))}
        </ListGroup>
      </Sheet>
    </View>
  );
}

/** Renders nothing with fewer than two photos. */
export function PhotoComparison({ photos }: { photos: PhotoEntry[] }): ReactElement | null {
  const { t } = useTranslation('care');
  const comparison = getDefaultComparison(photos);
  if (!comparison) return null;
  return (
    <Card>
      <Text role="heading" variant="bodyStrong">
        {t('timeline.comparison')}
      </Text>
      <View style={styles.panes}>
        <ComparisonPane photos={photos} defaultPhoto={comparison[0]} />
        <ComparisonPane photos={photos} defaultPhoto={comparison[1]} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panes: { flexDirection: 'row', gap: spacing.sm },
  pane: { flex: 1 },
  photo: { aspectRatio: 1 },
  date: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.sm,
  },
  dateText: { flexShrink: 1 },
  thumbnail: { width: 56, aspectRatio: 1, borderRadius: radius.small },
});
