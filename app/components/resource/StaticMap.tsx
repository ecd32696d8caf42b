import {useMemo, type ComponentType} from 'react';
import {View} from 'react-native';
import type {Resource} from '../../common/resource';
import type {MapMarker, MapViewProps} from '../../services/device/mapView';
import {radii} from '../../styles/tokens';
import {createStylesHook} from '../../styles/useTheme';

type Props = {
  MapView: ComponentType<MapViewProps>;
  resource: Resource;
  height: number;
};

/** About 700 m: the streets around the resource. */
const SPAN_DEGREES = 0.006;

export function StaticMap({
  MapView,
  resource: {id, name, type, lat, lng},
  height,
}: Props) {
  const styles = useStyles();
  const region = useMemo(
    () => ({lat, lng, latDelta: SPAN_DEGREES, lngDelta: SPAN_DEGREES}),
    [lat, lng],
  );
  const marker: MapMarker = {
    id,
    kind: 'resource',
    resourceType: type,
    lat,
    lng,
    accessibilityLabel: name,
  };
  return (
    <View style={[styles.map, {height}]}>
      <MapView
        isStatic
        bottomInset={radii.sheet}
        region={region}
        markers={[marker]}
        highlightedMarkerId={id}
      />
    </View>
  );
}

const useStyles = createStylesHook(({basemap}) => ({
  map: {overflow: 'hidden', backgroundColor: basemap.land},
}));
