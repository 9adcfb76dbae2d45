import { Fragment, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { KeyMatches } from '../../data/identification/tickKey';
import type { Genus } from '../../data/sightings/contract/genera';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useRegion } from '../../hooks/useRegion';
import { Footnote } from '../Footnote';
import { Notice } from '../Notice';
import { SectionHeading } from '../SectionHeading';
import { KeyMatch } from './KeyMatch';

interface KeyMatchListProps {
  matches: KeyMatches;
  renderAction(genus: Genus): ReactNode;
}

/** The genera that remain after the last question, those of the user's region first. */
export function KeyMatchList({ matches, renderAction }: KeyMatchListProps): ReactElement {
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
      <Footnote icon="information-outline" text={t('result.mayBeWrong')} />
      {!matches.isExact && <Notice tone="warning" message={t('key.noExactMatch')} />}
      {genera.map((genus) => (
        <Fragment key={genus}>
          <KeyMatch genus={genus} isEstablished={isEstablished(genus)} />
          {renderAction(genus)}
        </Fragment>
      ))}
      <Footnote text={t('key.limits')} />
    </>
  );
}
