import {lazy, Suspense, useCallback, useEffect, useState} from 'react';
import {createPortal} from 'react-dom';
import {ErrorBoundary} from 'react-error-boundary';
import type {BasemapProps} from './MapFrame';
import {ZoomButtons} from './ZoomButtons';

const MapLibreCanvas = lazy(() => import('./basemap/MapLibreCanvas'));

/** MapLibre would compete with the first search for bandwidth and CPU, so it waits this long for the results. */
const MAX_LOAD_DELAY_MS = 1_000;

export function WebBasemap({children, ...props}: BasemapProps) {
  const {camera, markers, isStatic, bottomInset = 0} = props;
  const hasResults = markers.some(
    ({kind}) => kind === 'resource' || kind === 'cluster',
  );
  const [isCanvasRequested, setIsCanvasRequested] = useState(false);
  // MapLibre moves this element into its own container, so that a drag may start on a marker.
  const [overlayElement] = useState(() => document.createElement('div'));
  const attachOverlay = useCallback(
    (parent: HTMLDivElement | null) => parent?.append(overlayElement),
    [overlayElement],
  );

  useEffect(() => {
    const timer = setTimeout(
      () => setIsCanvasRequested(true),
      hasResults ? 0 : MAX_LOAD_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [hasResults]);

  return (
    <>
      {/* When the download or WebGL fails, the markers and zoom buttons work on a plain ground. */}
      <ErrorBoundary fallback={null}>
        <Suspense>
          {isCanvasRequested && (
            <MapLibreCanvas {...props} overlayElement={overlayElement} />
          )}
        </Suspense>
      </ErrorBoundary>
      <div ref={attachOverlay} />
      {createPortal(children, overlayElement)}
      {!isStatic && <ZoomButtons camera={camera} bottomInset={bottomInset} />}
    </>
  );
}
