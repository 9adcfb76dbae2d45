import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

const FONT_NAMES = ['Inter-Regular', 'Inter-SemiBold'];
const RANGE_SIZE = 256;
/** First code points of the ranges with Latin letters, combining marks and punctuation. */
const RANGE_STARTS = [0, 256, 512, 768, 7680, 8192];
/** Kana, ideographs and Hangul, which MapLibre draws with the system font. */
const SYSTEM_FONT_PATTERN = /[\u3041-\u30ff\u4e00-\u9fff\uac00-\ud7a3]/;

/** Returns whether MapLibre can draw `text` without a glyph range that is not bundled. */
export function isRenderable(text: string): boolean {
  return text.split('').every((character) => {
    const rangeStart = Math.floor(character.charCodeAt(0) / RANGE_SIZE) * RANGE_SIZE;
    return RANGE_STARTS.includes(rangeStart) || SYSTEM_FONT_PATTERN.test(character);
  });
}

/** Writes `<font>-<start>-<end>.pbf` signed-distance-field glyphs for the app's label fonts. */
export async function writeGlyphs(fontDirectory: string, outputDirectory: string): Promise<void> {
  mkdirSync(outputDirectory, { recursive: true });
  for (const fontName of FONT_NAMES) {
    const font = readFileSync(join(fontDirectory, `${fontName}.ttf`));
    for (const start of RANGE_STARTS) {
      const end = start + RANGE_SIZE - 1;
      const glyphs = await promisify(fontnik.range)({ font, start, end });
      writeFileSync(join(outputDirectory, `${fontName}-${start}-${end}.pbf`), glyphs);
    }
  }
}
