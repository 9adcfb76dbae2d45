import { useRef, useState } from 'react';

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
  const [status, setStatus] = useState<'idle' | 'pending' | 'failed'>('idle');
  // State is too late for a second tap in the same frame.
  const isRunning = useRef(false);

  async function run(...values: Arguments): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setStatus('pending');
    try {
      await action(...values);
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      isRunning.current = false;
    }
  }

  return { run, isPending: status === 'pending', hasFailed: status === 'failed' };
}
