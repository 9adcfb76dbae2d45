import type { ReactElement } from 'react';
import type { AftercareId } from '../../data/content/removal';
import type { CountryCode } from '../../data/regions/countries';
import { useContentPack } from '../../hooks/useContentPack';
import type { IconName } from '../Icon';
import { ListGroup } from '../ListGroup';
import { AdviceRow } from './AdviceRow';

const ICONS: Record<AftercareId, IconName> = {
  watch: 'calendar-check-outline',
  rash: 'circle-double',
  higherRisk: 'account-heart-outline',
  prophylaxisUs: 'pill',
  prophylaxisCanada: 'pill',
  prophylaxisNetherlands: 'pill',
  noProphylaxis: 'pill-off',
  sfts: 'thermometer-alert',
  cchf: 'thermometer-alert',
  spottedFever: 'thermometer-alert',
  paralysis: 'walk',
};

interface AftercareProps {
  country: CountryCode | null;
  /** Leaves out the advice to ask for a preventive antibiotic, where the screen already gives it. */
  omitsProphylaxis?: boolean;
}

/** What to do after a bite in `country`, as one card without a heading. */
export function Aftercare({ country, omitsProphylaxis = false }: AftercareProps): ReactElement {
  const aftercare = useContentPack()
    .getAftercare(country)
    .filter(({ id }) => !(omitsProphylaxis && id.startsWith('prophylaxis')));
  return (
    <ListGroup>
      {aftercare.map(({ id, text }) => (
        <AdviceRow key={id} icon={ICONS[id]} text={text} />
      ))}
    </ListGroup>
  );
}
