import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipGroup } from '../../components/Chip';
import { Footnote } from '../../components/Footnote';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeading } from '../../components/SectionHeading';
import { getDiseaseHints } from '../../data/care/diseaseHints';
import type { DiseaseId } from '../../data/content/diseaseIds';
import type { CountryCode } from '../../data/regions/countries';
import { useContentPack } from '../../hooks/useContentPack';

interface DiseaseHintsProps {
  country: CountryCode | null;
  onOpen(diseaseId: DiseaseId): void;
}

export function DiseaseHints({ country, onOpen }: DiseaseHintsProps): ReactElement | null {
  const { t } = useTranslation('guide');
  const { getDisease } = useContentPack();
  const { mainIds, rareIds } = getDiseaseHints(country);
  if (mainIds.length + rareIds.length === 0) return null;
  return (
    <>
      <SectionHeading title={t('home.diseases')} />
      {mainIds.length > 0 && (
        <ListGroup>
          {mainIds.map(getDisease).map(({ id, name, summary }) => (
            <ListRow key={id} title={name} subtitle={summary} onPress={() => onOpen(id)} />
          ))}
        </ListGroup>
      )}
      {rareIds.length > 0 && (
        <>
          <Footnote text={t('home.rareDiseases')} />
          <ChipGroup>
            {rareIds.map(getDisease).map(({ id, name }) => (
              <Chip key={id} label={name} onPress={() => onOpen(id)} />
            ))}
          </ChipGroup>
        </>
      )}
    </>
  );
}
