import {AppState, TextInput} from 'react-native';
import {act, screen} from '@testing-library/react-native';
import {getSpanKm} from '../../app/common/search/region';
import {CONTINENTAL_US_REGION} from '../../app/config/search';
import {
  parseRecord,
  serializeRecord,
} from '../../app/services/storage/recordFormat';
import {DAYTON} from '../factories';
import {pressControl, renderApp} from '../renderApp';
import {
  createSlowLocation,
  flushRequests,
  getLastSearch,
  getSearchField,
  layOutMap,
  SEARCH_ROUTE,
  SEATTLE,
  submitSearch,
  typeSearch,
  WIDE_WINDOW,
} from '../searchHelpers';

const LAST_CENTER_KEY = 'search/lastCenter';
const appStateListeners = new Set<(status: string) => void>();

async function returnToApp() {
  await act(async () =>
    [...appStateListeners].forEach(listener => listener('active')),
  );
  await flushRequests();
}

async function clearAllData() {
  await pressControl('More', 'tab');
  await pressControl(/^Settings/);
  await pressControl('Clear all my data');
  await pressControl('Clear everything');
}

beforeEach(() => {
  jest.mocked(TextInput.prototype.focus).mockClear();
  jest
    .mocked(AppState.addEventListener)
    .mockImplementation((_type, listener) => {
      appStateListeners.add(listener);
      return {remove: () => appStateListeners.delete(listener)};
    });
});

describe('with location granted', () => {
  it('acceptance check 1: centers the map on the user and shows pins on first launch', async () => {
    const {map} = await renderApp();

    await screen.findByRole(
      'button',
      {name: 'Eastside Pantry'},
      {timeout: 3_000},
    );

    expect(map.getProps().region).toMatchObject(DAYTON);
    expect(getSpanKm(map.getProps().region)).toBeCloseTo(5);
    expect(map.getMarkers('userLocation')).toMatchObject([DAYTON]);
    expect(map.getMarkers('searchCenter')).toEqual([]);
  });

  it('shows progress and sends no search until the position arrives', async () => {
    const {api} = await renderApp(createSlowLocation());

    expect(screen.getByText('Finding your location…')).toBeVisible();
    expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
  });

  it('re-centers the map and empties the search field on My location', async () => {
    const {map} = await renderApp();
    await submitSearch('98104');

    await pressControl('My location');

    expect(map.getProps().region).toMatchObject(DAYTON);
    expect(getSearchField()).toHaveDisplayValue('');
  });

  it('ignores a position that arrives after a typed search', async () => {
    const slowLocation = createSlowLocation();
    const {map} = await renderApp(slowLocation);
    await submitSearch('98104');

    await slowLocation.resolvePosition();

    expect(map.getProps().region).toMatchObject(SEATTLE);
  });

  it('keeps the text being typed when the position arrives', async () => {
    const slowLocation = createSlowLocation();
    await renderApp(slowLocation);
    await typeSearch('Seat');

    await slowLocation.resolvePosition();

    expect(getSearchField()).toHaveDisplayValue('Seat');
  });

  it('offers a retry when no position can be found', async () => {
    const {map, services} = await renderApp();
    await submitSearch('98104');
    services.location.getPosition.mockRejectedValueOnce(new Error('timeout'));

    await pressControl('My location');
    expect(screen.getByText('We can’t find your location')).toBeVisible();
    expect(map.getProps().region).toMatchObject(SEATTLE);
    await pressControl('Try again');

    expect(map.getProps().region).toMatchObject(DAYTON);
  });

  it('shows the US-only message and sends no search from abroad', async () => {
    const {api, map} = await renderApp({position: {lat: 43.65, lng: -79.38}});

    expect(
      await screen.findByText('Free food sites are listed for the US only'),
    ).toBeVisible();
    expect(map.getPinNames()).toEqual([]);
    expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
  });
});

describe('with location denied', () => {
  it('acceptance check 2: shows the US overview and the banner, and focuses the search field', async () => {
    const {api, map} = await renderApp({promptResult: 'blocked'});

    expect(await screen.findByText('Location is off')).toBeVisible();
    expect(map.getProps().region).toEqual(CONTINENTAL_US_REGION);
    expect(
      jest
        .mocked(TextInput.prototype.focus)
        .mock.contexts.map(({props}) => props.role),
    ).toEqual(['searchbox']);
    expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
  });

  it('does not prompt again on the next launch', async () => {
    const {storedEntries} = await renderApp({promptResult: 'requestable'});
    await screen.findByText('Location is off');
    screen.unmount();

    const {services} = await renderApp({storedEntries});

    expect(await screen.findByText('Location is off')).toBeVisible();
    expect(services.location.requestPermission).not.toHaveBeenCalled();
  });

  it('does not prompt again on return to the app', async () => {
    const {services} = await renderApp({promptResult: 'requestable'});

    await returnToApp();

    expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('prompts again when the user asks for it', async () => {
    const {map, services} = await renderApp({promptResult: 'requestable'});
    await screen.findByText('Location is off');
    services.location.requestPermission.mockResolvedValue('granted');

    await pressControl('Allow location');

    expect(map.getProps().region).toMatchObject(DAYTON);
  });

  it('recovers on return from the settings with the permission granted', async () => {
    const {map, services} = await renderApp({permission: 'blocked'});
    await pressControl('Open Settings');
    services.location.checkPermission.mockResolvedValue('granted');

    await returnToApp();

    expect(services.location.openSettings).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Location is off')).toBeNull();
    expect(map.getPinNames()).toEqual(['Eastside Pantry']);
  });

  it('names the browser’s settings where the app cannot open them', async () => {
    const location = {checkPermission: async () => 'blocked'};

    await renderApp({serviceOverrides: {location}});

    expect(await screen.findByText(/browser’s settings/)).toBeVisible();
    expect(screen.queryByText('Open Settings')).toBeNull();
  });
});

it('does not prompt someone who opened a link until they reach the map', async () => {
  const {services} = await renderApp({path: 'site/r_1'});
  await screen.findByText('Directions');
  expect(services.location.requestPermission).not.toHaveBeenCalled();

  await pressControl('Back');

  expect(services.location.requestPermission).toHaveBeenCalledTimes(1);
});

it('still searches the whole map after the data was cleared', async () => {
  const {api} = await renderApp();
  await layOutMap(400, 800);
  const {bbox} = getLastSearch(api);
  await submitSearch('98104');

  await clearAllData();
  await pressControl('Back');
  await pressControl('Map', 'tab');

  expect(getLastSearch(api).bbox).toBe(bbox);
});

describe('the last center', () => {
  it('is stored with 3 decimals and no search text', async () => {
    const {storedEntries} = await renderApp();

    await submitSearch('98104');

    expect(parseRecord(storedEntries.get(LAST_CENTER_KEY))).toEqual({
      lat: 47.604,
      lng: -122.326,
    });
    expect([...storedEntries.values()].join()).not.toContain('Seattle');
  });

  it('is searched on the next launch when location is off', async () => {
    const storedEntries = new Map([[LAST_CENTER_KEY, serializeRecord(DAYTON)]]);

    await renderApp({storedEntries, permission: 'blocked'});
    await pressControl('List · 1 site');

    expect(screen.getByText('Closest to your last search first')).toBeVisible();
  });

  it('is ignored when it is not a position', async () => {
    const storedEntries = new Map([
      [LAST_CENTER_KEY, serializeRecord({lat: 400, lng: 0})],
    ]);

    const {map} = await renderApp({storedEntries, permission: 'blocked'});

    expect(map.getProps().region).toEqual(CONTINENTAL_US_REGION);
  });

  it('is not written by a position that arrives after the data was cleared', async () => {
    const slowLocation = createSlowLocation();
    const {api, storedEntries} = await renderApp(slowLocation);
    await clearAllData();

    await slowLocation.resolvePosition();

    expect(storedEntries.has(LAST_CENTER_KEY)).toBe(false);
    expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
  });

  it('stays cleared, with the search text, until the user is back on the map', async () => {
    const {map, storedEntries} = await renderApp({windowSize: WIDE_WINDOW});
    await submitSearch('45402');

    await clearAllData();
    expect(storedEntries.has(LAST_CENTER_KEY)).toBe(false);
    expect(map.getProps().markers).toEqual([]);
    await pressControl('Map', 'tab');

    expect(getSearchField()).toHaveDisplayValue('');
    expect(await screen.findByText('1 free food site')).toBeVisible();
  });
});
