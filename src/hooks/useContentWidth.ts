import { useTheme } from '../context/ThemeContext';

export function useContentWidth(): number {
  return useTheme().contentWidth;
}
