import { useState } from 'react';
import type { Bite } from '../../data/bites/bite';
import { selectActiveBites } from '../../data/bites/biteSelectors';
import { filterSiblings } from '../../data/bites/checks';
import { isCheckDue } from '../../data/bites/watch';
import { selectToday } from '../../data/device/deviceSlice';
import { useAppSelector } from '../useStore';

/** Returns the bite to check next, once the check of `bite` has been answered on this screen. */
export function useNextDueBite(bite: Bite): Bite | undefined {
  const today = useAppSelector(selectToday);
  const isDue = isCheckDue(bite, today);
  const [wasDue, setWasDue] = useState(isDue);
  if (isDue && !wasDue) setWasDue(true);
  return useAppSelector((state) => {
    if (!wasDue || isDue) return undefined;
    const dueBites = selectActiveBites(state).filter((other) => isCheckDue(other, today));
    return filterSiblings(bite, dueBites)[0] ?? dueBites[0];
  });
}
