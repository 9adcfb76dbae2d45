import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PermethrinWarning } from '../../components/bites/PermethrinWarning';
import { AdviceRow } from '../../components/guide/AdviceRow';
import { ListGroup } from '../../components/ListGroup';
import { getAftercareIds } from '../../data/content/removal';
import type { CountryCode } from '../../data/regions/countries';

export function PetAftercare({ country }: { country: CountryCode | null }): ReactElement {
  const { t } = useTranslation('care');
  const hasSfts = getAftercareIds(country).includes('sfts');
  return (
    <>
      <ListGroup>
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
