import type { Observation } from '../bites/bite';
import type { DatedBite } from '../bites/watch';
import { getCalendarDate, type CalendarDate } from '../dates/calendarDate';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import { parseWidth, type WidthError, type WidthUnit } from './width';

export interface ObservationDraft {
  date: CalendarDate;
  /** A stored photo's file name, a photo that is still in memory, or null. */
  photo: string | UnsavedPhoto | null;
  /** The stored millimetres until the user types, so that rounding for display never changes them. */
  width: number | string;
  note: string;
}

export type ObservationError = WidthError | 'empty';

type ValidFields = Pick<Observation, 'date' | 'widthMillimetres' | 'note'>;

/** Returns `today`, unless travel westwards has put it before the bite's own date. */
export function getLatestObservationDate(bite: DatedBite, today: CalendarDate): CalendarDate {
  const biteDate = getCalendarDate(bite.occurredAt);
  return today < biteDate ? biteDate : today;
}

export function createObservationDraft(
  observation: Observation | undefined,
  defaultDate: CalendarDate,
): ObservationDraft {
  return {
    date: observation?.date ?? defaultDate,
    photo: observation?.photoFileName ?? null,
    width: observation?.widthMillimetres ?? '',
    note: observation?.note ?? '',
  };
}

export function validateObservationDraft(
  { date, photo, width, note }: ObservationDraft,
  unit: WidthUnit,
): ValidFields | { error: ObservationError } {
  const parsedWidth = typeof width === 'string' ? parseWidth(width, unit) : { millimetres: width };
  if ('error' in parsedWidth) return parsedWidth;
  const fields = { date, widthMillimetres: parsedWidth.millimetres, note: note.trim() };
  const isEmpty = photo === null && fields.widthMillimetres === null && fields.note === '';
  return isEmpty ? { error: 'empty' } : fields;
}
