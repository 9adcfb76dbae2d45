import type { DateTime } from 'luxon';
import { v4 as createUuid } from 'uuid';
import type { Bite, SymptomCheck } from '../../src/data/bites/bite';
import { writeBite } from '../../src/data/bites/biteRecords';
import type { Symptom } from '../../src/data/bites/symptoms';
import type { DataServices } from '../../src/data/services';

/** Returns the user's own bite on the right arm at `occurredAt`, with `fields` overridden. */
export function createSampleBite(occurredAt: DateTime<true>, fields: Partial<Bite> = {}): Bite {
  return {
    schemaVersion: 1,
    id: createUuid(),
    subject: { kind: 'self', name: '' },
    bodyArea: 'arm',
    bodySide: 'right',
    bodyView: 'front',
    occurredAt: occurredAt.toISO(),
    removedAt: occurredAt.toISO(),
    country: 'DE',
    attachmentTime: null,
    genus: null,
    genusConfidence: null,
    photoFileName: null,
    notes: '',
    isClosed: false,
    checks: [],
    observations: [],
    createdAt: occurredAt.toISO(),
    ...fields,
  };
}

export function createSampleCheck(time: DateTime<true>, symptoms: Symptom[] = []): SymptomCheck {
  return {
    id: createUuid(),
    date: time.toISODate(),
    symptoms,
    isSkinChecked: true,
    checkedAt: time.toISO(),
  };
}

/** Returns "no symptoms" checks for days 1 to `dayCount`. */
export function createSampleChecks(occurredAt: DateTime<true>, dayCount: number): SymptomCheck[] {
  return Array.from({ length: dayCount }, (_, days) =>
    createSampleCheck(occurredAt.plus({ days })),
  );
}

/** Stores `bites` as if they had been logged earlier, with notifications allowed if possible. */
export async function storeSampleBites(services: DataServices, bites: Bite[]): Promise<void> {
  for (const bite of bites) await writeBite(services.storage, bite);
  await services.permissions.requestPermission('notifications');
}
