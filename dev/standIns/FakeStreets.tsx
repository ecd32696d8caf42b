import {useId, useSyncExternalStore} from 'react';
import {useTheme} from '../../app/styles/useTheme';
import type {MapCamera} from '../../web/map/mapCamera';
import {projectCoordinates} from '../../web/map/viewport';
import {POSITIONS} from '../switches';
import {FakeStates} from './FakeStates';

const MIN_STREET_ZOOM = 7;
const BLOCK_SIZE = 40;
const TILE_SIZE = 20 * BLOCK_SIZE;

function buildGridPath(step: number): string {
  return Array.from({length: TILE_SIZE / step + 1}, (_, index) => index * step)
    .map(offset => `M${offset} 0V${TILE_SIZE}M0 ${offset}H${TILE_SIZE}`)
    .join('');
}

const STREETS_PATH = buildGridPath(BLOCK_SIZE);
const AVENUES_PATH = buildGridPath(5 * BLOCK_SIZE);
const PARKS_PATH =
  'M80 80h120v80H80zM640 600h80v80h-80zM400 360h80v120h-80zM40 480h40v40H40z';
const RIVER_PATH = 'M0 200C130 260 270 270 400 210S670 140 800 200';
const HIGHWAY_PATH = 'M140 0C110 130 60 270 120 400S170 670 140 800';

type Props = {camera: MapCamera};

/** A fictional town that repeats in every direction and at every zoom level. Zoomed out, the states replace it. */
export function FakeStreets({camera}: Props) {
  const {basemap} = useTheme();
  const patternId = useId();
  const viewport = useSyncExternalStore(camera.subscribe, camera.getViewport);
  if (viewport.zoom < MIN_STREET_ZOOM) {
    return <FakeStates viewport={viewport} />;
  }
  const origin = projectCoordinates(viewport, POSITIONS.dayton);
  const scale = 2 ** (viewport.zoom - Math.round(viewport.zoom));
  return (
    <svg aria-hidden width="100%" height="100%">
      <pattern
        id={patternId}
        width={TILE_SIZE}
        height={TILE_SIZE}
        fill="none"
        strokeLinecap="square"
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${origin.x} ${origin.y}) rotate(-12) scale(${scale})`}>
        <path d={PARKS_PATH} fill={basemap.park} />
        <path d={STREETS_PATH} stroke={basemap.road} strokeWidth={1.5} />
        <path d={AVENUES_PATH} stroke={basemap.road} strokeWidth={5} />
        <path d={RIVER_PATH} stroke={basemap.water} strokeWidth={26} />
        <path d={HIGHWAY_PATH} stroke={basemap.highway} strokeWidth={7} />
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
