import { darkColors, lightColors } from '../../theme/colors';

/** `single`, `few` and `many` avoid green, which would reassure, and red, which means "seek care". */
export const lightMapColors = {
  land: '#E3EAD7',
  settlement: '#EFEFE1',
  water: '#B5D2D6',
  shore: '#9FC1C6',
  border: '#7F9183',
  state: '#B4C0AC',
  label: lightColors.text,
  minorLabel: '#34443A',
  labelHalo: '#F6F4EEE6',
  markerOutline: lightColors.surface,
  selection: lightColors.primary,
  single: '#E5AE2E',
  few: lightColors.activity3,
  many: '#8A4216',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#202D25',
  settlement: '#26342B',
  water: '#0C1A20',
  shore: '#1C3640',
  border: '#6F8576',
  state: '#3C4C41',
  label: darkColors.text,
  minorLabel: '#C3CEC5',
  labelHalo: '#141E18E6',
  markerOutline: darkColors.background,
  selection: darkColors.primary,
  single: '#A9742F',
  few: '#E8903A',
  many: '#FFD98A',
};
