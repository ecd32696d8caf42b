import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {Region} from '../../app/common/coordinates';
import {createMapCamera} from './mapCamera';
import {fitRegion, getVisibleRegion, type Viewport} from './viewport';

/** Fits `region` into the container when its identity changes. `restingViewport` is undefined until the container has a size. */
export function useMapCamera(
  region: Region,
  onRegionChange?: (region: Region) => void,
) {
  const containerRef = useRef<HTMLDivElement>(null);
  const fittedRegionRef = useRef<Region>(undefined);
  const [restingViewport, setRestingViewport] = useState<Viewport>();
  const [camera] = useState(() => createMapCamera(setRestingViewport));

  useLayoutEffect(() => {
    const container = containerRef.current;
    if (!container) {
      return;
    }
    const updateCamera = () => {
      const {clientWidth: width, clientHeight: height} = container;
      const viewport = camera.getViewport();
      // A map on a hidden screen has no size, and keeps its viewport.
      if (width === 0 || height === 0) {
        return;
      }
      if (fittedRegionRef.current !== region) {
        fittedRegionRef.current = region;
        camera.updateViewport({width, height});
        camera.moveTo(fitRegion(region, {width, height}));
      } else if (width !== viewport.width || height !== viewport.height) {
        camera.updateViewport({width, height});
        camera.finishMove();
      }
    };
    updateCamera();
    const observer = new ResizeObserver(updateCamera);
    observer.observe(container);
    return () => observer.disconnect();
  }, [camera, region]);

  const reportViewport = useEffectEvent((viewport: Viewport) =>
    onRegionChange?.(getVisibleRegion(viewport)),
  );
  useEffect(() => {
    if (restingViewport) {
      reportViewport(restingViewport);
    }
  }, [restingViewport]);

  return {containerRef, camera, restingViewport};
}
