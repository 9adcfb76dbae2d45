import { darkColors, lightColors } from './colors';
import { tones } from './tones';

function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const textPairs = [
  ...['text', 'textSecondary', 'primary', 'danger', 'warning'].flatMap((foreground) => [
    [foreground, 'background'],
    [foreground, 'surface'],
  ]),
  ...Object.values(tones).flatMap(({ foreground, background }) => [
    [foreground, background],
    ['text', background],
  ]),
  ['onPrimary', 'primary'],
  ['onDanger', 'danger'],
  ['onHero', 'hero'],
];

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('the %s theme', (_name, colors) => {
  test.each(textPairs)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
