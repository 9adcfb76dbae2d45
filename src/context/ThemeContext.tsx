import { createContext, useContext, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { darkColors, lightColors, type Colors } from '../data/theme/colors';

export interface Theme {
  isDark: boolean;
  colors: Colors;
}

const lightTheme: Theme = { isDark: false, colors: lightColors };
const darkTheme: Theme = { isDark: true, colors: darkColors };

const ThemeContext = createContext(lightTheme);

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
