import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Footnote } from '../../../components/Footnote';
import { ListRow } from '../../../components/ListRow';
import { spacing } from '../../../data/theme/layout';

export function BiteListFooter({
  onOpenRemovalGuide,
}: {
  onOpenRemovalGuide(): void;
}): ReactElement {
  const { t } = useTranslation('bites');
  return (
    <>
      <Card isFlush>
        <ListRow icon="medical-bag" title={t('list.removalGuide')} onPress={onOpenRemovalGuide} />
      </Card>
      <View style={styles.privacy}>
        <Footnote isCentered icon="lock-outline" text={t('list.privacy')} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ privacy: { marginTop: spacing.lg } });
