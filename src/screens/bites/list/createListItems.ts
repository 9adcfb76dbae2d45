import { getSubjectKey, type Bite } from '../../../data/bites/bite';
import { needsCare } from '../../../data/bites/seekCare';
import { getWatchStatus } from '../../../data/bites/watch';
import type { CalendarDate } from '../../../data/dates/calendarDate';

export type BiteListItem =
  | { type: 'heading'; key: 'watching' | 'earlier' }
  | { type: 'subject'; key: string; bites: Bite[] }
  | { type: 'ended'; key: string; bite: Bite; isFirst: boolean; isLast: boolean };

/**
 * Returns one item for each subject with a running watch, those that need care first, then one
 * for each ended watch. Answering "no symptoms" moves nothing.
 */
export function createListItems(bites: Bite[], today: CalendarDate): BiteListItem[] {
  const isActive = (bite: Bite): boolean => getWatchStatus(bite, today) === 'active';
  const endedBites = bites.filter((bite) => !isActive(bite));
  const activeBites = bites
    .filter(isActive)
    .sort((first, second) => Number(needsCare(second)) - Number(needsCare(first)));
  const activeBitesBySubject = new Map<string, Bite[]>();
  for (const bite of activeBites) {
    const key = getSubjectKey(bite);
    activeBitesBySubject.set(key, [...(activeBitesBySubject.get(key) ?? []), bite]);
  }

  const items: BiteListItem[] = [];
  if (activeBitesBySubject.size > 0) items.push({ type: 'heading', key: 'watching' });
  activeBitesBySubject.forEach((subjectBites, key) =>
    items.push({ type: 'subject', key, bites: subjectBites }),
  );
  if (endedBites.length > 0) items.push({ type: 'heading', key: 'earlier' });
  endedBites.forEach((bite, index) => {
    const isLast = index === endedBites.length - 1;
    items.push({ type: 'ended', key: bite.id, bite, isFirst: index === 0, isLast });
  });
  return items;
}
