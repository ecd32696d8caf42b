import {layers, LIGHT, type Flavor} from '@protomaps/basemaps';
import type {LayerSpecification, StyleSpecification} from 'maplibre-gl';
import type {Theme} from '../../../app/styles/themes';
import {fontFamilies} from '../../../app/styles/tokens';

/** These layers need a sprite sheet. */
const OMITTED_LAYER_IDS = ['roads_oneway', 'roads_shields'];

/** A Protomaps flavor has about 70 colors, with names such as `bridges_minor_casing`. The first match wins. */
function getFlavorColor(name: string, {basemap, colors}: Theme): string {
  const rules: [RegExp, string][] = [
    [/halo/, basemap.land],
    [/city_label/, colors.text],
    [/label/, colors.textSecondary],
    [/casing|buildings|pier|tunnel/, basemap.building],
    [/highway/, basemap.highway],
    [/other|minor|link|major|runway/, basemap.road],
    [/park|wood|scrub|zoo/, basemap.park],
    [/water/, basemap.water],
    [/railway|boundaries/, basemap.boundary],
  ];
  return rules.find(([pattern]) => pattern.test(name))?.[1] ?? basemap.land;
}

function buildFlavor(theme: Theme): Flavor {
  const colorEntries = Object.keys(LIGHT).map(name => [
    name,
    getFlavorColor(name, theme),
  ]);
  return {
    ...Object.fromEntries(colorEntries),
    regular: fontFamilies.regular,
    italic: fontFamilies.regular,
    bold: fontFamilies.semiBold,
    pois: undefined,
    landcover: undefined,
  };
}

function removeIcon(layer: LayerSpecification): LayerSpecification {
  return layer.type === 'symbol'
    ? {...layer, layout: {...layer.layout, 'icon-image': ''}}
    : layer;
}

export function buildStreetStyle(
  theme: Theme,
  language: string,
  maxZoom: number,
): Pick<StyleSpecification, 'sources' | 'layers'> {
  return {
    sources: {
      streets: {
        type: 'vector',
        tiles: [`${window.location.origin}/basemap/{z}/{x}/{y}.mvt`],
        maxzoom: maxZoom,
      },
    },
    layers: layers('streets', buildFlavor(theme), {lang: language})
      .filter(({id}) => !OMITTED_LAYER_IDS.includes(id))
      .map(removeIcon),
  };
}
