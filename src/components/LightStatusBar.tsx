import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StatusBar } from 'react-native';

/** Turns the status bar's icons white while a screen with a dark top edge is in front. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
