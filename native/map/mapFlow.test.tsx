import {act, screen} from '@testing-library/react-native';
import MapView, {Marker} from 'react-native-maps';
import {buildResource} from '../../test/factories';
import {advanceTimers, pressControl, renderApp} from '../../test/renderApp';
import {NativeMapView} from './NativeMapView';

jest.mock('react-native-maps', () => {
  const {Component} = require('react');

  /** Becomes ready when it mounts, and completes each camera move at once. */
  class MockMapView extends Component {
    componentDidMount() {
      this.props.onLayout({nativeEvent: {layout: {width: 390, height: 760}}});
      this.props.onMapReady();
    }
    animateToRegion(region) {
      this.props.onRegionChangeStart(region);
      this.props.onRegionChangeComplete(region);
    }
    pointForCoordinate() {
      return Promise.resolve({x: 195, y: 400});
    }
    render() {
      return this.props.children;
    }
  }

  return {__esModule: true, default: MockMapView, Marker: () => null};
});

it('leads from a marker through its callout to Resource detail in the whole app', async () => {
  const resource = buildResource();
  await renderApp({
    resources: [resource],
    serviceOverrides: {MapView: NativeMapView},
  });
  await screen.findByRole('button', {name: /1 site/});
  const {identifier} = screen.UNSAFE_getAllByType(Marker).at(-1).props;

  act(() =>
    screen
      .UNSAFE_getByType(MapView)
      .props.onMarkerPress({nativeEvent: {id: identifier}}),
  );
  await advanceTimers(0);
  await pressControl(new RegExp(`^${resource.name}, `));

  expect(
    await screen.findByRole('heading', {name: resource.name}),
  ).toBeVisible();
});
