import { z } from 'zod';
import { WIDTH_UNITS } from '../care/width';
import { LANGUAGES } from '../content/i18n/localeIndex';
import { REGION_IDS } from '../regions/regions';
import { defineSingletonRecord } from '../storage/singletonRecord';

const settingsSchema = z.object({
  schemaVersion: z.literal(1),
  /** Null follows the device. */
  language: z.enum(LANGUAGES).nullable(),
  regionMode: z.enum(['auto', 'manual']),
  /** Null follows the device's locale. */
  regionId: z.enum(REGION_IDS).nullable(),
  lastAutoRegionId: z.enum(REGION_IDS).nullable(),
  lastAutoCountry: z.string().length(2).nullable(),
  lastAutoTimeZone: z.string().nullable(),
  reminderHour: z.int().min(0).max(23),
  /** Null follows the device's measurement system. */
  widthUnit: z.enum(WIDTH_UNITS).nullable().default(null),
  hasAcceptedDisclaimer: z.boolean(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const defaultSettings: Settings = {
  schemaVersion: 1,
  language: null,
  regionMode: 'manual',
  regionId: null,
  lastAutoRegionId: null,
  lastAutoCountry: null,
  lastAutoTimeZone: null,
  reminderHour: 19,
  widthUnit: null,
  hasAcceptedDisclaimer: false,
};

export const SETTINGS_KEY = 'settings';

export const settingsRecord = defineSingletonRecord(SETTINGS_KEY, settingsSchema, defaultSettings);
