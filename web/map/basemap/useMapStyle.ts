import {useMemo} from 'react';
import regularFontUrl from '@fontsource/figtree/files/figtree-latin-400-normal.woff2?url';
import semiBoldFontUrl from '@fontsource/figtree/files/figtree-latin-600-normal.woff2?url';
import type {StyleSpecification} from 'maplibre-gl';
import {useTranslation} from 'react-i18next';
import {useIsOnline} from '../../../app/services/useIsOnline';
import {fontFamilies} from '../../../app/styles/tokens';
import {useTheme} from '../../../app/styles/useTheme';
import type {BasemapProps} from '../MapFrame';
import {isCoveredByArchive} from './archiveCoverage';
import {useArchive, useLocalities} from './basemapQueries';
import {buildDistanceRings} from './distanceRings';
import {buildOutlineStyle, MAX_BORDER_ZOOM} from './outlineStyle';
import {buildStreetStyle} from './streetStyle';
import {useStateOutlines} from './useStateOutlines';

/** A closer view can be narrower than the rounding of its bounds. */
const MAX_LOCALITY_ZOOM = 16;

const BASE_STYLE = {
  version: 8,
  'font-faces': {
    [fontFamilies.regular]: regularFontUrl,
    [fontFamilies.semiBold]: semiBoldFontUrl,
  },
} as const;

type Options = Pick<
  BasemapProps,
  'viewport' | 'region' | 'isStatic' | 'searchCenter' | 'distanceUnit'
>;

/** Streets where the server has tiles, and an outline map elsewhere. `style` is undefined until that is known. */
export function useMapStyle({
  viewport,
  region,
  isStatic,
  searchCenter,
  distanceUnit = 'mi',
}: Options) {
  const theme = useTheme();
  const {language} = useTranslation().i18n;
  const archive = useArchive();
  const isReady = archive !== undefined;
  const hasStreets =
    useIsOnline() && isReady && isCoveredByArchive(archive, viewport);
  const hasOutlines = isReady && !hasStreets;
  const stateOutlines = useStateOutlines(
    hasOutlines && viewport.zoom < MAX_BORDER_ZOOM,
  );
  const localities = useLocalities(
    viewport,
    hasOutlines && viewport.zoom < MAX_LOCALITY_ZOOM,
  );

  const maxTileZoom = archive?.isAvailable ? archive.maxZoom : 0;
  const streetStyle = useMemo<StyleSpecification>(
    () => ({...BASE_STYLE, ...buildStreetStyle(theme, language, maxTileZoom)}),
    [language, maxTileZoom, theme],
  );
  const ringCenter = isStatic ? region : searchCenter;
  const outlineStyle = useMemo<StyleSpecification>(() => {
    const rings = ringCenter && buildDistanceRings(ringCenter, distanceUnit);
    return {
      ...BASE_STYLE,
      ...buildOutlineStyle(theme, {stateOutlines, localities, rings}),
    };
  }, [distanceUnit, localities, ringCenter, stateOutlines, theme]);

  const style = hasStreets ? streetStyle : outlineStyle;
  return {style: isReady ? style : undefined, hasStreets};
}
