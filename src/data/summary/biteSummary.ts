import type { i18n } from 'i18next';
import type { Bite } from '../bites/bite';
import { describeLocation, describeSubject, describeSymptoms } from '../bites/describeBite';
import { getDayNumber, type DayStatus } from '../bites/watch';
import { isMeasurement } from '../care/growth';
import { listTimelineEntries } from '../care/timeline';
import { formatWidth, formatWidthNumber, type WidthUnit } from '../care/width';
import type { CalendarDate } from '../dates/calendarDate';
import { createFormatters } from '../dates/formatters';
import { listSymptomOnsets, listSymptomPeriods, type SymptomPeriod } from './symptomPeriods';

export interface SummaryOptions {
  /** Must have loaded the language of `locale`, which need not be the app's. */
  i18n: i18n;
  locale: string;
  uses24HourClock: boolean;
  widthUnit: WidthUnit;
  today: CalendarDate;
}

export interface SummaryFact {
  label: string;
  value: string;
  /** Qualifies `value`. */
  remark?: string;
  isLatinName?: boolean;
}

export interface SummaryEntry {
  id: string;
  date: CalendarDate;
  heading: string;
  width: string | null;
  note: string;
  photo: { fileName: string; number: number; label: string } | null;
}

/** Every text of the summary, in one language. The screen and the shared text both render it. */
export interface BiteSummary {
  title: string;
  subject: SummaryFact;
  onsets: { symptoms: string; since: string }[];
  facts: SummaryFact[];
  symptomsHeading: string;
  periods: { dates: string; days: string; answer: string; status: DayStatus }[];
  entriesHeading: string;
  entries: SummaryEntry[];
  disclaimer: string;
}

const TREND_MEASUREMENT_COUNT = 3;
const TREND_SEPARATOR = ' → ';

function listFacts(bite: Bite, { i18n, locale, uses24HourClock }: SummaryOptions): SummaryFact[] {
  const t = i18n.getFixedT(locale, 'care');
  const tBites = i18n.getFixedT(locale, 'bites');
  const tCountries = i18n.getFixedT(locale, 'countries');
  const { formatDateTime } = createFormatters(locale, uses24HourClock);
  const unknown = { value: t('summary.unknown') };
  const isRemovedLater = Date.parse(bite.removedAt) > Date.parse(bite.occurredAt);
  const removal = { label: t('summary.removed'), value: formatDateTime(bite.removedAt, 'full') };
  const attachment = bite.attachmentTime && {
    value: tBites(`attachmentTimes.${bite.attachmentTime}`),
    remark: t('summary.estimate'),
  };
  const genus = bite.genus && {
    value: bite.genus,
    remark: t('summary.unverified'),
    isLatinName: true,
  };
  return [
    { label: t('summary.when'), value: formatDateTime(bite.occurredAt, 'full') },
    ...(isRemovedLater ? [removal] : []),
    {
      label: t('summary.bodyArea'),
      value: describeLocation(tBites, bite, bite.subject.kind === 'pet'),
    },
    { label: t('summary.country'), value: tCountries(bite.country ?? 'other') },
    { label: t('summary.attached'), ...(attachment ?? unknown) },
    { label: t('summary.genus'), ...(genus ?? unknown) },
  ];
}

/** Returns the latest widths as one fact, so that growth is seen before the photos. */
function describeWidthTrend(
  bite: Bite,
  { i18n, locale, uses24HourClock }: SummaryOptions,
): SummaryFact | null {
  const t = i18n.getFixedT(locale, 'care');
  const { formatDate } = createFormatters(locale, uses24HourClock);
  const measurements = bite.observations.filter(isMeasurement).slice(-TREND_MEASUREMENT_COUNT);
  if (measurements.length === 0) return null;
  const widths = measurements.map(({ widthMillimetres }) =>
    formatWidthNumber(widthMillimetres, 'centimetres', locale),
  );
  return {
    label: t('entry.width'),
    value: t('width.values.centimetres', { value: widths.join(TREND_SEPARATOR) }),
    remark: measurements.map(({ date }) => formatDate(date, 'short')).join(TREND_SEPARATOR),
  };
}

function describePeriod(
  bite: Bite,
  { firstDate, lastDate, status, symptoms }: SymptomPeriod,
  { i18n, locale, uses24HourClock }: SummaryOptions,
): BiteSummary['periods'][number] {
  const t = i18n.getFixedT(locale, 'care');
  const { formatDate } = createFormatters(locale, uses24HourClock);
  const dates = { first: formatDate(firstDate, 'short'), last: formatDate(lastDate, 'short') };
  const days = { first: getDayNumber(bite, firstDate), last: getDayNumber(bite, lastDate) };
  const isSingleDay = firstDate === lastDate;
  const emptyAnswer = status === 'noSymptoms' ? t('summary.noSymptoms') : t('summary.unanswered');
  return {
    status,
    dates: isSingleDay ? dates.first : t('summary.dateRange', dates),
    days: isSingleDay ? t('day', { day: days.first }) : t('summary.dayRange', days),
    answer: describeSymptoms(i18n.getFixedT(locale, 'bites'), symptoms) || emptyAnswer,
  };
}

/** Gives centimetres also to a user of inches, because clinical guidance is metric. */
function describeWidth(millimetres: number, { i18n, locale, widthUnit }: SummaryOptions): string {
  const t = i18n.getFixedT(locale, 'care');
  const centimetres = formatWidth(t, millimetres, 'centimetres', locale);
  const inches = formatWidth(t, millimetres, 'inches', locale);
  const width = widthUnit === 'inches' ? `${centimetres} (${inches})` : centimetres;
  return t('summary.width', { width });
}

function listEntries(bite: Bite, options: SummaryOptions): SummaryEntry[] {
  const t = options.i18n.getFixedT(options.locale, 'care');
  const { formatDate } = createFormatters(options.locale, options.uses24HourClock);
  let photoCount = 0;
  return listTimelineEntries(bite).map(({ id, date, day, note, ...entry }) => {
    const { photoFileName: fileName, widthMillimetres } = entry;
    const number = fileName ? ++photoCount : 0;
    return {
      id,
      date,
      heading: t('dateWithDay', { date: formatDate(date), day }),
      width: widthMillimetres === null ? null : describeWidth(widthMillimetres, options),
      note,
      photo: fileName ? { fileName, number, label: t('summary.photo', { number }) } : null,
    };
  });
}

/** The user's name and notes are copied as they are: they never pass through a translation. */
export function createBiteSummary(bite: Bite, options: SummaryOptions): BiteSummary {
  const { i18n, locale, uses24HourClock, today } = options;
  const t = i18n.getFixedT(locale, 'care');
  const tBites = i18n.getFixedT(locale, 'bites');
  const { formatDate } = createFormatters(locale, uses24HourClock);
  const widthTrend = describeWidthTrend(bite, options);
  return {
    title: bite.subject.kind === 'pet' ? t('summary.petHeading') : t('summary.personHeading'),
    subject: { label: t('summary.who'), value: describeSubject(tBites, bite.subject) },
    onsets: listSymptomOnsets(bite).map(({ date, symptoms }) => ({
      symptoms: describeSymptoms(tBites, symptoms),
      since: t('summary.firstNoted', { date: formatDate(date), day: getDayNumber(bite, date) }),
    })),
    facts: [...listFacts(bite, options), ...(widthTrend ? [widthTrend] : [])],
    symptomsHeading: t('summary.symptoms'),
    periods: listSymptomPeriods(bite, today).map((period) => describePeriod(bite, period, options)),
    entriesHeading: t('summary.entries'),
    entries: listEntries(bite, options),
    disclaimer: t('summary.disclaimer', { date: formatDate(today, 'full') }),
  };
}
