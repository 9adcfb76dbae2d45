import { useNavigation } from '@react-navigation/native';
import { useDeferredValue } from 'react';

/**
 * Returns `value`, but on a screen that is out of view it changes only in a background render, after
 * the visible screen has been drawn. Pass the result to a memoized view.
 */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useNavigation().isFocused() ? value : deferredValue;
}
