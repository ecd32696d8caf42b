import type {MapStyleElement} from 'react-native-maps';
import type {Theme} from '../../app/styles/themes';

/** The theme's basemap colors, with parks as the only points of interest. Apple Maps takes no custom style. */
export function buildGoogleMapStyle({
  basemap,
  colors,
}: Theme): MapStyleElement[] {
  return [
    {elementType: 'geometry', stylers: [{color: basemap.land}]},
    {elementType: 'labels.text.fill', stylers: [{color: colors.textSecondary}]},
    {elementType: 'labels.text.stroke', stylers: [{color: basemap.land}]},
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{color: basemap.boundary}],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{color: basemap.boundary}],
    },
    {featureType: 'poi', stylers: [{visibility: 'off'}]},
    {
      featureType: 'poi.park',
      elementType: 'geometry',
      stylers: [{visibility: 'on'}, {color: basemap.park}],
    },
    {
      featureType: 'road',
      elementType: 'geometry',
      stylers: [{color: basemap.road}],
    },
    {
      featureType: 'road.highway',
      elementType: 'geometry',
      stylers: [{color: basemap.highway}],
    },
    {
      featureType: 'water',
      elementType: 'geometry',
      stylers: [{color: basemap.water}],
    },
  ];
}
