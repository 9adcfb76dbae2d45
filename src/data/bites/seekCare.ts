import type { TFunction } from 'i18next';
import type { Bite } from './bite';
import { listChecksWithSymptoms } from './watch';

export function getClinician({ subject }: Bite): 'doctor' | 'vet' {
  return subject.kind === 'pet' ? 'vet' : 'doctor';
}

/** A symptom on any day keeps the advice to seek care in place until the watch is closed. */
export function needsCare(bite: Bite): boolean {
  return !bite.isClosed && listChecksWithSymptoms(bite).length > 0;
}

/** Says "today" only for a symptom of today, since an older one may have been seen to. */
export function getSeekCareTitle(t: TFunction<'bites'>, bite: Bite, isToday: boolean): string {
  const clinician = getClinician(bite);
  return isToday ? t(`seekCare.${clinician}.today`) : t(`seekCare.${clinician}.badge`);
}
