import fc from 'fast-check';
import { DateTime } from 'luxon';

/** Includes half-hour offsets, a half-hour daylight saving shift, and shifts at midnight. */
export const timeZoneArbitrary = fc.constantFrom(
  'Europe/Berlin',
  'America/New_York',
  'America/Santiago',
  'America/St_Johns',
  'Asia/Kathmandu',
  'Asia/Tokyo',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
);

const MINUTES_IN_TWO_YEARS = 2 * 366 * 24 * 60;

export const dateTimeArbitrary = fc
  .tuple(fc.noBias(fc.nat(MINUTES_IN_TWO_YEARS)), timeZoneArbitrary)
  .map(([minutes, zone]) => DateTime.utc(2027).plus({ minutes }).setZone(zone));
