import { selectSettings } from '../data/settings/settingsSlice';
import { useAppSelector } from './useStore';

export function useHasAcceptedDisclaimer(): boolean {
  return useAppSelector((state) => selectSettings(state).hasAcceptedDisclaimer);
}
