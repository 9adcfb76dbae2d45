import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import type { Language } from '../data/content/i18n/localeIndex';
import { FALLBACK_LANGUAGE } from '../data/content/i18n/resolveLanguage';
import { darkColors, lightColors, type Colors } from '../data/theme/colors';
import { MAX_CONTENT_WIDTH, spacing } from '../data/theme/layout';

export interface Theme {
  isDark: boolean;
  colors: Colors;
  /** Selects the fonts. */
  language: Language;
  fontScale: number;
  /** Rows of text should become columns. */
  isLargeText: boolean;
  /** The width between a screen's gutters. */
  contentWidth: number;
}

const LARGE_TEXT_SCALE = 1.3;

function createTheme(
  isDark: boolean,
  language: Language,
  fontScale: number,
  windowWidth: number,
): Theme {
  return {
    isDark,
    colors: isDark ? darkColors : lightColors,
    language,
    fontScale,
    isLargeText: fontScale > LARGE_TEXT_SCALE,
    contentWidth: Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * spacing.lg,
  };
}

const ThemeContext = createContext(createTheme(false, FALLBACK_LANGUAGE, 1, MAX_CONTENT_WIDTH));

interface ThemeProviderProps {
  language: Language;
  fontScale: number;
  children: ReactNode;
}

export function ThemeProvider({ language, fontScale, children }: ThemeProviderProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  const { width } = useWindowDimensions();
  const theme = createTheme(isDark, language, fontScale, width);
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
