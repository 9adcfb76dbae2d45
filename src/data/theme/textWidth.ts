/** Upper estimates of the bundled fonts' character widths, in ems. The first match applies. */
const CHARACTER_WIDTHS: [pattern: RegExp, width: number][] = [
  [/[ijlíł ]/, 0.32],
  [/[frstzřI]/, 0.5],
  [/[hnu]/, 0.64],
  [/[mwMW]/, 0.98],
  [/[A-Z]/, 0.82],
  [/[\u1100-\uffff]/, 1],
];
const DEFAULT_CHARACTER_WIDTH = 0.61;

/** A run of Latin letters and slashes, and the punctuation mark or hyphen that stays on its line. */
const WORD_PATTERN = /[A-Za-zÀ-ž@/]+[^\sA-Za-zÀ-ž]?/g;

/** Returns the width of `text` on one line, in ems. */
export function estimateTextWidth(text: string): number {
  return [...text].reduce((width, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return width + (match?.[1] ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
}

/** Returns the width of the widest part of `text` that has no line break opportunity, in ems. */
export function estimateLongestWordWidth(text: string): number {
  return Math.max(0, ...(text.match(WORD_PATTERN) ?? []).map(estimateTextWidth));
}
