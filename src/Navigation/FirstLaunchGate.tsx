import type { ReactNode } from 'react';
import { selectSettings } from '../data/settings/settingsSlice';
import { useAppSelector } from '../hooks/useStore';
import { WelcomeScreen } from '../screens/paywall/WelcomeScreen';

export function FirstLaunchGate({ children }: { children: ReactNode }): ReactNode {
  const hasAccepted = useAppSelector((state) => selectSettings(state).hasAcceptedDisclaimer);
  return hasAccepted ? children : <WelcomeScreen />;
}
