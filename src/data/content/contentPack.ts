import type { TFunction } from 'i18next';
import type { CountryCode } from '../regions/countries';
import { REGIONS, type RegionFacts, type RegionId } from '../regions/regions';
import { RISK_AREA_IDS } from '../regions/riskAreas';
import type { Genus } from '../sightings/contract/genera';
import type { DiseaseId } from './diseaseIds';
import { DISEASES, type DiseaseFacts } from './diseases';
import { FIGURES, type Figure } from './figures';
import type { Resources } from './i18n/localeIndex';
import {
  getAftercareIds,
  getAvoidIds,
  getRemovalMethodId,
  REMOVAL_STEP_IDS,
  type AftercareId,
  type AvoidId,
  type RemovalStepId,
} from './removal';
import { getLatinName, SPECIES_GENERA, type SpeciesId } from './species';

type Prose = Pick<Resources, 'regions' | 'species' | 'diseases' | 'removal'>;
type RegionProse = Prose['regions']['general'];
type DiseaseProse = Prose['diseases']['lyme'];

export type CommonPrecautionId = keyof Prose['regions']['commonPrecautions'];
export type WarningSignId = keyof Prose['removal']['warningSigns'];

export interface Passage {
  title: string;
  text: string;
}

export interface Region extends RegionFacts, RegionProse {
  id: RegionId;
  riskAreas: { name: string; note: string }[];
  commonPrecautions: Record<CommonPrecautionId, string>;
}

export interface Species {
  id: SpeciesId;
  genus: Genus;
  latinName: string;
  /** Equals `latinName` where the language has no common name. */
  name: string;
  notes: string;
  fieldMarks: Prose['species']['genera'][Genus];
}

export interface Disease extends DiseaseFacts, DiseaseProse {
  id: DiseaseId;
  vaccine: string;
}

export interface RemovalGuide {
  introduction: Passage;
  /** When not to try at home. Null where the method is to see a doctor anyway. */
  caution: string | null;
  steps: (Passage & { id: RemovalStepId })[];
  avoid: { id: AvoidId; text: string }[];
}

/** The shared facts joined with one language's prose. An entry is assembled when it is read. */
export interface ContentPack {
  getRegion(id: RegionId): Region;
  getSpecies(id: SpeciesId): Species;
  getDisease(id: DiseaseId): Disease;
  getRemovalGuide(country: CountryCode | null): RemovalGuide;
  getAftercare(country: CountryCode | null): { id: AftercareId; text: string }[];
  getWarningSigns(): Record<WarningSignId, Passage>;
  formatFigure(figure: Figure): string;
}

export function assembleContentPack(t: TFunction<'guide'>, locale: string): ContentPack {
  const numberFormat = new Intl.NumberFormat(locale);

  function formatFigure(figure: Figure): string {
    if (typeof figure === 'number') return numberFormat.format(figure);
    return t('range', { min: formatFigure(figure[0]), max: formatFigure(figure[1]) });
  }

  const formattedFigures = Object.fromEntries(
    Object.entries(FIGURES).map(([name, figure]) => [name, formatFigure(figure)]),
  );

  const proseCache = new Map<string, unknown>();

  /** Returns a top-level entry of a prose file, with its figures filled in. */
  function readProse<Namespace extends keyof Prose, Key extends keyof Prose[Namespace]>(
    ns: Namespace,
    key: Key,
  ): Prose[Namespace][Key] {
    const cacheKey = `${ns}:${String(key)}`;
    if (!proseCache.has(cacheKey)) {
      // i18next's own types cannot resolve a generic key.
      const translate = t as unknown as (key: Key, options: object) => unknown;
      proseCache.set(
        cacheKey,
        translate(key, { ns, returnObjects: true, replace: formattedFigures }),
      );
    }
    return proseCache.get(cacheKey) as Prose[Namespace][Key];
  }

  return {
    formatFigure,
    getRegion(id) {
      const riskAreas = readProse('regions', 'riskAreas');
      return {
        id,
        ...REGIONS[id],
        ...readProse('regions', id),
        riskAreas: RISK_AREA_IDS[id].map((riskAreaId) => riskAreas[riskAreaId]),
        commonPrecautions: readProse('regions', 'commonPrecautions'),
      };
    },
    getSpecies: (id) => ({
      id,
      genus: SPECIES_GENERA[id],
      latinName: getLatinName(id),
      ...readProse('species', id),
      fieldMarks: readProse('species', 'genera')[SPECIES_GENERA[id]],
    }),
    getDisease: (id) => ({
      id,
      ...DISEASES[id],
      ...readProse('diseases', id),
      vaccine: readProse('diseases', 'vaccine')[DISEASES[id].vaccineId],
    }),
    getRemovalGuide(country) {
      const methodId = getRemovalMethodId(country);
      const steps = readProse('removal', 'steps');
      const avoid = readProse('removal', 'avoid');
      return {
        introduction: readProse('removal', 'methods')[methodId],
        caution: methodId === 'clinic' ? null : readProse('removal', 'caution'),
        steps: REMOVAL_STEP_IDS[methodId].map((id) => ({ id, ...steps[id] })),
        avoid: getAvoidIds(methodId).map((id) => ({ id, text: avoid[id] })),
      };
    },
    getAftercare(country) {
      const aftercare = readProse('removal', 'aftercare');
      return getAftercareIds(country).map((id) => ({ id, text: aftercare[id] }));
    },
    getWarningSigns: () => readProse('removal', 'warningSigns'),
  };
}
