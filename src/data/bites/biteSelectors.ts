import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../device/deviceSlice';
import type { RootState } from '../store';
import { getSubjectKey, type Bite, type Observation, type Subject } from './bite';
import { getWatchStatus } from './watch';

/** Newest first. */
export function selectAllBites(state: RootState): Bite[] {
  return state.bites.bites;
}

export function selectBiteById(state: RootState, biteId: string | undefined): Bite | undefined {
  return state.bites.bites.find(({ id }) => id === biteId);
}

export function selectObservationById(
  state: RootState,
  biteId: string,
  observationId: string | undefined,
): Observation | undefined {
  return selectBiteById(state, biteId)?.observations.find(({ id }) => id === observationId);
}

export function selectAreBitesLoading(state: RootState): boolean {
  return state.bites.loadStatus === 'loading';
}

/** The bites whose watch is running, newest first. */
export const selectActiveBites = createSelector([selectAllBites, selectToday], (bites, today) =>
  bites.filter((bite) => getWatchStatus(bite, today) === 'active'),
);

/** Each named person and pet once, the most recently bitten first. */
export const selectNamedSubjects = createSelector([selectAllBites], (bites): Subject[] => {
  const subjects = new Map<string, Subject>();
  for (const bite of bites) {
    const key = getSubjectKey(bite);
    if (bite.subject.name && !subjects.has(key)) subjects.set(key, bite.subject);
  }
  return [...subjects.values()];
});
