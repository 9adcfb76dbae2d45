import type { ReactElement } from 'react';
import { WarningSignsCard } from '../../components/guide/WarningSignsCard';
import type { Region } from '../../data/content/contentPack';
import type { AppNavigation } from '../../Navigation/routes';
import { HealthServiceLinks } from './HealthServiceLinks';
import { Precautions } from './Precautions';
import { RegionDiseases } from './RegionDiseases';
import { RiskAreas } from './RiskAreas';
import { SpeciesCarousel } from './SpeciesCarousel';

interface RegionNotesProps {
  region: Region;
  navigation: AppNavigation;
}

/** The Guide below the fold. */
export function RegionNotes({ region, navigation }: RegionNotesProps): ReactElement {
  return (
    <>
      <SpeciesCarousel
        region={region}
        onOpen={(speciesId) => navigation.navigate('SpeciesDetail', { speciesId })}
      />
      <RegionDiseases
        region={region}
        onOpen={(diseaseId) => navigation.navigate('DiseaseDetail', { diseaseId })}
      />
      <WarningSignsCard onPress={() => navigation.navigate('WarningSigns')} />
      <RiskAreas region={region} />
      <Precautions region={region} />
      <HealthServiceLinks region={region} />
    </>
  );
}
