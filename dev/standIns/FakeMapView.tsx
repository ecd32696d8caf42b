import type {MapViewProps} from '../../app/services/device/mapView';
import {MapFrame} from '../../web/map/MapFrame';
import {FakeBasemap} from './FakeBasemap';

export function FakeMapView(props: MapViewProps) {
  return <MapFrame {...props} Basemap={FakeBasemap} />;
}
