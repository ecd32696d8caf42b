import {Dimensions, Linking} from 'react-native';
import {act, render, screen, userEvent} from '@testing-library/react-native';
// Saved loads this lazily. Transforming it inside a test could exceed the test's timeout.
import 'react-native-gesture-handler/ReanimatedSwipeable';
import App from '../App';
import type {Resource} from '../app/common/resource';
import {serializeRecord} from '../app/services/storage/recordFormat';
import {createTestDevice} from './createTestDevice';
import {TEST_TIME} from './factories';

const PHONE_SIZE = {width: 390, height: 844};

export function advanceTimers(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on stand-ins and fake timers. `path` opens it from a link, such as `site/r_1`. */
export async function renderApp({
  path = '',
  windowSize = PHONE_SIZE,
  ...deviceOptions
} = {}) {
  jest.useFakeTimers();
  Dimensions.set({window: {...windowSize, scale: 2, fontScale: 1}});
  jest
    .mocked(Linking.getInitialURL)
    .mockResolvedValue(path ? `freefoodfinder://${path}` : null);
  const device = createTestDevice(deviceOptions);
  render(<App services={device.services} />);
  await advanceTimers(0);
  return device;
}

/** Waits for the control, then presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, {name}));
  await advanceTimers(0);
}

/** The `storedEntries` of a device on which `resources` are saved. */
export function buildSavedEntries(...resources: Resource[]) {
  return new Map(
    resources.map(snapshot => [
      `saved/${snapshot.id}`,
      serializeRecord({resourceId: snapshot.id, snapshot, savedAt: TEST_TIME}),
    ]),
  );
}
