import type { DateTime } from 'luxon';
import { v4 as createUuid } from 'uuid';
import type { Observation } from '../../src/data/bites/bite';

export function createSampleObservation(
  time: DateTime<true>,
  fields: Partial<Observation>,
): Observation {
  return {
    id: createUuid(),
    date: time.toISODate(),
    photoFileName: null,
    widthMillimetres: null,
    note: '',
    createdAt: time.toISO(),
    ...fields,
  };
}
