import type { ReactNode } from 'react';

export function PremiumGate({ children }: { children: ReactNode }): ReactNode {
  return children;
}
