import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LargeTitle } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { TickThumbnail } from '../../components/TickThumbnail';
import { DISEASE_IDS, type DiseaseId } from '../../data/content/diseaseIds';
import { DISEASES } from '../../data/content/diseases';
import { SPECIES_GENERA } from '../../data/content/species';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../Navigation/routes';

/** The tick that most often spreads the disease. Without a `vectorId` it is a soft tick. */
function VectorThumbnail({ diseaseId }: { diseaseId: DiseaseId }): ReactElement {
  const { vectorId } = DISEASES[diseaseId];
  const genus = vectorId ? SPECIES_GENERA[vectorId] : 'Ornithodoros';
  return <TickThumbnail genus={genus} speciesId={vectorId ?? undefined} size={50} />;
}

export function DiseasesScreen({ navigation }: ScreenProps<'Diseases'>): ReactElement {
  const { t } = useTranslation(['guide', 'diseases']);
  const region = useRegion();
  const regionalIds = [...region.diseaseIds, ...region.rareDiseaseIds];
  const otherIds = DISEASE_IDS.filter((id) => !regionalIds.includes(id));

  function renderList(diseaseIds: DiseaseId[]): ReactElement {
    return (
      <ListGroup>
        {diseaseIds.map((diseaseId) => (
          <ListRow
            key={diseaseId}
            leading={<VectorThumbnail diseaseId={diseaseId} />}
            title={t(`diseases:${diseaseId}.name`)}
            subtitle={t(`diseases:${diseaseId}.summary`)}
            onPress={() => navigation.navigate('DiseaseDetail', { diseaseId })}
          />
        ))}
      </ListGroup>
    );
  }

  return (
    <Screen>
      <LargeTitle title={t('diseases.title')} />
      <WarningSignsCard onPress={() => navigation.navigate('WarningSigns')} />
      {regionalIds.length > 0 && (
        <>
          <SectionHeading title={t('diseases.inRegion')} />
          {renderList(regionalIds)}
          <SectionHeading title={t('diseases.elsewhere')} />
        </>
      )}
      {renderList(otherIds)}
      <Footnote text={t('diseases.note')} />
    </Screen>
  );
}
