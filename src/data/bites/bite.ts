import { z } from 'zod';
import { COUNTRY_CODES } from '../regions/countries';
import { GENERA } from '../sightings/contract/genera';
import { SYMPTOMS } from './symptoms';

export const MAX_NOTES_LENGTH = 500;
export const MAX_NAME_LENGTH = 40;
export const MAX_WIDTH_MILLIMETRES = 1000;

export const SUBJECT_KINDS = ['self', 'person', 'pet'] as const;

/** `arm` applies only to people. `ear` and `tail` apply only to pets. */
const BODY_AREAS = [
  'head',
  'ear',
  'neck',
  'arm',
  'torso',
  'groin',
  'leg',
  'foot',
  'tail',
  'other',
] as const;

export const ATTACHMENT_TIMES = [
  'underOneDay',
  'oneToTwoDays',
  'twoToThreeDays',
  'overThreeDays',
] as const;
export type AttachmentTime = (typeof ATTACHMENT_TIMES)[number];

/** The hours that each estimate stands for, from `min` up to but excluding `max`. */
export const ATTACHMENT_HOURS: Record<AttachmentTime, { min: number; max: number }> = {
  underOneDay: { min: 0, max: 24 },
  oneToTwoDays: { min: 24, max: 48 },
  twoToThreeDays: { min: 48, max: 72 },
  overThreeDays: { min: 72, max: Infinity },
};

/** Keeps its UTC offset, so that travel changes neither its date nor its time. */
const timestampSchema = z.iso.datetime({ offset: true });
const photoFileNameSchema = z.string().regex(/^[\w-]+\.(jpg|png)$/);
const notesSchema = z.string().max(MAX_NOTES_LENGTH);

const subjectSchema = z.object({
  kind: z.enum(SUBJECT_KINDS),
  /** Empty for `self`, and when no name was given. */
  name: z.string().max(MAX_NAME_LENGTH),
});

const checkSchema = z.object({
  id: z.uuid(),
  /** The watch day is derived from it, so editing the bite's date moves no check. */
  date: z.iso.date(),
  /** Empty means "no symptoms". */
  symptoms: z.array(z.enum(SYMPTOMS)),
  /** False while the check holds only general symptoms that were answered on another bite. */
  isSkinChecked: z.boolean(),
  checkedAt: timestampSchema,
});

const observationSchema = z.object({
  id: z.uuid(),
  date: z.iso.date(),
  photoFileName: photoFileNameSchema.nullable(),
  widthMillimetres: z.number().positive().max(MAX_WIDTH_MILLIMETRES).nullable(),
  note: notesSchema,
  /** The user dismissed the prompt about this width's growth. */
  isGrowthDismissed: z.boolean().optional(),
  createdAt: timestampSchema,
});

export const biteSchema = z.object({
  schemaVersion: z.literal(1),
  id: z.uuid(),
  subject: subjectSchema,
  bodyArea: z.enum(BODY_AREAS),
  bodySide: z.enum(['left', 'right']).nullable(),
  bodyView: z.enum(['front', 'back']).nullable(),
  occurredAt: timestampSchema,
  removedAt: timestampSchema,
  /** Null is a country that the guide does not cover. */
  country: z.enum(COUNTRY_CODES).nullable(),
  /** Null is unknown. */
  attachmentTime: z.enum(ATTACHMENT_TIMES).nullable(),
  genus: z.enum(GENERA).nullable(),
  /** The identifier's score. Null when the user chose the genus. */
  genusConfidence: z.number().min(0).max(1).nullable(),
  photoFileName: photoFileNameSchema.nullable(),
  notes: notesSchema,
  /** The user ended the watch early. `getWatchStatus` derives the status. */
  isClosed: z.boolean(),
  /** At most one per date, oldest first. */
  checks: z.array(checkSchema),
  /** Dated photos, widths and notes, oldest first. */
  observations: z.array(observationSchema),
  createdAt: timestampSchema,
});

export type Bite = z.infer<typeof biteSchema>;
export type Subject = Bite['subject'];
export type SymptomCheck = Bite['checks'][number];
export type Observation = Bite['observations'][number];
export type BodyLocation = Pick<Bite, 'bodyArea' | 'bodySide' | 'bodyView'>;

/** The fields that the editor sets, apart from the photo. */
export type BiteDetails = Omit<
  Bite,
  'schemaVersion' | 'photoFileName' | 'isClosed' | 'checks' | 'observations' | 'createdAt'
>;

export function getPhotoFileNames(bite: Bite): string[] {
  return [bite, ...bite.observations].flatMap(({ photoFileName }) => photoFileName ?? []);
}

/**
 * Bites with equal keys belong to one person or pet. Without a name, only bites with the same
 * time are known to, and "Add another bite" keeps the time.
 */
export function getSubjectKey({
  subject,
  occurredAt,
}: Pick<Bite, 'subject' | 'occurredAt'>): string {
  if (subject.kind === 'self') return 'self';
  return `${subject.kind}/${subject.name.normalize().toLowerCase() || occurredAt}`;
}
