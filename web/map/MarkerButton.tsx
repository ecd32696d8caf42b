import {memo} from 'react';
import type {MapMarker} from '../../app/services/device/mapView';
import {MarkerView} from '../../app/ui/MarkerView';
import type {MapCamera} from './mapCamera';
import {useMapPosition} from './useMapPosition';

type Props = MapMarker & {
  camera: MapCamera;
  isHighlighted: boolean;
  isTabStop: boolean;
};

/** `MarkerLayer` handles the events of all buttons, and reads the marker's id from `value`. */
export const MarkerButton = memo(function MarkerButtonContent({
  camera,
  isHighlighted,
  isTabStop,
  ...marker
}: Props) {
  return (
    <button
      ref={useMapPosition<HTMLButtonElement>(camera, marker)}
      type="button"
      className="map-marker"
      data-kind={marker.kind}
      value={marker.id}
      aria-label={marker.accessibilityLabel}
      aria-current={isHighlighted}
      tabIndex={isTabStop ? 0 : -1}>
      <MarkerView marker={marker} isHighlighted={isHighlighted} />
    </button>
  );
});
