import type { Genus } from '../sightings/contract/genera';

/** The species that regions list, keyed by kebab-case Latin name. */
export const SPECIES_GENERA = {
  'ixodes-ricinus': 'Ixodes',
  'ixodes-persulcatus': 'Ixodes',
  'ixodes-hexagonus': 'Ixodes',
  'ixodes-scapularis': 'Ixodes',
  'ixodes-pacificus': 'Ixodes',
  'ixodes-holocyclus': 'Ixodes',
  'ixodes-ovatus': 'Ixodes',
  'ixodes-nipponensis': 'Ixodes',
  'dermacentor-reticulatus': 'Dermacentor',
  'dermacentor-marginatus': 'Dermacentor',
  'dermacentor-variabilis': 'Dermacentor',
  'dermacentor-andersoni': 'Dermacentor',
  'dermacentor-occidentalis': 'Dermacentor',
  'amblyomma-americanum': 'Amblyomma',
  'amblyomma-maculatum': 'Amblyomma',
  'amblyomma-mixtum': 'Amblyomma',
  'amblyomma-sculptum': 'Amblyomma',
  'amblyomma-aureolatum': 'Amblyomma',
  'amblyomma-ovale': 'Amblyomma',
  'amblyomma-testudinarium': 'Amblyomma',
  'amblyomma-triguttatum': 'Amblyomma',
  'rhipicephalus-sanguineus': 'Rhipicephalus',
  'haemaphysalis-longicornis': 'Haemaphysalis',
  'haemaphysalis-flava': 'Haemaphysalis',
  'hyalomma-marginatum': 'Hyalomma',
  'hyalomma-lusitanicum': 'Hyalomma',
} as const satisfies Record<string, Genus>;

export type SpeciesId = keyof typeof SPECIES_GENERA;

export const SPECIES_IDS = Object.keys(SPECIES_GENERA) as SpeciesId[];

export function getLatinName(speciesId: SpeciesId): string {
  return `${SPECIES_GENERA[speciesId]} ${speciesId.split('-')[1]}`;
}
