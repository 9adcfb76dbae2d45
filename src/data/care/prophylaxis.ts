import { DateTime } from 'luxon';
import { ATTACHMENT_HOURS, type Bite } from '../bites/bite';
import { FIGURES } from '../content/figures';
import type { CountryCode } from '../regions/countries';

type ProphylaxisBite = Pick<
  Bite,
  'subject' | 'country' | 'occurredAt' | 'removedAt' | 'attachmentTime'
>;

/**
 * Whether a tick attached for `hours` meets the country's criterion. Canada's is the lowest of its
 * provinces. The genus is no input, because the app's identification is unverified.
 */
const ATTACHMENT_CRITERIA: Partial<Record<CountryCode, (hours: number) => boolean>> = {
  US: (hours) => hours >= FIGURES.prophylaxisUsAttachedHours,
  CA: (hours) => hours >= FIGURES.prophylaxisCanadaAttachedHours,
  NL: (hours) => hours > FIGURES.prophylaxisNetherlandsAttachedHours,
};

const ONE_MINUTE_IN_HOURS = 1 / 60;

/** Returns the longest attachment that the estimate or the recorded times allow. */
function getMaxAttachedHours({ attachmentTime, occurredAt, removedAt }: ProphylaxisBite): number {
  if (attachmentTime === null) return Infinity;
  // The estimate's `max` is exclusive.
  const estimatedHours = ATTACHMENT_HOURS[attachmentTime].max - ONE_MINUTE_IN_HOURS;
  const recordedHours = DateTime.fromISO(removedAt).diff(DateTime.fromISO(occurredAt)).as('hours');
  return Math.max(estimatedHours, recordedHours);
}

/**
 * Returns the time by which to ask a clinician about a preventive antibiotic, as a timestamp in
 * the zone of `now`. Null means that there is nothing to prompt, never that the risk is low.
 */
export function getProphylaxisDeadline(bite: ProphylaxisBite, now: DateTime<true>): string | null {
  const meetsCriterion = bite.country ? ATTACHMENT_CRITERIA[bite.country] : undefined;
  if (bite.subject.kind === 'pet' || !meetsCriterion?.(getMaxAttachedHours(bite))) return null;
  const removedAt = DateTime.fromISO(bite.removedAt, { zone: now.zone });
  const deadline = removedAt.plus({ hours: FIGURES.prophylaxisWindowHours });
  return now <= deadline ? deadline.toISO() : null;
}
