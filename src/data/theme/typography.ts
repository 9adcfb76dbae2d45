import type { Language } from '../content/i18n/localeIndex';
import { estimateLongestWordWidth } from './textWidth';

const fontFamilies = {
  heading: { upright: 'Fraunces-SemiBold', italic: 'Fraunces-SemiBoldItalic' },
  regular: { upright: 'Inter-Regular', italic: 'Inter-Italic' },
  strong: { upright: 'Inter-SemiBold', italic: 'Inter-Italic' },
};

/** `maxScale` limits the system's text size: body text doubles, and large text grows less. */
const textVariants = {
  display: { font: 'heading', size: 44, lineHeight: 52, maxScale: 1 },
  largeTitle: { font: 'heading', size: 34, lineHeight: 41, maxScale: 1.15 },
  title: { font: 'heading', size: 28, lineHeight: 34, maxScale: 1.35 },
  heading: { font: 'heading', size: 22, lineHeight: 28, maxScale: 1.65 },
  body: { font: 'regular', size: 17, lineHeight: 24, maxScale: 2 },
  bodyStrong: { font: 'strong', size: 17, lineHeight: 23, maxScale: 2 },
  callout: { font: 'regular', size: 15, lineHeight: 21, maxScale: 2 },
  calloutStrong: { font: 'strong', size: 15, lineHeight: 21, maxScale: 2 },
  caption: { font: 'regular', size: 13, lineHeight: 18, maxScale: 2 },
  captionStrong: { font: 'strong', size: 13, lineHeight: 18, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof textVariants;

/** The bundled fonts have no glyphs for these languages. */
const systemFontLanguages: Language[] = ['ja', 'ko'];

export interface TextStyleOptions {
  language: Language;
  fontScale: number;
  isItalic?: boolean;
  /** Reduces the size until each word of `text` fits `width`. */
  fit?: { text: string; width: number };
}

export interface ResolvedTextStyle {
  fontSize: number;
  lineHeight: number;
  fontFamily?: string;
  fontWeight?: '400' | '700';
}

const MIN_HEADING_SCALE = 0.7;
/** Japanese and Korean characters fill their square, so a heading looks larger at the same size. */
const SYSTEM_HEADING_SCALE = 0.86;

export function isRunningText(variant: TextVariant): boolean {
  return textVariants[variant].font === 'regular';
}

/** Each weight is its own font family, because Android cannot select a bundled font by weight. */
export function getTextStyle(
  variant: TextVariant,
  { language, fontScale, isItalic = false, fit }: TextStyleOptions,
): ResolvedTextStyle {
  const { font, size, lineHeight, maxScale } = textVariants[variant];
  // Italic text is always a Latin name.
  const usesSystemFont = !isItalic && systemFontLanguages.includes(language);
  let scale = Math.min(fontScale, maxScale);
  if (usesSystemFont && font === 'heading') scale *= SYSTEM_HEADING_SCALE;
  if (fit) {
    const fittingScale = fit.width / (size * estimateLongestWordWidth(fit.text));
    scale = Math.min(scale, Math.max(fittingScale, font === 'heading' ? MIN_HEADING_SCALE : 1));
  }
  const metrics = { fontSize: size * scale, lineHeight: lineHeight * scale };
  if (usesSystemFont) return { ...metrics, fontWeight: font === 'regular' ? '400' : '700' };
  return { ...metrics, fontFamily: fontFamilies[font][isItalic ? 'italic' : 'upright'] };
}
