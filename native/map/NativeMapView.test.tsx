import {AccessibilityInfo, Text} from 'react-native';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import MapView, {Marker} from 'react-native-maps';
import type {MapMarker, MapViewProps} from '../../app/services/device/mapView';
import {darkTheme} from '../../app/styles/themes';
import {ThemeContext} from '../../app/styles/useTheme';
import {NativeMapView} from './NativeMapView';

const mockMap = {animateToRegion: jest.fn(), pointForCoordinate: jest.fn()};

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.fn(({ref, children}) => {
    require('react').useImperativeHandle(ref, () => mockMap);
    return children;
  }),
  Marker: jest.fn(() => null),
}));

const REGION = {lat: 39.75, lng: -84.19, latDelta: 0.1, lngDelta: 0.06};
const NATIVE_REGION = {
  latitude: 39.75,
  longitude: -84.19,
  latitudeDelta: 0.1,
  longitudeDelta: 0.06,
};
const POSITION = {lat: 39.758, lng: -84.191, accessibilityLabel: 'Marker'};
const MARKERS: MapMarker[] = [
  {...POSITION, id: 'resource', kind: 'resource', resourceType: 'pantry'},
  {...POSITION, id: 'cluster', kind: 'cluster', count: 5},
  {...POSITION, id: 'user', kind: 'userLocation'},
];

const buildMap = (props: Partial<MapViewProps> = {}) => (
  <NativeMapView region={REGION} markers={MARKERS} {...props} />
);
const buildLayoutEvent = (width: number, height: number) => ({
  nativeEvent: {layout: {width, height}},
});
const getMapProps = () => screen.UNSAFE_getByType(MapView).props;
const emitMapEvent = (name: string, payload?: object) =>
  act(async () => getMapProps()[name](payload));
const pressMarker = (id: string) =>
  emitMapEvent('onMarkerPress', {nativeEvent: {id}, timeStamp: 1_000});
const updateMap = (props: Partial<MapViewProps>) =>
  screen.rerenderAsync(buildMap(props));

async function renderReadyMap(props?: Partial<MapViewProps>) {
  await renderAsync(buildMap(props));
  await emitMapEvent('onLayout', buildLayoutEvent(390, 760));
  await emitMapEvent('onMapReady');
  await emitMapEvent('onRegionChangeComplete', NATIVE_REGION);
  jest.clearAllMocks();
}

afterEach(() => jest.clearAllMocks());

describe('camera', () => {
  it('waits for a layout, then fits the latest region without animation', async () => {
    await renderAsync(buildMap({region: {...REGION, lat: 45}}));
    await emitMapEvent('onMapReady');
    await emitMapEvent('onLayout', buildLayoutEvent(390, 0));
    await updateMap({region: REGION});

    await emitMapEvent('onLayout', buildLayoutEvent(390, 760));

    expect(mockMap.animateToRegion.mock.calls).toEqual([[NATIVE_REGION, 0]]);
  });

  it('leaves a pan alone when markers, size or readiness change', async () => {
    await renderReadyMap();
    await emitMapEvent('onRegionChangeComplete', {
      ...NATIVE_REGION,
      latitude: 39.8,
    });

    await updateMap({markers: []});
    await emitMapEvent('onLayout', buildLayoutEvent(0, 0));
    await emitMapEvent('onLayout', buildLayoutEvent(760, 390));
    await emitMapEvent('onMapReady');

    expect(mockMap.animateToRegion).not.toHaveBeenCalled();
    expect(getMapProps().region).toBeUndefined();
  });

  it.each([
    ['an equal region with a new identity', {}, 300],
    ['a distant region', {lat: 47.6}, 0],
    ['a much smaller region', {lngDelta: 0.001}, 0],
  ])('moves to %s', async (_description, changes, expectedDurationMs) => {
    await renderReadyMap();

    await updateMap({region: {...REGION, ...changes}});

    expect(mockMap.animateToRegion.mock.calls).toEqual([
      [expect.anything(), expectedDurationMs],
    ]);
  });

  it('does not animate when motion is reduced', async () => {
    jest
      .mocked(AccessibilityInfo.isReduceMotionEnabled)
      .mockResolvedValueOnce(true);
    await renderReadyMap();

    await updateMap({region: {...REGION}});

    expect(mockMap.animateToRegion).toHaveBeenCalledWith(NATIVE_REGION, 0);
  });

  it.each([
    [0.5, 0.5],
    [-359.5, 0.5],
  ])(
    'reports longitudeDelta %d as lngDelta %d',
    async (longitudeDelta, lngDelta) => {
      const onRegionChange = jest.fn();
      await renderReadyMap({onRegionChange});

      await emitMapEvent('onRegionChangeComplete', {
        ...NATIVE_REGION,
        longitudeDelta,
      });

      expect(onRegionChange).toHaveBeenCalledWith({...REGION, lngDelta});
    },
  );
});

describe('markers', () => {
  it('re-renders only the marker that changed', async () => {
    await renderReadyMap();

    await updateMap({
      markers: MARKERS.map(marker => ({...marker})),
      highlightedMarkerId: 'resource',
      onMarkerPress: jest.fn(),
    });

    expect(
      jest.mocked(Marker).mock.calls.map(([props]) => props.identifier),
    ).toEqual(['resource']);
  });

  it.each(['resource', 'cluster'])(
    'reports a press on a %s, and drops the duplicate map press',
    async id => {
      const handlers = {onMarkerPress: jest.fn(), onMapPress: jest.fn()};
      await renderReadyMap(handlers);

      await pressMarker(id);
      await emitMapEvent('onPress', {timeStamp: 1_300});

      expect(handlers.onMarkerPress).toHaveBeenCalledWith(id);
      expect(handlers.onMapPress).not.toHaveBeenCalled();
    },
  );

  it.each([
    ['the map', () => emitMapEvent('onPress', {timeStamp: 1_300})],
    ['the user location', () => pressMarker('user')],
  ])(
    'reports a press on %s as a map press',
    async (_description, pressTarget) => {
      const handlers = {onMarkerPress: jest.fn(), onMapPress: jest.fn()};
      await renderReadyMap(handlers);

      await pressTarget();

      expect(handlers.onMapPress).toHaveBeenCalledTimes(1);
      expect(handlers.onMarkerPress).not.toHaveBeenCalled();
    },
  );
});

describe('callout', () => {
  const callout = {
    markerId: 'resource',
    accessibilityLabel: 'Eastside Pantry, 0.4 mi',
    content: <Text>Eastside Pantry</Text>,
  };
  const getBubble = () =>
    screen.getByRole('button', {name: callout.accessibilityLabel});

  beforeEach(() =>
    mockMap.pointForCoordinate.mockResolvedValue({x: 195, y: 400}),
  );

  it('reports a press with the marker id', async () => {
    const onCalloutPress = jest.fn();
    await renderReadyMap({callout, onCalloutPress});

    fireEvent.press(getBubble());

    expect(onCalloutPress).toHaveBeenCalledWith('resource');
  });

  it.each([
    [195, 95],
    [30, 4],
    [380, 186],
  ])(
    'above a marker at x %d starts at x %d, inside the map',
    async (x, translateX) => {
      mockMap.pointForCoordinate.mockResolvedValue({x, y: 400});
      await renderReadyMap({callout});

      fireEvent(getBubble(), 'layout', buildLayoutEvent(200, 60));

      expect(getBubble()).toBeVisible();
      expect(getBubble()).toHaveStyle({
        transform: [{translateX}, {translateY: 306}],
      });
    },
  );

  it('is hidden during a camera move and positioned again after it', async () => {
    await renderReadyMap({callout});

    await emitMapEvent('onRegionChangeStart');
    expect(screen.queryByRole('button')).toBeNull();
    await emitMapEvent('onRegionChangeComplete', NATIVE_REGION);

    expect(getBubble()).toBeOnTheScreen();
    expect(mockMap.pointForCoordinate).toHaveBeenCalledWith({
      latitude: 39.758,
      longitude: -84.191,
    });
  });

  it('opens although the end of an earlier move was never reported', async () => {
    await renderReadyMap();
    await emitMapEvent('onRegionChangeStart');

    await updateMap({callout});

    expect(getBubble()).toBeOnTheScreen();
  });

  it('is hidden when the projection fails', async () => {
    mockMap.pointForCoordinate.mockRejectedValue(
      new Error('AirMapView not found'),
    );

    await renderReadyMap({callout});

    expect(screen.queryByRole('button')).toBeNull();
  });
});

describe('appearance', () => {
  it("hides the provider's points of interest and controls", async () => {
    await renderReadyMap();

    expect(getMapProps()).toMatchObject({
      showsPointsOfInterests: false,
      toolbarEnabled: false,
      moveOnMarkerPress: false,
    });
    expect(getMapProps().customMapStyle).toContainEqual({
      featureType: 'poi',
      stylers: [{visibility: 'off'}],
    });
  });

  it('follows the dark theme on both providers', async () => {
    await renderAsync(
      <ThemeContext value={darkTheme}>{buildMap()}</ThemeContext>,
    );

    expect(getMapProps().userInterfaceStyle).toBe('dark');
    expect(getMapProps().customMapStyle).toContainEqual({
      elementType: 'geometry',
      stylers: [{color: darkTheme.basemap.land}],
    });
  });

  it('draws a static map in lite mode, without input and with its logo above bottomInset', async () => {
    await renderReadyMap({isStatic: true, bottomInset: 20});

    expect(getMapProps()).toMatchObject({
      liteMode: true,
      mapPadding: {bottom: 20},
    });
    expect(screen.root).toHaveStyle({pointerEvents: 'none'});
  });
});
