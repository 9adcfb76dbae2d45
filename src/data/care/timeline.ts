import type { Bite, Observation } from '../bites/bite';
import { getDayNumber } from '../bites/watch';
import { getCalendarDate } from '../dates/calendarDate';

export interface TimelineEntry extends Omit<Observation, 'createdAt'> {
  day: number;
  /** The entry holds the bite's own photo and notes, and `id` is the bite's. */
  isFromBite: boolean;
}

export type PhotoEntry = TimelineEntry & { photoFileName: string };

function hasContent({
  photoFileName,
  widthMillimetres,
  note,
}: Pick<Observation, 'photoFileName' | 'widthMillimetres' | 'note'>): boolean {
  return photoFileName !== null || widthMillimetres !== null || note !== '';
}

/** Returns the bite's own photo and notes, then its observations, oldest first. */
export function listTimelineEntries(bite: Bite): TimelineEntry[] {
  const biteEntry = {
    id: bite.id,
    date: getCalendarDate(bite.occurredAt),
    photoFileName: bite.photoFileName,
    widthMillimetres: null,
    note: bite.notes,
  };
  return [biteEntry, ...bite.observations].filter(hasContent).map((entry) => ({
    ...entry,
    day: getDayNumber(bite, entry.date),
    isFromBite: entry === biteEntry,
  }));
}

export function filterPhotoEntries(entries: TimelineEntry[]): PhotoEntry[] {
  return entries.filter((entry): entry is PhotoEntry => entry.photoFileName !== null);
}

/** Returns the first and the latest photo. The bite's own often shows the tick, so it comes last. */
export function getDefaultComparison(photos: PhotoEntry[]): [PhotoEntry, PhotoEntry] | null {
  const observed = photos.filter(({ isFromBite }) => !isFromBite);
  const [first, ...rest] = observed.length >= 2 ? observed : photos;
  const latest = rest.at(-1);
  return first && latest ? [first, latest] : null;
}
