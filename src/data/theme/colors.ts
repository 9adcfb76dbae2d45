export const lightColors = {
  background: '#F6F4EE',
  surface: '#FFFFFF',
  text: '#17251D',
  textSecondary: '#56645B',
  border: '#E4E5DD',
  /** Edges that identify a control, at 3:1 against the surface. */
  outline: '#85918A',
  primary: '#1F5A3D',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E1EDE3',
  danger: '#B3261E',
  onDanger: '#FFFFFF',
  dangerContainer: '#FBE9E6',
  warning: '#74500A',
  warningContainer: '#FBEFD2',
  /** The ground behind illustrations. It stays light in both themes, because ticks are dark. */
  illustrationBackground: '#EFE6D0',
  /** The dark green behind the landscape at the top of the Guide and the paywall. */
  hero: '#143A29',
  onHero: '#FFFFFF',
  /** Controls on the landscape or on the camera view. */
  heroControl: '#FFFFFF29',
  activity0: '#CDD4CA',
  activity1: '#93BD83',
  activity2: '#E9B949',
  activity3: '#DB7528',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  ...lightColors,
  background: '#0F1612',
  surface: '#1A241E',
  text: '#EDF1EA',
  textSecondary: '#A3B1A7',
  border: '#2B372F',
  outline: '#6F7E74',
  primary: '#8FD0A6',
  onPrimary: '#0F1612',
  primaryContainer: '#22392C',
  danger: '#FFB4AB',
  onDanger: '#3D1B18',
  dangerContainer: '#3D1B18',
  warning: '#F0C463',
  warningContainer: '#372B10',
  hero: '#0B1F16',
  activity0: '#46534A',
};
