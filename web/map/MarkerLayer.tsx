import {
  useState,
  type FocusEvent,
  type MouseEvent,
  type SyntheticEvent,
} from 'react';
import {useTranslation} from 'react-i18next';
import type {MapMarker, MapViewProps} from '../../app/services/device/mapView';
import type {MapCamera} from './mapCamera';
import {MarkerButton} from './MarkerButton';
import {MarkerImage} from './MarkerImage';
import {containsCoordinates, type Viewport} from './viewport';

type Props = Pick<
  MapViewProps,
  'markers' | 'highlightedMarkerId' | 'isStatic' | 'onMarkerPress'
> & {
  camera: MapCamera;
  viewport: Viewport;
};

function findMarkerId({target}: SyntheticEvent): string | undefined {
  return target instanceof Element
    ? target.closest('button')?.value
    : undefined;
}

/** True when something that floats over the map, such as the search field, covers the center of `element`. */
function isUnderControls(element: Element): boolean {
  const {x, y, width, height} = element.getBoundingClientRect();
  return !document
    .elementFromPoint(x + width / 2, y + height / 2)
    ?.closest('.map-marker, .map-callout');
}

/** The pressable markers share one tab stop, and the arrow keys move among them (see `handleControlKey`). */
export function MarkerLayer({
  markers,
  highlightedMarkerId,
  isStatic,
  onMarkerPress,
  camera,
  viewport,
}: Props) {
  const {t} = useTranslation();
  const [focusedMarkerId, setFocusedMarkerId] = useState<string>();

  const isPressable = ({kind}: MapMarker) =>
    !isStatic && (kind === 'resource' || kind === 'cluster');
  const pressableMarkers = markers.filter(isPressable);
  const visibleMarkers = pressableMarkers.filter(marker =>
    containsCoordinates(viewport, marker),
  );
  const tabStopMarker =
    visibleMarkers.find(({id}) => id === focusedMarkerId) ?? visibleMarkers[0];

  function handleFocus(event: FocusEvent) {
    const markerId = findMarkerId(event);
    const marker = markers.find(({id}) => id === markerId);
    setFocusedMarkerId(markerId);
    if (
      marker &&
      event.target.matches(':focus-visible') &&
      isUnderControls(event.target)
    ) {
      camera.moveTo({lat: marker.lat, lng: marker.lng, zoom: viewport.zoom});
    }
  }

  function handleClick(event: MouseEvent) {
    const markerId = findMarkerId(event);
    if (markerId) {
      onMarkerPress?.(markerId);
    }
  }

  return (
    <>
      {markers
        .filter(marker => !isPressable(marker))
        .map(marker => (
          <MarkerImage
            key={marker.id}
            {...marker}
            camera={camera}
            isHighlighted={marker.id === highlightedMarkerId}
          />
        ))}
      {pressableMarkers.length > 0 && (
        <div
          role="toolbar"
          aria-label={t('website.markersLabel')}
          onClick={handleClick}
          onFocus={handleFocus}>
          {pressableMarkers.map(marker => (
            <MarkerButton
              key={marker.id}
              {...marker}
              camera={camera}
              isHighlighted={marker.id === highlightedMarkerId}
              isTabStop={marker === tabStopMarker}
            />
          ))}
        </div>
      )}
    </>
  );
}
