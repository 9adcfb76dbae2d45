import { getDiseaseHints } from '../care/diseaseHints';
import type { DiseaseId } from '../content/diseaseIds';
import { DISEASES } from '../content/diseases';
import type { AftercareId } from '../content/removal';
import type { CountryCode } from '../regions/countries';
import { WATCH_DAY_COUNT } from './watch';

const URGENT_FEVER_NOTE_IDS: AftercareId[] = ['sfts', 'cchf', 'spottedFever'];

/** Returns the diseases of `country`, rare ones included, that can begin after the watch. */
export function listLateDiseases(
  country: CountryCode | null,
): { diseaseId: DiseaseId; maxDays: number }[] {
  const { mainIds, rareIds } = getDiseaseHints(country);
  return [...mainIds, ...rareIds]
    .map((diseaseId) => ({ diseaseId, maxDays: DISEASES[diseaseId].incubationDays?.[1] ?? 0 }))
    .filter(({ maxDays }) => maxDays > WATCH_DAY_COUNT);
}

/** Returns whether the note says that a fever is more urgent in its country than elsewhere. */
export function isUrgentFeverNote(aftercareId: AftercareId): boolean {
  return URGENT_FEVER_NOTE_IDS.includes(aftercareId);
}
