import { useTheme } from '../../context/ThemeContext';
import { darkMapColors, lightMapColors, type MapColors } from '../../data/sightings/map/mapColors';

export function useMapColors(): MapColors {
  return useTheme().isDark ? darkMapColors : lightMapColors;
}
