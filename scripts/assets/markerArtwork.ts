import {readFileSync} from 'node:fs';
import glyphMap from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import {parse as parseFont} from 'opentype.js';
import {
  fixedColors,
  resourceTypeColors,
  resourceTypeIcons,
} from '../../app/styles/tokens';

const FONT_PATH =
  require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
const iconFont = parseFont(new Uint8Array(readFileSync(FONT_PATH)).buffer);

const BORDER_WIDTH = 2.5;
/** Transparent points around a disc. They hold the shadow and bring a 36 pt disc to a 48 pt touch target. */
const DISC_MARGIN = 6;

/** `size` is the side of the square image in points. */
type MarkerArtwork = {name: string; size: number; svg: string};

/** `shapes` are drawn with the origin at the center of the image. */
function buildArtwork(
  name: string,
  size: number,
  shapes: string[],
): MarkerArtwork {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${-size / 2} ${-size / 2} ${size} ${size}">
    <filter id="shadow" x="-50%" y="-50%" width="200%" height="200%" color-interpolation-filters="sRGB">
      <feDropShadow dx="0" dy="1" stdDeviation="1.8" flood-opacity="0.35"/>
    </filter>
    ${shapes.join('')}
  </svg>`;
  return {name, size, svg};
}

function drawDisc(diameter: number, color: string): string {
  return `<circle r="${diameter / 2}" fill="${fixedColors.white}" filter="url(#shadow)"/>
    <circle r="${diameter / 2 - BORDER_WIDTH}" fill="${color}"/>`;
}

function getGlyphPath(iconName: keyof typeof glyphMap, size: number): string {
  const baseline =
    ((iconFont.ascender + iconFont.descender) / 2 / iconFont.unitsPerEm) * size;
  return iconFont
    .charToGlyph(String.fromCodePoint(glyphMap[iconName]))
    .getPath(-size / 2, baseline, size)
    .toPathData(3);
}

function buildResourceArtwork(
  name: string,
  resourceType: keyof typeof resourceTypeColors,
  diameter: number,
): MarkerArtwork {
  return buildArtwork(name, diameter + 2 * DISC_MARGIN, [
    drawDisc(diameter, resourceTypeColors[resourceType]),
    `<path d="${getGlyphPath(resourceTypeIcons[resourceType], diameter / 2)}" fill="${fixedColors.white}"/>`,
  ]);
}

/** The image counterparts of `MarkerView`, except clusters, whose count varies. */
export function buildMarkerArtworks(): MarkerArtwork[] {
  const resourceTypes = Object.keys(
    resourceTypeColors,
  ) as (keyof typeof resourceTypeColors)[];
  return [
    ...resourceTypes.map(type => buildResourceArtwork(type, type, 36)),
    ...resourceTypes.map(type =>
      buildResourceArtwork(`${type}_highlighted`, type, 46),
    ),
    // The white outline keeps the pin visible on the dark map.
    buildArtwork('search_center', 36, [
      `<path d="${getGlyphPath('location', 36)}" fill="${fixedColors.ink}" stroke="${fixedColors.white}"
        stroke-width="4" stroke-linejoin="round" paint-order="stroke"/>`,
    ]),
    buildArtwork('user_location', 48, [
      `<circle r="24" fill="${fixedColors.userLocationHalo}"/>`,
      drawDisc(20, fixedColors.userLocation),
    ]),
  ];
}
