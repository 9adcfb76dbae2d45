import type { DiseaseId } from '../content/diseaseIds';
import { DISEASES } from '../content/diseases';
import type { AftercareId } from '../content/removal';
import type { CountryCode } from '../regions/countries';
import { REGIONS, type RegionFacts } from '../regions/regions';
import { WATCH_DAY_COUNT } from './watch';

const URGENT_FEVER_NOTE_IDS: AftercareId[] = ['sfts', 'cchf', 'spottedFever'];

function listRegions(country: CountryCode | null): RegionFacts[] {
  const regions = Object.values(REGIONS).filter(
    ({ countries }) => country !== null && countries.includes(country),
  );
  return regions.length > 0 ? regions : [REGIONS.general];
}

/** Returns the main diseases of every region that contains `country`. */
export function listMainDiseaseIds(country: CountryCode | null): DiseaseId[] {
  return [...new Set(listRegions(country).flatMap(({ diseaseIds }) => diseaseIds))];
}

/** Returns the diseases of `country`, rare ones included, that can begin after the watch. */
export function listLateDiseases(
  country: CountryCode | null,
): { diseaseId: DiseaseId; maxDays: number }[] {
  const rareIds = listRegions(country).flatMap(({ rareDiseaseIds }) => rareDiseaseIds);
  return [...new Set([...listMainDiseaseIds(country), ...rareIds])]
    .map((diseaseId) => ({ diseaseId, maxDays: DISEASES[diseaseId].incubationDays?.[1] ?? 0 }))
    .filter(({ maxDays }) => maxDays > WATCH_DAY_COUNT);
}

/** Returns whether the note says that a fever is more urgent in its country than elsewhere. */
export function isUrgentFeverNote(aftercareId: AftercareId): boolean {
  return URGENT_FEVER_NOTE_IDS.includes(aftercareId);
}
