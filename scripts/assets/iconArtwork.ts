import {readFileSync} from 'node:fs';
import {lightTheme} from '../../app/styles/themes';

const ICON_SOURCE = readFileSync('assets/icon.svg', 'utf8');
const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;

const CORNER_RADII = {square: 0, rounded: 224, circle: CENTER};

const COLOR_LOGO = '<use href="#logo"/>';
const MONOCHROME_LOGO = `
  <mask id="cutout"><use href="#pin" fill="white"/><use href="#apple" fill="black"/></mask>
  <use href="#pin" mask="url(#cutout)"/>`;

type IconOptions = {
  /** Undefined leaves the background transparent. */
  background?: keyof typeof CORNER_RADII;
  /** Size of the logo relative to its size in `assets/icon.svg`. */
  logoScale?: number;
  isMonochrome?: boolean;
};

export function buildIconSvg({
  background,
  logoScale = 1,
  isMonochrome,
}: IconOptions): string {
  const backgroundShape = background
    ? `<rect width="100%" height="100%" rx="${CORNER_RADII[background]}" fill="${lightTheme.colors.brand}"/>`
    : '';
  const margin = CENTER * (1 - logoScale);
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
<defs>${ICON_SOURCE}</defs>
${backgroundShape}
<g transform="translate(${margin.toFixed(2)} ${margin.toFixed(2)}) scale(${logoScale})">${isMonochrome ? MONOCHROME_LOGO : COLOR_LOGO}</g>
</svg>
`;
}
