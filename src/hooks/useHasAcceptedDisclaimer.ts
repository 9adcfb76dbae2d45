import { useDeferredValue } from 'react';
import { selectSettings } from '../data/settings/settingsSlice';
import { useAppSelector } from './useStore';

/** A change replaces the screen and the tab bar, so it takes effect in an interruptible render. */
export function useHasAcceptedDisclaimer(): boolean {
  return useDeferredValue(useAppSelector((state) => selectSettings(state).hasAcceptedDisclaimer));
}
