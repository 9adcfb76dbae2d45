import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '../../components/Footnote';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { LargeTitle } from '../../components/ScreenHeader';
import { SectionHeading } from '../../components/SectionHeading';
import { DISEASE_IDS, type DiseaseId } from '../../data/content/diseaseIds';
import { useRegion } from '../../hooks/useRegion';
import type { ScreenProps } from '../../Navigation/routes';
import { VectorPicture } from './VectorPicture';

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
            leading={<VectorPicture diseaseId={diseaseId} />}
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
