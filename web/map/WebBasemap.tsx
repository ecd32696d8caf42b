import {lazy, Suspense, useCallback, useEffect, useState} from 'react';
import {useQueryClient} from '@tanstack/react-query';
import {createPortal} from 'react-dom';
import {ErrorBoundary} from 'react-error-boundary';
import type {BasemapProps} from './MapFrame';
import {ZoomButtons} from './ZoomButtons';

const MapLibreCanvas = lazy(() => import('./basemap/MapLibreCanvas'));

const RESULTS_POLL_INTERVAL_MS = 1_000;

/** MapLibre would compete with the first search for bandwidth and CPU, so it waits for results or for a pause in the requests. */
function useIsCanvasRequested(hasResults: boolean): boolean {
  const queryClient = useQueryClient();
  const [isRequested, setIsRequested] = useState(false);
  useEffect(() => {
    if (isRequested) {
      return;
    }
    const timer = setInterval(
      () => setIsRequested(hasResults || queryClient.isFetching() === 0),
      hasResults ? 0 : RESULTS_POLL_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [hasResults, isRequested, queryClient]);
  return isRequested;
}

export function WebBasemap({children, ...props}: BasemapProps) {
  const {camera, markers, isStatic, bottomInset = 0} = props;
  const hasResults = markers.some(
    ({kind}) => kind === 'resource' || kind === 'cluster',
  );
  const isCanvasRequested = useIsCanvasRequested(hasResults);
  // MapLibre moves this element into its own container, so that a drag may start on a marker.
  const [overlayElement] = useState(() => document.createElement('div'));
  const attachOverlay = useCallback(
    (parent: HTMLDivElement | null) => parent?.append(overlayElement),
    [overlayElement],
  );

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
