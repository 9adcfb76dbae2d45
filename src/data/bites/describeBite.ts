import type { TFunction } from 'i18next';
import type { Bite, BodyLocation, Subject } from './bite';
import type { Symptom } from './symptoms';

type Translate = TFunction<'bites'>;

export function describeSubject(t: Translate, { kind, name }: Subject): string {
  return name || t(`subjects.${kind}`);
}

export function describeLocation(
  t: Translate,
  { bodyArea, bodySide, bodyView }: BodyLocation,
  isPet: boolean,
): string {
  if (bodyArea === 'other') return t('areas.other');
  if (isPet || bodyArea === 'ear' || bodyArea === 'tail') {
    return t(`petAreas.${bodyArea === 'arm' ? 'leg' : bodyArea}`);
  }
  if (bodyArea === 'arm' || bodyArea === 'leg' || bodyArea === 'foot') {
    const limb = t(`limbs.${bodyArea}.${bodySide ?? 'either'}`);
    return bodyView === 'back' ? t('limbBack', { limb }) : limb;
  }
  return bodyView === 'back' ? t(`backAreas.${bodyArea}`) : t(`areas.${bodyArea}`);
}

/** Returns a title such as "Mia · Left leg". */
export function describeBite(t: Translate, bite: Bite): string {
  const location = describeLocation(t, bite, bite.subject.kind === 'pet');
  return `${describeSubject(t, bite.subject)} · ${location}`;
}

export function describeSymptoms(t: Translate, symptoms: Symptom[]): string {
  return symptoms.map((symptom) => t(`symptoms.${symptom}`)).join(t('listSeparator'));
}
