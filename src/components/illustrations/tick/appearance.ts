import type { Genus } from '../../../data/sightings/contract/genera';

export type HardTickGenus = Genus | 'Bothriocroton';
export type IllustratedGenus = HardTickGenus | 'Ornithodoros';
export type MouthpartShape = 'long' | 'veryLong' | 'short' | 'hexagonal' | 'flared';
export type Ornament = 'marbled' | 'collar' | 'spot' | 'streaked';

/** The field marks of an unfed adult female. */
export interface TickAppearance {
  bodyColor: string;
  shieldColor: string;
  legColor: string;
  /** The colour of the second and third leg pairs, where it differs from `legColor`. */
  middleLegColor?: string;
  legBandColor?: string;
  /** Half the width of a body that is 64 units long. */
  halfWidth: number;
  legScale: number;
  mouthparts: MouthpartShape;
  shieldShape: 'oval' | 'angular';
  ornament?: Ornament;
  ornamentColor?: string;
  hasFestoons: boolean;
  hasEyes: boolean;
}

// prettier-ignore
const GENUS_APPEARANCES: Record<HardTickGenus, TickAppearance> = {
  Ixodes: {
    bodyColor: '#B9522A', shieldColor: '#281B17', legColor: '#38261F', halfWidth: 22, legScale: 1,
    mouthparts: 'long', shieldShape: 'oval', hasFestoons: false, hasEyes: false,
  },
  Dermacentor: {
    bodyColor: '#6E3925', shieldColor: '#47261A', legColor: '#80492D', halfWidth: 23, legScale: 0.96,
    mouthparts: 'short', shieldShape: 'oval', hasFestoons: true, hasEyes: true, ornament: 'marbled',
  },
  Amblyomma: {
    bodyColor: '#7E4526', shieldColor: '#4F2817', legColor: '#6F3D21', halfWidth: 27, legScale: 1.04,
    mouthparts: 'veryLong', shieldShape: 'angular', hasFestoons: true, hasEyes: true,
    ornament: 'streaked', legBandColor: '#BE935A',
  },
  Rhipicephalus: {
    bodyColor: '#96522F', shieldColor: '#652F1B', legColor: '#8E4E2A', halfWidth: 20, legScale: 0.95,
    mouthparts: 'hexagonal', shieldShape: 'oval', hasFestoons: true, hasEyes: true,
  },
  Haemaphysalis: {
    bodyColor: '#A5632F', shieldColor: '#7C4020', legColor: '#9A612F', halfWidth: 24, legScale: 0.88,
    mouthparts: 'flared', shieldShape: 'oval', hasFestoons: true, hasEyes: false,
  },
  Hyalomma: {
    bodyColor: '#4F2D20', shieldColor: '#291813', legColor: '#6E3018', halfWidth: 22, legScale: 1.12,
    mouthparts: 'long', shieldShape: 'angular', hasFestoons: true, hasEyes: true,
    legBandColor: '#DDA855',
  },
  Bothriocroton: {
    bodyColor: '#75573A', shieldColor: '#55311E', legColor: '#6B4428', halfWidth: 29, legScale: 0.92,
    mouthparts: 'long', shieldShape: 'angular', hasFestoons: true, hasEyes: false,
  },
};

/** How a species differs from its genus, keyed by kebab-case Latin name. */
// prettier-ignore
const SPECIES_DIFFERENCES: Record<string, Partial<TickAppearance>> = {
  'ixodes-scapularis': { bodyColor: '#C9602A', shieldColor: '#1C1514', legColor: '#221917' },
  'ixodes-pacificus': { bodyColor: '#A04428', halfWidth: 21 },
  'ixodes-persulcatus': { bodyColor: '#9E3B25', legColor: '#2C1E1A', halfWidth: 21 },
  'ixodes-hexagonus': {
    bodyColor: '#C4A577', shieldColor: '#6E4126', legColor: '#8A5A34', shieldShape: 'angular',
    legScale: 0.9,
  },
  'ixodes-holocyclus': {
    bodyColor: '#A89C7E', shieldColor: '#74482A', legColor: '#53301C', middleLegColor: '#CBA468',
    mouthparts: 'veryLong',
  },
  'ixodes-ovatus': { bodyColor: '#C09458', shieldColor: '#5E3822', legColor: '#74492A', halfWidth: 23 },
  'ixodes-nipponensis': { bodyColor: '#A9622F', shieldColor: '#38231A', legColor: '#4A3022' },
  'dermacentor-variabilis': { bodyColor: '#713320', legColor: '#8B4927', ornament: 'collar' },
  'dermacentor-andersoni': { bodyColor: '#883A22', ornament: 'collar', ornamentColor: '#DAD9D0' },
  'dermacentor-marginatus': { bodyColor: '#87492A', ornamentColor: '#DFC99C', halfWidth: 24 },
  'dermacentor-occidentalis': { bodyColor: '#583526', ornamentColor: '#D5CEBD', halfWidth: 21.5 },
  'amblyomma-americanum': {
    bodyColor: '#8F4523', shieldColor: '#642B17', legColor: '#8F502A', ornament: 'spot',
    ornamentColor: '#FFFBEE', legBandColor: undefined,
  },
  'amblyomma-maculatum': { bodyColor: '#653622', halfWidth: 24, ornamentColor: '#E9E5D8' },
  'amblyomma-mixtum': { bodyColor: '#74502F', ornamentColor: '#D9B39A', halfWidth: 26 },
  'amblyomma-sculptum': { bodyColor: '#8A5A30', ornamentColor: '#DDBC90' },
  'amblyomma-aureolatum': { bodyColor: '#8C5F2B', ornamentColor: '#E8BE55', halfWidth: 24 },
  'amblyomma-ovale': { bodyColor: '#65402A', ornamentColor: '#CFA76B', halfWidth: 22 },
  'amblyomma-testudinarium': { bodyColor: '#86673B', ornamentColor: '#DFC07C', halfWidth: 29 },
  'amblyomma-triguttatum': { bodyColor: '#5C3324', ornament: 'spot', ornamentColor: '#E4D6B0' },
  'haemaphysalis-longicornis': { bodyColor: '#9B5029', shieldColor: '#7A371C', legColor: '#9C5A2C' },
  'haemaphysalis-flava': { bodyColor: '#C39850', shieldColor: '#A0702F', legColor: '#A97B39' },
  'hyalomma-lusitanicum': { bodyColor: '#693B25', legColor: '#86441F', halfWidth: 23.5 },
};

export function getTickAppearance(genus: HardTickGenus, speciesId = ''): TickAppearance {
  return { ...GENUS_APPEARANCES[genus], ...SPECIES_DIFFERENCES[speciesId] };
}

/** Larvae and nymphs are paler than adults, and plain even in ornate species. */
export function getImmatureAppearance(adult: TickAppearance, isLarva: boolean): TickAppearance {
  return {
    ...adult,
    bodyColor: isLarva ? '#C9A468' : '#AD8450',
    shieldColor: isLarva ? '#8A6036' : adult.shieldColor,
    legColor: isLarva ? '#A47E48' : '#7D5835',
    middleLegColor: undefined,
    legBandColor: undefined,
    ornament: undefined,
    halfWidth: adult.halfWidth + (isLarva ? 3 : 0),
    legScale: 0.92,
  };
}
