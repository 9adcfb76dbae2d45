import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { Sheet, type SheetProps } from '../../components/Sheet';
import { Text } from '../../components/Text';

export function RestoredSheet({
  isVisible,
  onClose,
}: Pick<SheetProps, 'isVisible' | 'onClose'>): ReactElement {
  const { t } = useTranslation(['paywall', 'common']);
  return (
    <Sheet
      isVisible={isVisible}
      title={t('restoredTitle')}
      onClose={onClose}
      footer={<Button label={t('common:actions.done')} onPress={onClose} />}
    >
      <View style={styles.illustration}>
        <EmptyStateIllustration scene="success" width={180} />
      </View>
      <Text align="center">{t('outcomes.restored')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center' } });
