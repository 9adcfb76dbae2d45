import sharp from 'sharp';

const MARK_PATH = 'assets/icon/mark.svg';
const BACKGROUND_PATH = 'assets/icon/background.svg';
const TRANSPARENT = { r: 0, g: 0, b: 0, alpha: 0 };

/** The diameter of the sun as a fraction of the visible icon. */
export const MARK_RATIO = 0.72;

/** Renders the sun, with the frond cut out of it, centred on a transparent square of `size` pixels. */
export async function renderMark(size: number, markRatio: number): Promise<Buffer> {
  const margin = Math.round((size * (1 - markRatio)) / 2);
  return sharp(MARK_PATH)
    .resize(size - 2 * margin)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background: TRANSPARENT })
    .png()
    .toBuffer();
}

/** Renders the mark in white, for the icons that Android tints. */
export async function renderSilhouette(size: number, markRatio: number): Promise<Buffer> {
  return sharp({ create: { width: size, height: size, channels: 4, background: 'white' } })
    .composite([{ input: await renderMark(size, markRatio), blend: 'dest-in' }])
    .png()
    .toBuffer();
}

export async function renderBackground(size: number): Promise<Buffer> {
  return sharp(BACKGROUND_PATH).resize(size).png().toBuffer();
}

/** Renders the square icon without an alpha channel, which the App Store rejects. */
export async function renderOpaqueIcon(size: number): Promise<Buffer> {
  return sharp(await renderBackground(size))
    .composite([{ input: await renderMark(size, MARK_RATIO) }])
    .removeAlpha()
    .png()
    .toBuffer();
}

/** `cornerRatio` is the corner radius as a fraction of `size`; 0.5 gives a circle. */
export async function renderRoundedIcon(size: number, cornerRatio: number): Promise<Buffer> {
  const dimensions = `width="${size}" height="${size}"`;
  const mask = `<svg ${dimensions}><rect ${dimensions} rx="${size * cornerRatio}"/></svg>`;
  return sharp(await renderOpaqueIcon(size))
    .composite([{ input: Buffer.from(mask), blend: 'dest-in' }])
    .png()
    .toBuffer();
}
