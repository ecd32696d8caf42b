import {mkdir, writeFile} from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import {buildIconSvg} from './iconArtwork';
import {buildMarkerArtworks} from './markerArtwork';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_CATALOG = 'ios/FreeFoodFinder/Images.xcassets';
const WEB_ICONS = 'web/public/icons';

const ANDROID_DENSITIES = {mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4};
const SCALE_SUFFIXES = {'': 1, '@2x': 2, '@3x': 3};

/** Rows of idiom, size in points and scales. */
const IOS_ICON_SLOTS = [
  ...[20, 29, 40, 60].map(size => ['iphone', size, [2, 3]] as const),
  ...[20, 29, 40].map(size => ['ipad', size, [1, 2]] as const),
  ['ipad', 76, [2]],
  ['ipad', 83.5, [2]],
  ['ios-marketing', 1024, [1]],
] as const;

/** A launcher shows the central 72 dp of an adaptive icon's 108 dp layer. */
const ADAPTIVE_LAYER_SIZE = 108;
const ADAPTIVE_LOGO_SCALE = 72 / ADAPTIVE_LAYER_SIZE;
const LEGACY_LAUNCHER_SIZE = 48;

/** In points, as in BootSplash.storyboard. */
const SPLASH_LOGO_SIZE = 180;
/** In dp, fixed by Android's splash screen. */
const ANDROID_SPLASH_SIZE = 288;

const squareIcon = buildIconSvg({background: 'square'});
const roundedIcon = buildIconSvg({background: 'rounded'});

async function writeOutput(outputPath: string, content: string | Buffer) {
  await mkdir(path.dirname(outputPath), {recursive: true});
  await writeFile(outputPath, content);
}

async function writePng(outputPath: string, svg: string, sizePx: number) {
  const image = sharp(Buffer.from(svg)).resize(sizePx);
  // The App Store rejects an icon that has an alpha channel.
  const {isOpaque} = await image.stats();
  await writeOutput(
    outputPath,
    await image.flatten(isOpaque).png({compressionLevel: 9}).toBuffer(),
  );
}

async function writeScaledPngs(basePath: string, svg: string, size: number) {
  for (const [suffix, scale] of Object.entries(SCALE_SUFFIXES)) {
    await writePng(`${basePath}${suffix}.png`, svg, size * scale);
  }
}

async function writeAppImages() {
  await writePng('assets/images/app-icon.png', squareIcon, 192);
  for (const {name, svg, size} of buildMarkerArtworks()) {
    await writeScaledPngs(`assets/markers/${name}`, svg, size);
  }
}

async function writeIosImages() {
  const iconSet = `${IOS_CATALOG}/AppIcon.appiconset`;
  const images = [];
  for (const [idiom, size, scales] of IOS_ICON_SLOTS) {
    for (const scale of scales) {
      const filename = `icon-${size * scale}.png`;
      await writePng(`${iconSet}/${filename}`, squareIcon, size * scale);
      images.push({
        filename,
        idiom,
        scale: `${scale}x`,
        size: `${size}x${size}`,
      });
    }
  }
  const contents = {images, info: {author: 'xcode', version: 1}};
  await writeOutput(
    `${iconSet}/Contents.json`,
    `${JSON.stringify(contents, null, 2)}\n`,
  );
  await writeScaledPngs(
    `${IOS_CATALOG}/BootSplashLogo.imageset/logo`,
    buildIconSvg({}),
    SPLASH_LOGO_SIZE,
  );
}

async function writeAndroidImages() {
  const resources = [
    ['mipmap', 'ic_launcher', LEGACY_LAUNCHER_SIZE, roundedIcon],
    [
      'mipmap',
      'ic_launcher_round',
      LEGACY_LAUNCHER_SIZE,
      buildIconSvg({background: 'circle'}),
    ],
    [
      'mipmap',
      'ic_launcher_foreground',
      ADAPTIVE_LAYER_SIZE,
      buildIconSvg({logoScale: ADAPTIVE_LOGO_SCALE}),
    ],
    [
      'mipmap',
      'ic_launcher_monochrome',
      ADAPTIVE_LAYER_SIZE,
      buildIconSvg({logoScale: ADAPTIVE_LOGO_SCALE, isMonochrome: true}),
    ],
    [
      'drawable',
      'bootsplash_logo',
      ANDROID_SPLASH_SIZE,
      buildIconSvg({logoScale: SPLASH_LOGO_SIZE / ANDROID_SPLASH_SIZE}),
    ],
  ] as const;
  for (const [type, name, size, svg] of resources) {
    for (const [density, scale] of Object.entries(ANDROID_DENSITIES)) {
      await writePng(
        `${ANDROID_RESOURCES}/${type}-${density}/${name}.png`,
        svg,
        size * scale,
      );
    }
  }
}

async function writeWebImages() {
  await writeOutput(
    `${WEB_ICONS}/favicon.svg`,
    buildIconSvg({background: 'rounded', logoScale: 1.2}),
  );
  await writePng(`${WEB_ICONS}/icon-192.png`, roundedIcon, 192);
  await writePng(`${WEB_ICONS}/icon-512.png`, roundedIcon, 512);
  await writePng(`${WEB_ICONS}/icon-maskable-512.png`, squareIcon, 512);
  await writePng(`${WEB_ICONS}/apple-touch-icon.png`, squareIcon, 180);
}

Promise.all([
  writeAppImages(),
  writeIosImages(),
  writeAndroidImages(),
  writeWebImages(),
]).then(() => console.info('Generated the icons, splash logos and markers.'));
