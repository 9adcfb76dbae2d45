import type { ColorName } from './colors';

/** `danger` means "seek care" or "delete", and nothing else. A failure is a `warning`. */
export const tones = {
  neutral: { foreground: 'textSecondary', background: 'border' },
  primary: { foreground: 'primary', background: 'primaryContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  danger: { foreground: 'danger', background: 'dangerContainer' },
} satisfies Record<string, { foreground: ColorName; background: ColorName }>;

export type Tone = keyof typeof tones;
