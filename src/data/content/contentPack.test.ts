import { z } from 'zod';
import { COUNTRIES, COUNTRY_CODES } from '../regions/countries';
import { REGION_IDS, REGIONS } from '../regions/regions';
import { RISK_AREA_IDS } from '../regions/riskAreas';
import { GENERA } from '../sightings/contract/genera';
import { assembleContentPack } from './contentPack';
import { DISEASE_IDS } from './diseaseIds';
import { FIGURES } from './figures';
import { createI18n, initializeI18n } from './i18n/createI18n';
import { LANGUAGES } from './i18n/localeIndex';
import countries from './locales/en/countries.json';
import diseases from './locales/en/diseases.json';
import regions from './locales/en/regions.json';
import removal from './locales/en/removal.json';
import species from './locales/en/species.json';
import { getAftercareIds, getRemovalMethodId, REMOVAL_STEP_IDS } from './removal';
import { SPECIES_GENERA, SPECIES_IDS } from './species';

const text = z.string().regex(/^[^{}]+$/, 'is empty or has an unfilled placeholder');
const texts = (...keys: string[]) => Object.fromEntries(keys.map((key) => [key, text]));
const httpsUrl = z.url({ protocol: /^https$/ });
const phoneNumber = z.string().regex(/^#?\d[\d ]*$/);
const passage = z.object(texts('title', 'text'));

const regionSchema = z.object({
  ...texts('name', 'summary'),
  activity: z.array(z.int().min(0).max(3)).length(12).nullable(),
  speciesIds: z.array(z.enum(SPECIES_IDS)).min(1),
  precautions: z.array(text).min(1),
  commonPrecautions: z.record(z.string(), text),
  riskAreas: z.array(z.object(texts('name', 'note'))),
  bounds: z
    .array(z.number())
    .refine(([west, south, east, north]) => west! < east! && south! < north!),
});
const diseaseSchema = z.object({
  ...texts('name', 'summary', 'occurrence', 'timing', 'untreated', 'vaccine'),
  ...texts('seekCareWhen', 'emergencyWhen'),
  earlySigns: z.array(text).min(1),
  incubationDays: z
    .tuple([z.int().min(1), z.int()])
    .refine(([min, max]) => min < max)
    .nullable(),
  sources: z.array(z.object({ publisher: text, url: httpsUrl })).min(1),
});
const speciesSchema = z.object({
  ...texts('name', 'latinName', 'notes'),
  fieldMarks: z.object(texts('summary', 'shield', 'mouthparts', 'rearEdge', 'legs')),
});
const removalSchema = z.object({
  introduction: passage,
  caution: text.nullable(),
  steps: z.array(passage).min(3),
  avoid: z.array(z.object({ text })).min(3),
  aftercare: z.array(z.object({ text })).min(1),
});
const countrySchema = z.object({
  emergencyNumber: phoneNumber.nullable(),
  nonEmergencyNumber: phoneNumber.optional(),
  healthServiceUrls: z.record(z.string().length(2), httpsUrl),
});

async function loadContentPack(locale: string) {
  const i18n = createI18n();
  await initializeI18n(i18n, locale);
  return assembleContentPack(i18n.getFixedT(null, 'guide'), locale);
}

function expectValid(schema: z.ZodType, values: unknown[]) {
  expect(z.array(schema).safeParse(values).error?.issues).toBeUndefined();
}

test.each(LANGUAGES)('the %s content pack matches the schema', async (language) => {
  const pack = await loadContentPack(language);

  expectValid(regionSchema, REGION_IDS.map(pack.getRegion));
  expectValid(diseaseSchema, DISEASE_IDS.map(pack.getDisease));
  expectValid(speciesSchema, SPECIES_IDS.map(pack.getSpecies));
  expectValid(passage, Object.values(pack.getWarningSigns()));
  expectValid(
    removalSchema,
    [...COUNTRY_CODES, null].map((country) => ({
      ...pack.getRemovalGuide(country),
      aftercare: pack.getAftercare(country),
    })),
  );
});

test('every country has valid numbers and links', () => {
  expectValid(countrySchema, Object.values(COUNTRIES));
});

test('a figure is filled in from the facts', async () => {
  const pack = await loadContentPack('en');
  expect(pack.getDisease('tbe').timing).toContain('Mostly 7–14 days');
});

test('a figure is formatted for the locale', async () => {
  const pack = await loadContentPack('de-DE');
  expect(pack.formatFigure(0.5)).toBe('0,5');
});

describe('facts and English prose', () => {
  const allRegions = Object.values(REGIONS);
  const prose = JSON.stringify([regions, species, diseases, removal]);
  const { genera, ...speciesProse } = species;
  const { riskAreas, commonPrecautions, ...regionProse } = regions;
  const { vaccine, ...diseaseProse } = diseases;

  test.each([
    ['regions', regionProse, REGION_IDS],
    ['risk areas', riskAreas, Object.values(RISK_AREA_IDS).flat()],
    ['diseases', diseaseProse, DISEASE_IDS],
    ['species', speciesProse, SPECIES_IDS],
    ['genera', genera, GENERA],
    ['countries', countries, [...COUNTRY_CODES, 'other']],
    ['removal methods', removal.methods, COUNTRY_CODES.map(getRemovalMethodId)],
    ['removal steps', removal.steps, Object.values(REMOVAL_STEP_IDS).flat()],
    ['aftercare notes', removal.aftercare, COUNTRY_CODES.flatMap(getAftercareIds)],
  ])('have the same %s', (_name, entries, ids) => {
    expect(new Set(Object.keys(entries))).toEqual(new Set(ids));
  });

  test('have the same figures', () => {
    expect(new Set(prose.match(/(?<={{)\w+/g))).toEqual(new Set(Object.keys(FIGURES)));
  });

  test('quote no number outside a placeholder', () => {
    expect(prose.match(/\b\d+/g)).toBeNull();
  });

  test('put every country in a region', () => {
    expect(new Set(allRegions.flatMap((region) => region.countries))).toEqual(
      new Set(COUNTRY_CODES),
    );
  });

  test('put every species in a region', () => {
    expect(new Set(allRegions.flatMap((region) => region.speciesIds))).toEqual(
      new Set(SPECIES_IDS),
    );
  });

  test.each(REGION_IDS)('list only species of established genera in %s', (regionId) => {
    const { speciesIds, establishedGenera } = REGIONS[regionId];
    expect(establishedGenera).toEqual(
      expect.arrayContaining(speciesIds.map((id) => SPECIES_GENERA[id])),
    );
  });
});
