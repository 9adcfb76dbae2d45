import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import type { Genus } from '../../data/sightings/contract/genera';
import { spacing } from '../../data/theme/layout';
import { Badge } from '../Badge';
import { Deferred } from '../Deferred';
import { FieldMarks } from '../guide/FieldMarks';
import { Text } from '../Text';
import { TickThumbnail } from '../TickThumbnail';

interface KeyMatchProps {
  genus: Genus;
  isEstablished: boolean;
}

/** A genus that fits the answers, with the field marks to check it by. */
export function KeyMatch({ genus, isEstablished }: KeyMatchProps): ReactElement {
  const { t } = useTranslation(['identify', 'species']);
  const { isLargeText } = useTheme();
  return (
    <>
      <View style={[styles.header, !isLargeText && styles.row]}>
        <TickThumbnail genus={genus} size={88} />
        <View style={styles.texts}>
          <Text role="heading" variant="heading" isItalic>
            {genus}
          </Text>
          <Text variant="callout" color="textSecondary">
            {t(`species:genera.${genus}.summary`)}
          </Text>
        </View>
      </View>
      {!isEstablished && (
        <Badge tone="neutral" icon="map-marker-off-outline" label={t('key.notEstablished')} />
      )}
      <Deferred>
        <FieldMarks genus={genus} />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginTop: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flexShrink: 1 },
});
