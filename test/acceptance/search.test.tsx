import {screen} from '@testing-library/react-native';
import {COMPLETION_DELAY_MS} from '../../app/config/search';
import {DAYTON} from '../factories';
import {advanceTimers, pressControl, renderApp} from '../renderApp';
import {
  buildResources,
  flushRequests,
  getLastSearch,
  getRowNames,
  getSearchField,
  SEARCH_ROUTE,
  SEATTLE,
  submitSearch,
  typeSearch,
} from '../searchHelpers';

it('acceptance check 3: moves the map to a ZIP code and sorts the list by distance', async () => {
  const resources = buildResources(
    {Near: {}, Middle: {}, Far: {}},
    SEATTLE,
  ).reverse();
  const {map} = await renderApp({resources});

  await submitSearch('98104');
  await pressControl('List · 3 sites');

  expect(map.getProps().region).toMatchObject(SEATTLE);
  expect(map.getMarkers('searchCenter')).toMatchObject([SEATTLE]);
  expect(screen.getByText('Closest to Seattle, WA 98104 first')).toBeVisible();
  expect(getRowNames(resources)).toEqual(['Near', 'Middle', 'Far']);
});

it('shows the matched locality in the search field', async () => {
  await renderApp();

  await submitSearch('seattle');

  expect(getSearchField()).toHaveDisplayValue('Seattle, WA 98104');
});

it('sends no coordinate with more than 3 decimals', async () => {
  const {api} = await renderApp();
  await flushRequests();

  expect(getLastSearch(api)).toMatchObject({
    lat: 39.759,
    lng: -84.192,
    bbox: '-84.221,39.736,-84.162,39.781',
  });
});

it('sends nothing for blank text', async () => {
  const {api} = await renderApp();

  await submitSearch('   ');

  expect(api.getRequests('GET /geocode')).toEqual([]);
  expect(api.getRequests('GET /geocode/completions')).toEqual([]);
});

it('keeps the text and the results when the place is not found', async () => {
  const {map} = await renderApp();

  await submitSearch('Xyzzy');

  expect(screen.getByText('Place not found')).toBeVisible();
  expect(getSearchField()).toHaveDisplayValue('Xyzzy');
  expect(map.getPinNames()).toEqual(['Eastside Pantry']);
});

it('removes "Place not found" when the text changes', async () => {
  await renderApp();
  await submitSearch('Xyzzy');

  await typeSearch('Xy');

  expect(screen.queryByText('Place not found')).toBeNull();
});

it('says that a street address matched only by its ZIP code is approximate', async () => {
  const {api} = await renderApp();
  const data = {...DAYTON, label: 'Dayton, OH 45402', precision: 'zip'};
  api.setFault('GET /geocode', {reply: {status: 200, data}});

  await submitSearch('12 Oak St, Dayton, OH 45402');

  expect(screen.getByText('Approximate match')).toBeVisible();
});

it('asks for a city and sends no search for a state', async () => {
  const ohio = {lat: 40.3, lng: -82.8};
  const localities = [{...ohio, label: 'Ohio', precision: 'state'}];
  const {api, map} = await renderApp({localities, permission: 'blocked'});

  await submitSearch('Ohio');

  expect(map.getProps().region).toMatchObject(ohio);
  expect(screen.getByText(/^Type a city or ZIP code/)).toBeVisible();
  expect(api.getRequests(SEARCH_ROUTE)).toEqual([]);
});

describe('completions', () => {
  it('move the map without a second geocoding request', async () => {
    const {api, map} = await renderApp();
    await typeSearch('Sea');

    await pressControl('Seattle, WA 98104');

    expect(map.getProps().region).toMatchObject(SEATTLE);
    expect(api.getRequests('GET /geocode')).toEqual([]);
    expect(screen.queryByText('Seattle, WA 98104')).toBeNull();
  });

  it('are requested once for a burst of keystrokes', async () => {
    const {api} = await renderApp();

    for (const text of ['S', 'Se', 'Sea', 'Seat', 'Seatt']) {
      await typeSearch(text);
    }
    await advanceTimers(COMPLETION_DELAY_MS);

    expect(
      api.getRequests('GET /geocode/completions').map(({params}) => params.q),
    ).toEqual(['Se', 'Seatt']);
  });

  it('close on the back button before the list does', async () => {
    const {pressBackButton} = await renderApp();
    await pressControl('List · 1 site');
    await typeSearch('Sea');
    await screen.findByText('Seattle, WA 98104');

    await pressBackButton();
    expect(screen.queryByText('Seattle, WA 98104')).toBeNull();
    expect(screen.getByText('1 free food site')).toBeVisible();
    await pressBackButton();

    expect(screen.queryByText('1 free food site')).toBeNull();
    expect(await pressBackButton()).toBe(false);
  });
});

describe('a slow reply', () => {
  it('from the geocoder does not replace a newer search', async () => {
    const {api, map} = await renderApp();
    api.setFault('GET /geocode', {delayMs: 3_000});
    await submitSearch('98104');
    api.clearFaults();

    await submitSearch('45402');
    await advanceTimers(3_000);

    expect(map.getProps().region).toMatchObject(DAYTON);
  });

  it('from the geocoder does not overwrite newer text', async () => {
    const {api} = await renderApp();
    api.setFault('GET /geocode', {delayMs: 3_000});
    await submitSearch('98104');

    await typeSearch('Dayt');
    await advanceTimers(3_000);

    expect(getSearchField()).toHaveDisplayValue('Dayt');
  });

  it('from the directory does not replace newer results', async () => {
    const resources = buildResources({Dayton: {}, Seattle: SEATTLE});
    const {api, map} = await renderApp({resources});
    api.setFault(SEARCH_ROUTE, {delayMs: 3_000});
    await submitSearch('98104');
    api.clearFaults();

    await submitSearch('45402');
    await advanceTimers(3_000);

    expect(map.getPinNames()).toEqual(['Dayton']);
  });

  it('shows a skeleton in place of the previous area’s rows or "no results"', async () => {
    const {api} = await renderApp();
    await pressControl('List · 1 site');
    api.setFault(SEARCH_ROUTE, {delayMs: 3_000});

    await submitSearch('98104');

    expect(screen.getByRole('progressbar', {name: 'Loading'})).toBeVisible();
    expect(screen.queryByText('Eastside Pantry')).toBeNull();
    expect(screen.queryByText(/^No free food sites/)).toBeNull();
  });
});
