import {screen} from '@testing-library/react-native';
import {
  RECOVERY_INTERVAL_MS,
  REQUEST_TIMEOUT_MS,
} from '../../app/config/limits';
import {buildErrorReply} from '../fakeApi/fakeRoute';
import {
  advanceTimers,
  buildSavedEntries,
  pressControl,
  renderApp,
} from '../renderApp';
import {
  buildHours,
  buildResources,
  flushRequests,
  getRowNames,
  SEARCH_ROUTE,
  SEATTLE,
  submitSearch,
} from '../searchHelpers';

const OFFLINE_TITLE = 'You’re offline';
const resources = buildResources({
  Unsaved: {},
  Morning: {},
  Evening: buildHours(2, '17:00', '19:00'),
  Former: {status: 'closed'},
});

async function renderWithSaved(options = {}) {
  const storedEntries = buildSavedEntries(...resources.slice(1).reverse());
  const device = await renderApp({resources, storedEntries, ...options});
  await flushRequests();
  return device;
}

it('shows the saved sites that have not closed on a cold start in airplane mode', async () => {
  const {map} = await renderWithSaved({isOnline: false});

  await pressControl('List · 2 sites');

  expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
  expect(map.getPinNames()).toEqual(['Evening', 'Morning']);
  expect(getRowNames(resources)).toEqual(['Morning', 'Evening']);
});

it('lists the saved sites with neither a connection nor a position', async () => {
  await renderWithSaved({isOnline: false, permission: 'blocked'});

  await pressControl('List · 2 sites');

  expect(screen.getByText('2 saved sites')).toBeVisible();
});

it('shows only saved sites while the connection is lost', async () => {
  const {map, setOnline} = await renderWithSaved();

  await setOnline(false);
  expect(map.getPinNames()).toEqual(['Evening', 'Morning']);
  await setOnline(true);
  await flushRequests();

  expect(map.getPinNames()).toContain('Unsaved');
  expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
});

it('applies the filters to the saved sites', async () => {
  const {map} = await renderWithSaved({isOnline: false});

  await pressControl('Open now', 'checkbox');

  expect(map.getPinNames()).toEqual(['Morning']);
});

it.each([
  ['a 5xx', {reply: buildErrorReply(500, 'internal_error')}],
  ['a network error', {isNetworkError: true}],
  ['a timeout', {delayMs: 2 * REQUEST_TIMEOUT_MS}],
])(
  'shows saved sites under the banner after %s, and recovers alone',
  async (_name, fault) => {
    const {api, map} = await renderWithSaved();
    api.setFault(SEARCH_ROUTE, fault);

    await submitSearch('45402');
    await advanceTimers(REQUEST_TIMEOUT_MS);
    expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
    expect(map.getPinNames()).toEqual(['Evening', 'Morning']);
    api.clearFaults();
    await advanceTimers(RECOVERY_INTERVAL_MS);
    await flushRequests();

    expect(screen.queryByText(OFFLINE_TITLE)).toBeNull();
    expect(map.getPinNames()).toContain('Unsaved');
  },
);

it('keeps the banner while a repeated request is pending', async () => {
  const {api} = await renderWithSaved();
  api.setFault(SEARCH_ROUTE, {delayMs: 2 * REQUEST_TIMEOUT_MS});
  await submitSearch('45402');

  await advanceTimers(REQUEST_TIMEOUT_MS + RECOVERY_INTERVAL_MS + 1_000);

  expect(api.getRequests(SEARCH_ROUTE)).toHaveLength(3);
  expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
});

it('completes a search typed while offline when the connection returns', async () => {
  const {map, setOnline} = await renderWithSaved({isOnline: false});
  await submitSearch('98104');
  expect(screen.queryByText('Place not found')).toBeNull();

  await setOnline(true);
  await flushRequests();

  expect(map.getProps().region).toMatchObject(SEATTLE);
});

it('shows the banner when geocoding gets a 5xx, and recovers alone', async () => {
  const {api, map} = await renderWithSaved();
  api.setFault('*', {reply: buildErrorReply(500, 'internal_error')});

  await submitSearch('98104');
  expect(screen.getByText(OFFLINE_TITLE)).toBeVisible();
  api.clearFaults();
  await advanceTimers(RECOVERY_INTERVAL_MS);

  expect(map.getProps().region).toMatchObject(SEATTLE);
});

it.each([
  ['some', buildSavedEntries(...resources)],
  ['no', new Map()],
])(
  'offers 211 and the hunger hotline with %s saved sites',
  async (_name, storedEntries) => {
    const {services} = await renderApp({isOnline: false, storedEntries});

    await pressControl('Call 211');
    await pressControl(/Hunger Hotline/);

    expect(services.links.openUrl.mock.calls).toEqual([
      ['tel:211'],
      ['tel:+18663486479'],
    ]);
  },
);
