import {useRef} from 'react';
import type {MapPressEvent, MarkerPressEvent} from 'react-native-maps';
import type {MapViewProps} from '../../app/services/device/mapView';

/** Apple Maps can report a tap on a marker again as a tap on the map, once it has ruled out a double tap. */
const DUPLICATE_PRESS_WINDOW_MS = 500;

/** One handler on the map serves every marker, so that markers take no callback props. */
export function useMapPresses({
  markers,
  onMarkerPress,
  onMapPress,
}: Pick<MapViewProps, 'markers' | 'onMarkerPress' | 'onMapPress'>) {
  const markerPressTimeRef = useRef(-Infinity);

  return {
    onMarkerPress: ({nativeEvent, timeStamp}: MarkerPressEvent) => {
      markerPressTimeRef.current = timeStamp;
      const marker = markers.find(({id}) => id === nativeEvent.id);
      if (marker?.kind === 'resource' || marker?.kind === 'cluster') {
        onMarkerPress?.(marker.id);
      } else {
        onMapPress?.();
      }
    },
    onPress: ({timeStamp}: MapPressEvent) => {
      if (timeStamp - markerPressTimeRef.current > DUPLICATE_PRESS_WINDOW_MS) {
        onMapPress?.();
      }
    },
  };
}
