import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useEffect } from 'react';

/**
 * Closes a picker after the background render of its choice, so that the screen below never shows
 * the old one. As a hook it would fire earlier, in any transition that renders the picker.
 */
export function DeferredGoBack(): null {
  const navigation = useNavigation();
  const isRendered = useDeferredValue(true, false);
  useEffect(() => {
    if (isRendered) navigation.goBack();
  }, [isRendered, navigation]);
  return null;
}
