import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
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
        <Icon name="lock-outline" size={16} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.privacyText}>
          {t('list.privacy')}
        </Text>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  privacy: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: spacing.lg,
  },
  privacyText: { flexShrink: 1 },
});
