import type { ReactNode } from 'react';
import { useHasAcceptedDisclaimer } from '../hooks/useHasAcceptedDisclaimer';
import { WelcomeScreen } from '../screens/paywall/WelcomeScreen';

/** Shows the welcome screen in place of a premium screen. First aid is outside this gate. */
export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  return useHasAcceptedDisclaimer() ? children : <WelcomeScreen />;
}
