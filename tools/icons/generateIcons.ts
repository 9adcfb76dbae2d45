// Writes the iOS and Android icons and launch logos from assets/icon/. Run it with `npm run icons`.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import {
  MARK_RATIO,
  renderBackground,
  renderMark,
  renderOpaqueIcon,
  renderRoundedIcon,
  renderSilhouette,
} from './renderIcon';

const IOS_CATALOG = 'ios/Bracken/Images.xcassets';
const ANDROID_RESOURCES = 'android/app/src/main/res';
const LAUNCH_LOGO_POINTS = 120;
const CORNER_RATIO = 0.225;

const IOS_ICONS = [
  ...[20, 29, 40, 60].flatMap((points) =>
    [2, 3].map((scale) => ({ idiom: 'iphone', points, scale })),
  ),
  { idiom: 'ios-marketing', points: 1024, scale: 1 },
];
const ANDROID_DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
/** Launchers show the central 72 dp of a 108 dp adaptive layer. */
const ADAPTIVE_MARK_RATIO = (MARK_RATIO * 72) / 108;
const ADAPTIVE_ICON_XML = `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
    <background android:drawable="@mipmap/ic_launcher_background" />
    <foreground android:drawable="@mipmap/ic_launcher_foreground" />
    <monochrome android:drawable="@mipmap/ic_launcher_monochrome" />
</adaptive-icon>
`;

async function writeOutput(path: string, content: Buffer | string): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
}

async function writeImageSetContents(directory: string, images: object[]): Promise<void> {
  const contents = { images, info: { author: 'xcode', version: 1 } };
  await writeOutput(`${directory}/Contents.json`, `${JSON.stringify(contents, null, 2)}\n`);
}

async function writeIosAppIcon(): Promise<void> {
  const directory = `${IOS_CATALOG}/AppIcon.appiconset`;
  const images = [];
  for (const { idiom, points, scale } of IOS_ICONS) {
    const filename = `AppIcon-${points}@${scale}x.png`;
    await writeOutput(`${directory}/${filename}`, await renderOpaqueIcon(points * scale));
    images.push({ filename, idiom, scale: `${scale}x`, size: `${points}x${points}` });
  }
  await writeImageSetContents(directory, images);
}

async function writeIosLaunchLogo(): Promise<void> {
  const directory = `${IOS_CATALOG}/LaunchLogo.imageset`;
  const images = [];
  for (const scale of [1, 2, 3]) {
    const filename = `LaunchLogo@${scale}x.png`;
    const logo = await renderRoundedIcon(LAUNCH_LOGO_POINTS * scale, CORNER_RATIO);
    await writeOutput(`${directory}/${filename}`, logo);
    images.push({ filename, idiom: 'universal', scale: `${scale}x` });
  }
  await writeImageSetContents(directory, images);
}

async function writeAndroidImages(density: string, scale: number): Promise<void> {
  const mipmap = `${ANDROID_RESOURCES}/mipmap-${density}`;
  const drawable = `${ANDROID_RESOURCES}/drawable-${density}`;
  const layerSize = 108 * scale;
  const images = {
    [`${mipmap}/ic_launcher`]: renderRoundedIcon(48 * scale, CORNER_RATIO),
    [`${mipmap}/ic_launcher_round`]: renderRoundedIcon(48 * scale, 0.5),
    [`${mipmap}/ic_launcher_background`]: renderBackground(layerSize),
    [`${mipmap}/ic_launcher_foreground`]: renderMark(layerSize, ADAPTIVE_MARK_RATIO),
    [`${mipmap}/ic_launcher_monochrome`]: renderSilhouette(layerSize, ADAPTIVE_MARK_RATIO),
    [`${drawable}/ic_notification`]: renderSilhouette(24 * scale, 22 / 24),
    [`${drawable}/launch_logo`]: renderRoundedIcon(LAUNCH_LOGO_POINTS * scale, CORNER_RATIO),
  };
  for (const [path, image] of Object.entries(images)) {
    await writeOutput(`${path}.png`, await image);
  }
}

async function generateIcons(): Promise<void> {
  await writeIosAppIcon();
  await writeIosLaunchLogo();
  for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
    await writeAndroidImages(density, scale);
  }
  for (const name of ['ic_launcher', 'ic_launcher_round']) {
    await writeOutput(`${ANDROID_RESOURCES}/mipmap-anydpi-v26/${name}.xml`, ADAPTIVE_ICON_XML);
  }
}

void generateIcons();
