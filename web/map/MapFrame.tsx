import type {ComponentType, KeyboardEvent, ReactNode} from 'react';
import type {MapViewProps} from '../../app/services/device/mapView';
import {useTheme} from '../../app/styles/useTheme';
import {CalloutButton} from './CalloutButton';
import type {MapCamera} from './mapCamera';
import {MarkerLayer} from './MarkerLayer';
import {useMapCamera} from './useMapCamera';
import type {Viewport} from './viewport';
import './map.css';

/** A basemap draws the ground, turns gestures into camera moves and renders `children` on top. */
export type BasemapProps = MapViewProps & {
  camera: MapCamera;
  /** The viewport at the end of the last move. */
  viewport: Viewport;
  children: ReactNode;
};

type Props = MapViewProps & {Basemap: ComponentType<BasemapProps>};

/** The camera, markers and callout of a map. They need no map library, so they work before one has loaded. */
export function MapFrame({Basemap, ...mapProps}: Props) {
  const {
    region,
    markers,
    callout,
    isStatic,
    onCalloutPress,
    onMapPress,
    onRegionChange,
  } = mapProps;
  const {basemap} = useTheme();
  const {containerRef, camera, restingViewport} = useMapCamera(
    region,
    onRegionChange,
  );
  const calloutMarker = markers.find(({id}) => id === callout?.markerId);

  function closeCalloutOnEscape({key, currentTarget}: KeyboardEvent) {
    if (key === 'Escape' && callout) {
      currentTarget.querySelector<HTMLElement>('[aria-current=true]')?.focus();
      onMapPress?.();
    }
  }

  return (
    <div
      ref={containerRef}
      className="map"
      style={{background: basemap.land}}
      inert={isStatic}
      aria-hidden={isStatic}
      onKeyDown={closeCalloutOnEscape}>
      {restingViewport && (
        <Basemap {...mapProps} camera={camera} viewport={restingViewport}>
          <MarkerLayer
            {...mapProps}
            camera={camera}
            viewport={restingViewport}
          />
          {callout && calloutMarker && (
            <CalloutButton
              callout={callout}
              position={calloutMarker}
              camera={camera}
              viewport={restingViewport}
              onPress={onCalloutPress}
            />
          )}
        </Basemap>
      )}
    </div>
  );
}
