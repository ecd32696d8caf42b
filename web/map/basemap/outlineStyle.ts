import type {Feature, Geometry} from 'geojson';
import type {
  ExpressionSpecification,
  GeoJSONSourceSpecification,
  LayerSpecification,
  StyleSpecification,
} from 'maplibre-gl';
import type {Theme} from '../../../app/styles/themes';
import {fontFamilies} from '../../../app/styles/tokens';
import type {Locality} from './basemapQueries';
import type {StateOutlines} from './useStateOutlines';

// The outlines are accurate to a few kilometers. Closer in, they would put markers in the sea or in the wrong state.
const MAX_SHORELINE_ZOOM = 7;
export const MAX_BORDER_ZOOM = 9;

const IS_RING_VISIBLE: ExpressionSpecification = [
  '>=',
  ['zoom'],
  ['get', 'minZoom'],
];

type OutlineData = {
  stateOutlines?: StateOutlines;
  localities?: Locality[];
  rings?: Feature[];
};

function buildSource(features: Feature[] = []): GeoJSONSourceSpecification {
  return {type: 'geojson', data: {type: 'FeatureCollection', features}};
}

function buildFeature(geometry: Geometry, properties = {}): Feature {
  return {type: 'Feature', geometry, properties};
}

function buildGroundLayers({
  basemap,
  colors,
  isDark,
}: Theme): LayerSpecification[] {
  // Not the color of water, because it also covers Canada and Mexico.
  const outsideColor = isDark ? colors.background : colors.outline;
  return [
    {
      id: 'ground',
      type: 'background',
      paint: {
        'background-color': [
          'interpolate',
          ['linear'],
          ['zoom'],
          MAX_SHORELINE_ZOOM - 0.5,
          outsideColor,
          MAX_SHORELINE_ZOOM,
          basemap.land,
        ],
      },
    },
    {
      id: 'nation',
      type: 'fill',
      source: 'nation',
      maxzoom: MAX_SHORELINE_ZOOM,
      paint: {
        'fill-color': basemap.land,
        'fill-outline-color': basemap.boundary,
      },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'borders',
      maxzoom: MAX_BORDER_ZOOM,
      paint: {'line-color': basemap.boundary},
    },
    {
      id: 'rings',
      type: 'line',
      source: 'rings',
      filter: ['all', ['!', ['has', 'label']], IS_RING_VISIBLE],
      paint: {
        'line-color': basemap.boundary,
        'line-width': 1.25,
        'line-dasharray': [4, 3],
      },
    },
  ];
}

function buildLabelLayers({basemap, colors}: Theme): LayerSpecification[] {
  const paint = {
    'text-color': colors.textSecondary,
    'text-halo-color': basemap.land,
    'text-halo-width': 2.5,
  };
  return [
    {
      id: 'localities',
      type: 'symbol',
      source: 'localities',
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [fontFamilies.semiBold],
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          3,
          11,
          10,
          ['step', ['get', 'population'], 13, 50_000, 16],
        ],
        'text-padding': 6,
        'symbol-sort-key': ['-', ['get', 'population']],
      },
      paint,
    },
    {
      id: 'ringLabels',
      type: 'symbol',
      source: 'rings',
      filter: ['all', ['has', 'label'], IS_RING_VISIBLE],
      layout: {
        'text-field': ['get', 'label'],
        'text-font': [fontFamilies.regular],
        'text-size': 12,
      },
      paint,
    },
  ];
}

/** A map that needs no tile archive: states, town names and distance rings. */
export function buildOutlineStyle(
  theme: Theme,
  {stateOutlines, localities, rings}: OutlineData,
): Pick<StyleSpecification, 'sources' | 'layers'> {
  return {
    sources: {
      nation: buildSource(
        stateOutlines && [buildFeature(stateOutlines.nation)],
      ),
      borders: buildSource(
        stateOutlines && [buildFeature(stateOutlines.borders)],
      ),
      localities: buildSource(
        localities?.map(({lat, lng, ...properties}) =>
          buildFeature({type: 'Point', coordinates: [lng, lat]}, properties),
        ),
      ),
      rings: buildSource(rings),
    },
    layers: [...buildGroundLayers(theme), ...buildLabelLayers(theme)],
  };
}
