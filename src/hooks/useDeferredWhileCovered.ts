import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/**
 * Returns `value`, but on a screen that is out of view it changes only in a background render, after
 * the visible screen has been drawn.
 */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
