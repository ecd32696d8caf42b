import {getVisibleRegion, type Viewport} from '../viewport';
import type {Archive} from './basemapQueries';

/** From this zoom level on, tiles hold streets and exact shorelines, and can be enlarged freely. */
const STREET_DETAIL_ZOOM = 12;
const MAX_OVERZOOM_LEVELS = 2;

/** False outside a regional archive, and where the archive's coarse shoreline would put markers in the sea. */
export function isCoveredByArchive(
  archive: Archive,
  viewport: Viewport,
): boolean {
  if (!archive.isAvailable) {
    return false;
  }
  const [west, south, east, north] = archive.bounds;
  const {lat, lng, lngDelta} = getVisibleRegion(viewport);
  const containsCenter =
    lng >= west && lng <= east && lat >= south && lat <= north;
  const hasDetail =
    archive.maxZoom >= STREET_DETAIL_ZOOM ||
    viewport.zoom <= archive.maxZoom + MAX_OVERZOOM_LEVELS;
  return (
    containsCenter &&
    hasDetail &&
    viewport.zoom >= archive.minZoom &&
    lngDelta <= east - west
  );
}
