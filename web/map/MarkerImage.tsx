import {memo} from 'react';
import type {MapMarker} from '../../app/services/device/mapView';
import {MarkerView} from '../../app/ui/MarkerView';
import type {MapCamera} from './mapCamera';
import {useMapPosition} from './useMapPosition';

type Props = MapMarker & {camera: MapCamera; isHighlighted: boolean};

/** A marker that cannot be pressed. */
export const MarkerImage = memo(function MarkerImageContent({
  camera,
  isHighlighted,
  ...marker
}: Props) {
  return (
    <div
      ref={useMapPosition<HTMLDivElement>(camera, marker)}
      role="img"
      className="map-marker"
      data-kind={marker.kind}
      aria-label={marker.accessibilityLabel}>
      <MarkerView marker={marker} isHighlighted={isHighlighted} />
    </div>
  );
});
