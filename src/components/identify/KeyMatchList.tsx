import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyMatches } from '../../data/identification/tickKey';
import type { Genus } from '../../data/sightings/contract/genera';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRegion } from '../../hooks/useRegion';
import { Notice } from '../Notice';
import { SectionHeading } from '../SectionHeading';
import { Text } from '../Text';
import { GenusCard } from './GenusCard';

/** The genera that remain after the last question, those of the user's region first. */
export function KeyMatchList({ matches }: { matches: KeyMatches }): ReactElement {
  const { t } = useTranslation('identify');
  const { establishedGenera } = useRegion();
  const isEstablished = (genus: Genus): boolean => establishedGenera.includes(genus);
  const genera = [
    ...matches.genera.filter(isEstablished),
    ...matches.genera.filter((genus) => !isEstablished(genus)),
  ];
  const title = matches.isExact ? t('key.matches') : t('key.closestMatches');
  useAnnouncement(`${title}: ${genera.join(', ')}`);
  return (
    <>
      <SectionHeading title={title} />
      {!matches.isExact && <Notice tone="warning" message={t('key.noExactMatch')} />}
      {genera.map((genus) => (
        <GenusCard key={genus} genus={genus} isEstablished={isEstablished(genus)} />
      ))}
      <Notice tone="neutral" message={t('result.mayBeWrong')} />
      <Text variant="caption" color="textSecondary">
        {t('key.limits')}
      </Text>
    </>
  );
}
