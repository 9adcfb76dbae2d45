import type { DateTime } from 'luxon';
import { z } from 'zod';
import { snapToCell } from '../src/data/sightings/contract/grid';
import { reportSchema } from '../src/data/sightings/contract/schemas';
import { getAcceptedDateRange } from './dateRanges';
import { InvalidFieldError, parseFields } from './errors';
import type { StoredReport } from './reportStore';

const requestBodySchema = reportSchema.extend({
  genus: z
    .preprocess((genus) => (genus === '' ? undefined : genus), reportSchema.shape.genus)
    .optional(),
});

/** Validates the body of `POST /reports` and reduces it to what may be stored. */
export function parseReport(body: unknown, now: DateTime<true>): StoredReport {
  const { cellCentreLat, cellCentreLon, date, genus } = parseFields(requestBodySchema, body);
  const { minDate, maxDate } = getAcceptedDateRange(now);
  if (date < minDate || date > maxDate) {
    throw new InvalidFieldError('date', `expected a date from ${minDate} to ${maxDate}`);
  }

  // A client that sends a raw position must not get it stored.
  const { centre } = snapToCell({ latitude: cellCentreLat, longitude: cellCentreLon });
  return {
    cellCentreLat: centre.latitude,
    cellCentreLon: centre.longitude,
    date,
    genus,
    receivedAt: now.toUTC().startOf('hour').toISO(),
  };
}
