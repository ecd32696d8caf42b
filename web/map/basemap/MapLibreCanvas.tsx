import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type {Map as MapLibreMap} from 'maplibre-gl';
import {useTranslation} from 'react-i18next';
import type {BasemapProps} from '../MapFrame';
import {Attribution} from './Attribution';
import {createMapLibreMap} from './createMapLibreMap';
import {useMapStyle} from './useMapStyle';

type Props = Omit<BasemapProps, 'children'> & {overlayElement: HTMLElement};

export default function MapLibreCanvas(props: Props) {
  const {camera, overlayElement, isStatic = false, onMapPress} = props;
  const {t} = useTranslation();
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<MapLibreMap>();
  const {style, hasStreets} = useMapStyle(props);
  const handlePress = useEffectEvent(() => onMapPress?.());

  useLayoutEffect(() => {
    if (!containerRef.current) {
      return;
    }
    const createdMap = createMapLibreMap({
      container: containerRef.current,
      overlayElement,
      camera,
      isStatic,
      onPress: () => handlePress(),
    });
    setMap(createdMap);
    return () => createdMap.remove();
  }, [camera, isStatic, overlayElement]);

  useEffect(() => {
    if (style) {
      map?.setStyle(style);
    }
  }, [map, style]);

  useEffect(() => {
    map?.getCanvas().setAttribute('aria-label', t('website.mapLabel'));
  }, [map, t]);

  return (
    <>
      <div ref={containerRef} className="map-surface" />
      {style && <Attribution hasStreets={hasStreets} />}
    </>
  );
}
