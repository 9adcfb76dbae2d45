import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import type { Language } from '../data/content/i18n/localeIndex';
import { FALLBACK_LANGUAGE } from '../data/content/i18n/resolveLanguage';
import { darkColors, lightColors, type Colors } from '../data/theme/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Selects the fonts. */
  language: Language;
  fontScale: number;
  /** Rows of text should become columns. */
  isLargeText: boolean;
}

const LARGE_TEXT_SCALE = 1.3;

function createTheme(isDark: boolean, language: Language, fontScale: number): Theme {
  const colors = isDark ? darkColors : lightColors;
  return { isDark, colors, language, fontScale, isLargeText: fontScale > LARGE_TEXT_SCALE };
}

const ThemeContext = createContext(createTheme(false, FALLBACK_LANGUAGE, 1));

interface ThemeProviderProps {
  language: Language;
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ language, fontScale, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const theme = useMemo(
    () => createTheme(isDark, language, fontScale),
    [isDark, language, fontScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
