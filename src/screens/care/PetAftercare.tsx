import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PermethrinWarning } from '../../components/bites/PermethrinWarning';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { ListGroup } from '../../components/ListGroup';
import { getAftercareIds } from '../../data/content/removal';
import type { CountryCode } from '../../data/regions/countries';
import { spacing } from '../../data/theme/layout';

export function PetAftercare({ country }: { country: CountryCode | null }): ReactElement {
  const { t } = useTranslation('care');
  const hasSfts = getAftercareIds(country).includes('sfts');
  return (
    <>
      <ListGroup>
        <View style={styles.illustration}>
          <EmptyStateIllustration scene="furCheck" width={160} />
        </View>
        <AdviceRow icon="stethoscope" text={t('aftercare.pet.vet')} />
        <AdviceRow icon="magnify" text={t('aftercare.pet.moreTicks')} />
        <AdviceRow icon="calendar-check-outline" text={t('aftercare.pet.signs')} />
        <AdviceRow icon="alert-circle" iconColor="danger" text={t('aftercare.pet.emergency')} />
        {hasSfts && <AdviceRow icon="thermometer-alert" text={t('aftercare.pet.sfts')} />}
      </ListGroup>
      <PermethrinWarning />
    </>
  );
}

const styles = StyleSheet.create({ illustration: { alignItems: 'center', padding: spacing.md } });
