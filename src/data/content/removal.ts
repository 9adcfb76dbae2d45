import type { CountryCode } from '../regions/countries';
import type removalProse from './locales/en/removal.json';

export type RemovalMethodId = keyof typeof removalProse.methods;
export type RemovalStepId = keyof typeof removalProse.steps;
export type AvoidId = keyof typeof removalProse.avoid;
export type AftercareId = keyof typeof removalProse.aftercare;

export const REMOVAL_STEP_IDS: Record<RemovalMethodId, RemovalStepId[]> = {
  tweezers: ['grip', 'pull', 'clean', 'keep', 'note'],
  gloves: ['gloves', 'grip', 'pull', 'clean', 'keep', 'note'],
  hook: ['hook', 'withoutHook', 'clean', 'keep', 'note'],
  disinfectFirst: ['disinfect', 'grip', 'rock', 'clean', 'keep', 'note'],
  clinic: ['leave', 'clinic', 'note'],
  clinicOrTweezers: ['leave', 'clinic', 'tweezersFallback', 'note'],
  freeze: ['freeze', 'drop', 'cream', 'note'],
};

/** Countries where Crimean-Congo haemorrhagic fever has been caught. */
const CCHF_COUNTRIES: CountryCode[] = ['TR', 'BG', 'GR', 'XK', 'AL', 'MK', 'ES', 'PT'];

/** The countries whose advice differs from `tweezers`. The first match applies. */
const METHOD_COUNTRIES: [RemovalMethodId, CountryCode[]][] = [
  ['freeze', ['AU']],
  ['clinic', ['JP']],
  ['clinicOrTweezers', ['KR', 'PT']],
  ['hook', ['FR', 'MC']],
  ['disinfectFirst', ['CZ']],
  ['gloves', CCHF_COUNTRIES],
];

const AFTERCARE_COUNTRIES: [AftercareId, CountryCode[]][] = [
  ['prophylaxisUs', ['US']],
  ['prophylaxisCanada', ['CA']],
  ['prophylaxisNetherlands', ['NL']],
  ['sfts', ['JP', 'KR']],
  ['cchf', CCHF_COUNTRIES],
  ['spottedFever', ['US', 'MX', 'CR', 'PA', 'CO', 'BR', 'AR']],
  ['paralysis', ['AU']],
  ['noProphylaxis', ['GB', 'DE', 'FR', 'IT']],
];

function findEntries<Id>(entries: [Id, CountryCode[]][], country: CountryCode | null): Id[] {
  return entries
    .filter(([, countries]) => country && countries.includes(country))
    .map(([id]) => id);
}

export function getRemovalMethodId(country: CountryCode | null): RemovalMethodId {
  return findEntries(METHOD_COUNTRIES, country)[0] ?? 'tweezers';
}

export function getAvoidIds(methodId: RemovalMethodId): AvoidId[] {
  const avoidIds: AvoidId[] = ['burning', 'smothering', 'squeezing'];
  return methodId === 'freeze' ? ['tweezers', ...avoidIds] : avoidIds;
}

/** The country's own notes follow the watch period, because some of them have a deadline. */
export function getAftercareIds(country: CountryCode | null): AftercareId[] {
  return ['watch', ...findEntries(AFTERCARE_COUNTRIES, country), 'rash', 'higherRisk'];
}
