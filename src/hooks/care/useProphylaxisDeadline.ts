import { useEffect, useReducer } from 'react';
import { useServices } from '../../context/ServicesContext';
import type { Bite } from '../../data/bites/bite';
import { getProphylaxisDeadline } from '../../data/care/prophylaxis';
import { useNow } from '../useNow';
import { useOnResume } from '../useOnResume';

const EXPIRY_MARGIN_MS = 1000;

/** Renders again when the deadline passes, and on resume, because timers pause in the background. */
export function useProphylaxisDeadline(bite: Bite): string | null {
  const { clock } = useServices();
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);
  const deadline = getProphylaxisDeadline(bite, useNow());

  useOnResume(refresh);
  useEffect(() => {
    if (deadline === null) return;
    const delay = Date.parse(deadline) - clock.getNow().toMillis() + EXPIRY_MARGIN_MS;
    const timer = setTimeout(refresh, delay);
    return () => clearTimeout(timer);
  }, [clock, deadline, refreshCount]);

  return deadline;
}
