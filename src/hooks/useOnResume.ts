import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `callback` each time the app returns to the foreground. */
export function useOnResume(callback: () => void): void {
  const handleResume = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') handleResume();
    });
    return () => subscription.remove();
  }, []);
}
