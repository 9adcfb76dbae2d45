import { DateTime } from 'luxon';
import { v4 as createUuid } from 'uuid';
import type { UnsavedPhoto } from '../photos/unsavedPhoto';
import type { Bite, BiteDetails, BodyLocation, Subject } from './bite';

/** The editor's form. */
export interface BiteDraft extends Pick<
  Bite,
  'id' | 'subject' | 'country' | 'attachmentTime' | 'genus' | 'genusConfidence' | 'notes'
> {
  location: BodyLocation | null;
  occurredAt: DateTime<true>;
  /** Null follows `occurredAt`. */
  removedAt: DateTime<true> | null;
  /** The stored photo's file name, a new photo, or null. */
  photo: string | UnsavedPhoto | null;
}

export interface DraftErrors {
  location?: 'noLocation';
  occurredAt?: 'inFuture';
  removedAt?: 'inFuture' | 'beforeBite';
}

/** Keeps the wall-clock time. Uses the device's zone if it fits, for its daylight saving rules. */
function parseTimestamp(timestamp: string, now: DateTime<true>): DateTime<true> {
  const stored = DateTime.fromISO(timestamp, { setZone: true });
  const local = stored.setZone(now.zone);
  return (local.offset === stored.offset ? local : stored) as DateTime<true>;
}

export function createEmptyDraft(now: DateTime<true>, country: Bite['country']): BiteDraft {
  return {
    id: createUuid(),
    subject: { kind: 'self', name: '' },
    location: null,
    occurredAt: now.startOf('minute'),
    removedAt: null,
    country,
    attachmentTime: null,
    genus: null,
    genusConfidence: null,
    photo: null,
    notes: '',
  };
}

/** Returns the draft of another bite with the subject, times and country of `bite`. */
export function createSiblingDraft(bite: Bite, now: DateTime<true>): BiteDraft {
  return {
    ...createEmptyDraft(now, bite.country),
    subject: bite.subject,
    occurredAt: parseTimestamp(bite.occurredAt, now),
    removedAt: bite.removedAt === bite.occurredAt ? null : parseTimestamp(bite.removedAt, now),
  };
}

export function createDraftOfBite(bite: Bite, now: DateTime<true>): BiteDraft {
  const { id, bodyArea, bodySide, bodyView, attachmentTime, genus, genusConfidence, notes } = bite;
  return {
    ...createSiblingDraft(bite, now),
    id,
    location: { bodyArea, bodySide, bodyView },
    attachmentTime,
    genus,
    genusConfidence,
    photo: bite.photoFileName,
    notes,
  };
}

/** People and pets have different diagrams, so changing between them clears the location. */
export function changeSubject(draft: BiteDraft, subject: Subject): BiteDraft {
  const isSameDiagram = (draft.subject.kind === 'pet') === (subject.kind === 'pet');
  return { ...draft, subject, location: isSameDiagram ? draft.location : null };
}

export function findDraftErrors(
  { location, occurredAt, removedAt }: BiteDraft,
  now: DateTime<true>,
): DraftErrors {
  const errors: DraftErrors = {};
  if (!location) errors.location = 'noLocation';
  if (occurredAt > now) errors.occurredAt = 'inFuture';
  if (removedAt && removedAt > now) errors.removedAt = 'inFuture';
  else if (removedAt && removedAt < occurredAt) errors.removedAt = 'beforeBite';
  return errors;
}

/** Returns undefined while `draft` has errors. */
export function parseDraft(draft: BiteDraft, now: DateTime<true>): BiteDetails | undefined {
  const { location, photo, subject, occurredAt, removedAt, notes, ...fields } = draft;
  if (!location || Object.keys(findDraftErrors(draft, now)).length > 0) return undefined;
  return {
    ...fields,
    ...location,
    subject: { kind: subject.kind, name: subject.kind === 'self' ? '' : subject.name.trim() },
    occurredAt: occurredAt.toISO(),
    removedAt: (removedAt ?? occurredAt).toISO(),
    notes: notes.trim(),
  };
}

export function hasDraftChanged(draft: BiteDraft, initialDraft: BiteDraft): boolean {
  const serializeFields = ({ photo, ...fields }: BiteDraft): string => JSON.stringify(fields);
  return (
    draft.photo !== initialDraft.photo || serializeFields(draft) !== serializeFields(initialDraft)
  );
}
