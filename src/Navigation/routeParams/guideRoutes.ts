import type { DiseaseId } from '../../data/content/diseaseIds';
import type { SpeciesId } from '../../data/content/species';

export type GuideRoutes = {
  Guide: undefined;
  RegionPicker: undefined;
  SpeciesDetail: { speciesId: SpeciesId };
  Diseases: undefined;
  DiseaseDetail: { diseaseId: DiseaseId };
  RemovalGuide: undefined;
  WarningSigns: undefined;
};
