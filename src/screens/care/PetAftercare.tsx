import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermethrinWarning } from '../../components/bites/PermethrinWarning';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { EmptyStateIllustration } from '../../components/illustrations/EmptyStateIllustration';
import { ListGroup } from '../../components/ListGroup';
import { PictureRow } from '../../components/PictureRow';
import { Text } from '../../components/Text';
import { getAftercareIds } from '../../data/content/removal';
import type { CountryCode } from '../../data/regions/countries';

export function PetAftercare({ country }: { country: CountryCode | null }): ReactElement {
  const { t } = useTranslation('care');
  const hasSfts = getAftercareIds(country).includes('sfts');
  return (
    <>
      <ListGroup>
        <PictureRow picture={<EmptyStateIllustration scene="furCheck" width={104} />}>
          <Text>{t('aftercare.pet.moreTicks')}</Text>
        </PictureRow>
        <AdviceRow icon="stethoscope" text={t('aftercare.pet.vet')} />
        <AdviceRow icon="calendar-check-outline" text={t('aftercare.pet.signs')} />
        <AdviceRow icon="alert-circle" iconColor="danger" text={t('aftercare.pet.emergency')} />
        {hasSfts && <AdviceRow icon="thermometer-alert" text={t('aftercare.pet.sfts')} />}
      </ListGroup>
      <PermethrinWarning />
    </>
  );
}
