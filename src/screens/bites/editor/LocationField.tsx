import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Divider } from '../../../components/Divider';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import type { BodyLocation } from '../../../data/bites/bite';
import { describeLocation } from '../../../data/bites/describeBite';
import { spacing } from '../../../data/theme/layout';
import { BodyDiagram } from './BodyDiagram';
import { LocationList } from './LocationList';

interface LocationFieldProps {
  isPet: boolean;
  location: BodyLocation | null;
  error: string | undefined;
  onChange(location: BodyLocation): void;
}

export function LocationField({
  isPet,
  location,
  error,
  onChange,
}: LocationFieldProps): ReactElement {
  const { t } = useTranslation('bites');
  const [isListVisible, setIsListVisible] = useState(false);
  const selectedName = location && describeLocation(t, location, isPet);

  function selectFromList(option: BodyLocation): void {
    onChange(option);
    setIsListVisible(false);
  }

  return (
    <>
      {error ? <Notice isAlert tone="warning" message={error} /> : null}
      <Card isFlush>
        <View style={styles.status}>
          {selectedName ? (
            <Icon name="map-marker" size={20} color="primary" />
          ) : (
            <Icon name="gesture-tap" size={20} color="textSecondary" />
          )}
          <Text
            variant={selectedName ? 'bodyStrong' : 'body'}
            color={selectedName ? 'primary' : 'textSecondary'}
            style={styles.statusText}
          >
            {selectedName ?? t('editor.tapHint')}
          </Text>
        </View>
        <BodyDiagram isPet={isPet} location={location} onChange={onChange} />
        <Divider inset={spacing.lg} />
        <Button
          variant="plain"
          isCompact
          icon="format-list-bulleted"
          label={t('editor.chooseFromList')}
          spokenLabel={[t('editor.chooseFromList'), selectedName]
            .filter(Boolean)
            .join(t('listSeparator'))}
          onPress={() => setIsListVisible(true)}
          style={styles.listButton}
        />
      </Card>
      <Sheet
        isVisible={isListVisible}
        title={t('editor.where')}
        onClose={() => setIsListVisible(false)}
      >
        <LocationList isPet={isPet} selectedName={selectedName} onSelect={selectFromList} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 52,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  statusText: { flexShrink: 1 },
  listButton: { minHeight: 48 },
});
