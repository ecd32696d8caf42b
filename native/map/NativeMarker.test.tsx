import {Image, Platform} from 'react-native';
import {render, screen} from '@testing-library/react-native';
import type {MarkerAppearance} from '../../app/services/device/mapView';
import {markerImages} from './markerImages';
import {NativeMarker} from './NativeMarker';

jest.mock('react-native-maps', () => ({Marker: 'Marker'}));

const PANTRY = {kind: 'resource', resourceType: 'pantry'} as const;

function renderMarker(
  appearance: MarkerAppearance,
  {isHighlighted = false} = {},
) {
  render(
    <NativeMarker
      {...appearance}
      id="m_1"
      lat={39.758}
      lng={-84.191}
      accessibilityLabel="Marker"
      isHighlighted={isHighlighted}
    />,
  );
  return screen.root.props;
}

it('centers a resource on its coordinate, and keeps its press from bubbling', () => {
  expect(renderMarker(PANTRY)).toMatchObject({
    identifier: 'm_1',
    coordinate: {latitude: 39.758, longitude: -84.191},
    anchor: {x: 0.5, y: 0.5},
    stopPropagation: true,
  });
});

it('anchors the search center at its bottom edge on both map providers', () => {
  expect(renderMarker({kind: 'searchCenter'})).toMatchObject({
    anchor: {x: 0.5, y: 1},
    centerOffset: {x: 0, y: -18},
  });
});

it('stacks the user location below a resource, and a highlighted resource above it', () => {
  const {zIndex} = renderMarker(PANTRY);

  expect(renderMarker({kind: 'userLocation'}).zIndex).toBeLessThan(zIndex);
  expect(renderMarker(PANTRY, {isHighlighted: true}).zIndex).toBeGreaterThan(
    zIndex,
  );
});

it("draws a cluster's count in a native view of a fixed size", () => {
  const {children} = renderMarker({kind: 'cluster', count: 37});

  expect(screen.getByText('37')).toBeVisible();
  expect(children.props).toMatchObject({
    collapsable: false,
    style: {width: 48, height: 48},
  });
});

it.each([
  [false, markerImages.resource.pantry],
  [true, markerImages.highlightedResource.pantry],
])(
  'uses the image prop on Android when isHighlighted is %s',
  (isHighlighted, expectedImage) => {
    jest.replaceProperty(Platform, 'OS', 'android');

    const {image, children} = renderMarker(PANTRY, {isHighlighted});

    expect(image).toBe(expectedImage);
    expect(children).toBeUndefined();
  },
);

it('uses an Image child on iOS', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  const {image} = renderMarker(PANTRY);

  expect(image).toBeUndefined();
  expect(screen.UNSAFE_getByType(Image).props.source).toBe(
    markerImages.resource.pantry,
  );
});
