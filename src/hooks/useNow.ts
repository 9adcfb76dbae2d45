import type { DateTime } from 'luxon';
import { useServices } from '../context/ServicesContext';

/** Returns the time of this render. React Compiler would cache a direct `clock.getNow()` call. */
export function useNow(): DateTime<true> {
  'use no memo';
  return useServices().clock.getNow();
}
