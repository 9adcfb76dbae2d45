import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Deferred } from '../../components/Deferred';
import { HeroIconButton } from '../../components/HeroButton';
import type { StoreTransaction } from '../../hooks/premium/useStoreTransaction';
import type { AppNavigation } from '../../Navigation/routes';
import { BenefitList } from './BenefitList';
import { FirstAidLinks } from './FirstAidLinks';
import { GateLayout } from './GateLayout';
import { PurchaseSection } from './PurchaseSection';
import { RunningWatches } from './RunningWatches';

export function PaywallScreen({ transaction }: { transaction: StoreTransaction }): ReactElement {
  const { t } = useTranslation(['paywall', 'settings']);
  const navigation = useNavigation<AppNavigation>();
  return (
    <GateLayout
      action={
        <HeroIconButton
          icon="cog-outline"
          label={t('settings:title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <Deferred>
        <RunningWatches />
        <BenefitList />
        <PurchaseSection transaction={transaction} />
        <View style={styles.links}>
          <Button
            isCompact
            variant="plain"
            label={t('restore')}
            isLoading={transaction.status === 'restoring'}
            onPress={transaction.startRestore}
          />
          <View style={styles.legalLinks}>
            <Button
              isCompact
              variant="plain"
              label={t('termsLink')}
              onPress={() => navigation.navigate('Terms')}
            />
            <Button
              isCompact
              variant="plain"
              label={t('privacyLink')}
              onPress={() => navigation.navigate('Privacy')}
            />
          </View>
        </View>
        <FirstAidLinks />
      </Deferred>
    </GateLayout>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginVertical: -6 },
  legalLinks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    maxWidth: '100%',
  },
});
