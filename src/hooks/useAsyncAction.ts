import { startTransition, useRef, useState } from 'react';

export interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while an earlier call is pending, so a double tap runs the action once. */
  run(...values: Arguments): Promise<void>;
  isPending: boolean;
  /** The latest call rejected. */
  hasFailed: boolean;
}

export function useAsyncAction<Arguments extends unknown[]>(
  action: (...values: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const [isPending, setIsPending] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  // State is too late for a second tap in the same frame.
  const isRunning = useRef(false);

  async function run(...values: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setHasFailed(false);
    // The result of a fast action interrupts this render, instead of waiting behind it.
    startTransition(() => setIsPending(true));
    try {
      await action(...values);
    } catch {
      setHasFailed(true);
    }
    isRunning.current = false;
    setIsPending(false);
  }

  return { run, isPending, hasFailed };
}
