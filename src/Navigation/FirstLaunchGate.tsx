import type { ReactNode } from 'react';

export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
