import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {buildRegion, containsPosition} from '../../app/common/search/region';
import * as summaryModule from '../../app/components/resource/ResourceSummary';
import {buildResource, DAYTON} from '../factories';
import {pressControl, renderApp} from '../renderApp';
import {
  buildResourceGrid,
  buildResources,
  flushRequests,
  getRowNames,
  SEATTLE,
  submitSearch,
  WIDE_WINDOW,
  withinList,
} from '../searchHelpers';

describe('in a narrow window', () => {
  it('shows each site’s type, distance and status, and opens its detail', async () => {
    await renderApp();
    await pressControl('List · 1 site');

    expect(
      screen.getByRole('button', {name: /Eastside Pantry/}),
    ).toHaveTextContent(/0\.4 mi.*Food pantry.*Open now/);
    await pressControl(/Eastside Pantry/);

    expect(
      screen.getByRole('heading', {name: 'Eastside Pantry'}),
    ).toBeVisible();
  });

  it('announces the result count', async () => {
    const {services} = await renderApp();
    await flushRequests();

    expect(services.announceMessage).toHaveBeenLastCalledWith(
      '1 free food site',
    );
  });

  it('leaves the back button to the detail that covers the list', async () => {
    const {pressBackButton} = await renderApp();
    await pressControl('List · 1 site');

    await pressControl(/Eastside Pantry/);

    expect(await pressBackButton()).toBe(false);
  });

  it('repeats the search on a pull', async () => {
    const {api} = await renderApp();
    await pressControl('List · 1 site');
    api.directory.resources = buildResources({First: {}, Second: {}});

    await act(async () =>
      screen.getByLabelText('Nearby sites').props.onRefresh(),
    );

    expect(await screen.findByText('2 free food sites')).toBeVisible();
  });

  it('says that it is limited to the closest 500, and renders only the first rows', async () => {
    const resources = buildResourceGrid(520);
    await renderApp({resources});

    await pressControl('List · 500 sites');

    expect(screen.getByText(/^These are the closest 500/)).toBeVisible();
    expect(getRowNames(resources).length).toBeLessThan(50);
  });

  it('starts a handout from the results', async () => {
    await renderApp();
    await pressControl('List · 1 site');

    await pressControl(/handout/i);

    expect(
      await screen.findByRole('checkbox', {name: /Eastside Pantry/}),
    ).toBeVisible();
  });
});

describe('in a wide window', () => {
  const resources = buildResources({First: {}, Second: {}});

  async function renderWideApp(options = {}) {
    const device = await renderApp({
      resources,
      windowSize: WIDE_WINDOW,
      ...options,
    });
    await flushRequests();
    return device;
  }

  function getRow(name: string) {
    return withinList().getByRole('button', {name: new RegExp(name)});
  }

  it('highlights the pin of the row under the pointer', async () => {
    const {map} = await renderWideApp();

    fireEvent(getRow('Second'), 'hoverIn');

    expect(map.getProps().highlightedMarkerId).toBe('Second');
  });

  it('highlights the row of a pressed pin', async () => {
    await renderWideApp();

    fireEvent.press(within(screen.getByTestId('map')).getByLabelText('Second'));

    expect(getRow('Second')).toHaveStyle({borderColor: '#FF7F50'});
    expect(getRow('First')).not.toHaveStyle({borderColor: '#FF7F50'});
  });

  it('renders neither a row nor the map again on a pan', async () => {
    const renderSummary = jest.spyOn(summaryModule, 'ResourceSummary');
    const {map} = await renderWideApp();
    const mapProps = map.getProps();
    const renderCount = renderSummary.mock.calls.length;

    await map.panTo(buildRegion({...DAYTON, lat: DAYTON.lat + 0.02}, 5));

    expect(screen.getByText('Search this area')).toBeVisible();
    expect(map.getProps()).toBe(mapProps);
    expect(renderCount).toBeGreaterThan(0);
    expect(renderSummary).toHaveBeenCalledTimes(renderCount);
  });

  it('keeps its markers when the clock ticks', async () => {
    const {map, setTime} = await renderWideApp();
    const {markers} = map.getProps();

    await setTime('2027-01-12T10:01:00-05:00');

    expect(map.getProps().markers).toBe(markers);
  });

  it('offers the way back after zooming out too far', async () => {
    const {map} = await renderWideApp();
    await map.panTo(buildRegion(DAYTON, 400));

    await pressControl('Back to my results');

    expect(getRowNames(resources)).toEqual(['First', 'Second']);
  });

  it('pins, highlights and shows the site of a link', async () => {
    const {map} = await renderWideApp({
      resources: [buildResource(SEATTLE)],
      path: 'site/r_1',
    });

    expect(map.getPinNames()).toEqual(['Eastside Pantry']);
    expect(map.getProps().highlightedMarkerId).toBe('r_1');
    expect(map.getProps().region).toMatchObject(SEATTLE);
  });

  it('does not move the map to open a site that is in view', async () => {
    const {map} = await renderWideApp();
    const {region} = map.getProps();

    fireEvent.press(getRow('Second'));
    await flushRequests();

    expect(containsPosition(region, resources[1])).toBe(true);
    expect(map.getProps().region).toBe(region);
    expect(map.getProps().highlightedMarkerId).toBe('Second');
  });

  it('does not pin the closed site of a link', async () => {
    const {map} = await renderWideApp({
      resources: [buildResource({status: 'closed'})],
      path: 'site/r_1',
    });

    expect(map.getPinNames()).toEqual([]);
  });
});

describe('with no map', () => {
  const serviceOverrides = {MapView: null};

  it('shows the list alone', async () => {
    await renderApp({serviceOverrides});

    expect(await screen.findByText('Eastside Pantry')).toBeVisible();
    expect(screen.queryByRole('button', {name: 'Map'})).toBeNull();
  });

  it('widens the search from the end of the list', async () => {
    const resources = buildResources({Near: {}, Far: {lat: DAYTON.lat + 0.04}});
    await renderApp({resources, serviceOverrides});

    await pressControl('Search a wider area');

    expect(getRowNames(resources)).toEqual(['Near', 'Far']);
  });

  it('returns to the user’s location from the search field', async () => {
    await renderApp({serviceOverrides});
    await submitSearch('98104');

    await pressControl('Clear search');
    await pressControl('My location');

    expect(await screen.findByText('Closest to you first')).toBeVisible();
  });
});
