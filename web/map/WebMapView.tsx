import type {MapViewProps} from '../../app/services/device/mapView';
import {MapFrame} from './MapFrame';
import {WebBasemap} from './WebBasemap';

export function WebMapView(props: MapViewProps) {
  return <MapFrame {...props} Basemap={WebBasemap} />;
}
