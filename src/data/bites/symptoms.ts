const PERSON_SYMPTOMS = [
  'rash',
  'fever',
  'headache',
  'fatigue',
  'jointPain',
  'expandingRedness',
] as const;

const PET_SYMPTOMS = [
  'lethargy',
  'appetiteLoss',
  'limping',
  'unsteadiness',
  'darkUrine',
  'biteSwelling',
] as const;

export const SYMPTOMS = [...PERSON_SYMPTOMS, ...PET_SYMPTOMS] as const;
export type Symptom = (typeof SYMPTOMS)[number];

const SKIN_SIGNS: readonly Symptom[] = ['rash', 'expandingRedness', 'biteSwelling'];

/** A skin sign belongs to one bite. Any other symptom is general: it belongs to the subject. */
export function isSkinSign(symptom: Symptom): boolean {
  return SKIN_SIGNS.includes(symptom);
}

export function getAskedSymptoms(isPet: boolean): readonly Symptom[] {
  return isPet ? PET_SYMPTOMS : PERSON_SYMPTOMS;
}

/** Returns `symptoms` without duplicates, in display order. */
export function sortSymptoms(symptoms: readonly Symptom[]): Symptom[] {
  return SYMPTOMS.filter((symptom) => symptoms.includes(symptom));
}
