import { useDeferredValue, type ReactNode } from 'react';

/** Mounts `children` in an interruptible render after the first frame, so they do not delay it. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const isMounted = useDeferredValue(true, false);
  return isMounted ? children : null;
}
