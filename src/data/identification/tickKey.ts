import { GENERA, type Genus } from '../sightings/contract/genera';

export const KEY_QUESTIONS = [
  { id: 'shield', features: ['shieldPlain', 'shieldMarbled', 'shieldSpot'] },
  { id: 'mouthparts', features: ['mouthpartsLong', 'mouthpartsShort', 'mouthpartsFlared'] },
  { id: 'legs', features: ['legsPlain', 'legsBanded'] },
  { id: 'size', features: ['sizeSmall', 'sizeLarge'] },
] as const;

export type KeyQuestion = (typeof KEY_QUESTIONS)[number];
export type Feature = KeyQuestion['features'][number];

/** `null` is "can't tell". */
export type KeyAnswer = Feature | null;

/** The features of unfed adults. A genus that varies, or is easily misread, lists both answers. */
const GENUS_FEATURES: Record<Genus, Feature[]> = {
  Ixodes: ['shieldPlain', 'mouthpartsLong', 'legsPlain', 'sizeSmall'],
  Dermacentor: [
    'shieldMarbled',
    'mouthpartsShort',
    'legsPlain',
    'legsBanded',
    'sizeSmall',
    'sizeLarge',
  ],
  Amblyomma: [
    'shieldMarbled',
    'shieldSpot',
    'mouthpartsLong',
    'legsPlain',
    'legsBanded',
    'sizeSmall',
    'sizeLarge',
  ],
  Rhipicephalus: ['shieldPlain', 'mouthpartsShort', 'legsPlain', 'sizeSmall'],
  Haemaphysalis: ['shieldPlain', 'mouthpartsShort', 'mouthpartsFlared', 'legsPlain', 'sizeSmall'],
  Hyalomma: ['shieldPlain', 'mouthpartsLong', 'legsBanded', 'sizeLarge'],
};

export interface KeyMatches {
  genera: Genus[];
  /** False when every genus contradicts at least one answer. */
  isExact: boolean;
}

function countMismatches(genus: Genus, answers: readonly KeyAnswer[]): number {
  return answers.filter((answer) => answer && !GENUS_FEATURES[genus].includes(answer)).length;
}

/** Returns the genera that contradict the fewest `answers`, so the result is never empty. */
export function matchGenera(answers: readonly KeyAnswer[]): KeyMatches {
  const fewestMismatches = Math.min(...GENERA.map((genus) => countMismatches(genus, answers)));
  return {
    genera: GENERA.filter((genus) => countMismatches(genus, answers) === fewestMismatches),
    isExact: fewestMismatches === 0,
  };
}
