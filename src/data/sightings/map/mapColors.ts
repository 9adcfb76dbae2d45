import { darkColors, lightColors } from '../../theme/colors';

/** `single`, `few` and `many` avoid green, which would reassure, and red, which means "seek care". */
export const lightMapColors = {
  land: '#E3EAD7',
  settlement: '#ECEEDF',
  water: '#B5D2D6',
  shore: '#9FC1C6',
  border: '#7F9183',
  state: '#B4C0AC',
  label: lightColors.text,
  minorLabel: '#34443A',
  labelHalo: '#F6F4EEE6',
  markerOutline: lightColors.surface,
  selection: lightColors.primary,
  single: '#DDA21C',
  few: lightColors.activity3,
  many: '#8A4216',
};

export type MapColors = typeof lightMapColors;

export const darkMapColors: MapColors = {
  land: '#29382F',
  settlement: '#2F3F35',
  water: '#10222A',
  shore: '#2A4C58',
  border: '#829889',
  state: '#485A4E',
  label: darkColors.text,
  minorLabel: '#C3CEC5',
  labelHalo: '#1C2821E6',
  markerOutline: darkColors.background,
  selection: darkColors.primary,
  single: '#B87F35',
  few: '#E8903A',
  many: '#FFD98A',
};
