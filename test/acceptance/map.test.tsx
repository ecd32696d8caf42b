import {fireEvent, screen, within} from '@testing-library/react-native';
import {buildRegion, getSpanKm} from '../../app/common/search/region';
import {buildResource, DAYTON} from '../factories';
import {pressControl, renderApp} from '../renderApp';
import {
  buildResourceGrid,
  buildResources,
  flushRequests,
  getLastSearch,
  layOutMap,
  SEARCH_ROUTE,
  SEATTLE,
} from '../searchHelpers';

const FIRST_REGION = buildRegion(DAYTON, 5);

function buildPannedRegion(viewFraction: number) {
  return {
    ...FIRST_REGION,
    lng: DAYTON.lng + FIRST_REGION.lngDelta * viewFraction,
  };
}

function layOutCallout() {
  fireEvent(screen.getByText('Eastside Pantry'), 'layout', {
    nativeEvent: {layout: {height: 80}},
  });
}

describe('pins', () => {
  it('acceptance check 4: opens a callout with name and distance, then the detail with every field', async () => {
    const resource = buildResource({
      email: 'hello@pantry.example',
      website: 'https://pantry.example/visit',
      hoursNote: 'Use the side door',
      eligibility: 'No ID needed',
    });
    await renderApp({resources: [resource]});

    await pressControl('Eastside Pantry');
    const callout = within(screen.getByTestId('callout'));
    expect(callout.getByText('Eastside Pantry')).toBeVisible();
    expect(callout.getByText('0.4 mi · Open until 1 PM')).toBeVisible();
    await pressControl('Eastside Pantry, 0.4 mi, Open until 1 PM');

    for (const text of [
      'Eastside Pantry',
      /Food pantry/,
      '12 Oak St, Dayton, OH 45402',
      '9 AM – 1 PM',
      /Use the side door/,
      '(937) 555-0123',
      'hello@pantry.example',
      /^pantry\.example/,
      'English, Spanish',
      'Groceries',
      'No ID needed',
      /Dec 14, 2026/,
    ]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  it('says in the callout that a site is for seniors only', async () => {
    await renderApp({resources: [buildResource({audience: 'seniors'})]});

    await pressControl('Eastside Pantry');

    expect(screen.getByText('Seniors only')).toBeVisible();
  });

  it('shows the hours note in the callout, and neither open nor closed, when hours are unknown', async () => {
    const resource = buildResource({hours: [], hoursNote: 'By appointment'});
    const {map} = await renderApp({resources: [resource]});

    await pressControl('Eastside Pantry');

    expect(map.getProps().callout.accessibilityLabel).toBe(
      'Eastside Pantry, 0.4 mi, By appointment',
    );
  });

  it('updates the callout as the clock ticks', async () => {
    const {setTime} = await renderApp();
    await pressControl('Eastside Pantry');

    await setTime('2027-01-12T12:45:00-05:00');

    expect(screen.getByText('Closes soon · 1 PM')).toBeVisible();
  });

  it('closes the callout on a press on the map', async () => {
    const {map} = await renderApp();
    await pressControl('Eastside Pantry');

    await map.pressBackground();

    expect(screen.queryByTestId('callout')).toBeNull();
  });

  it('moves a pin at the top edge down to make room for its callout', async () => {
    const {map} = await renderApp({
      resources: [buildResource({lat: DAYTON.lat + 0.04})],
    });
    await layOutMap(390, 780);

    await pressControl('Eastside Pantry');
    layOutCallout();

    expect(map.getProps().region.lat).toBeGreaterThan(DAYTON.lat);
  });

  it('does not undo a pan that hides an open callout', async () => {
    const {map} = await renderApp();
    await layOutMap(390, 780);
    await pressControl('Eastside Pantry');
    layOutCallout();
    const {region} = map.getProps();

    await map.panTo({...region, lat: region.lat - 0.035});
    layOutCallout();

    expect(map.getProps().region).toBe(region);
  });

  it('lets each of two sites at one point be opened', async () => {
    const resources = buildResources({Pantry: DAYTON, Supper: DAYTON});
    await renderApp({resources});

    await pressControl('2 sites at this spot');
    expect(screen.getByText('Pantry')).toBeVisible();
    await pressControl(/Supper/);

    expect(screen.getByRole('heading', {name: 'Supper'})).toBeVisible();
  });

  it('draws one pin each for 200 sites in view', async () => {
    const {map} = await renderApp({resources: buildResourceGrid(200)});
    await flushRequests();

    expect(map.getPinNames()).toHaveLength(200);
  });

  it('clusters 201 sites in view, and zooms in on a pressed cluster', async () => {
    const {map} = await renderApp({resources: buildResourceGrid(201)});
    await flushRequests();

    fireEvent.press(screen.getAllByLabelText(/sites\. Zoom in$/)[0]);

    expect(getSpanKm(map.getProps().region)).toBeLessThan(2.6);
  });
});

describe('the searched area', () => {
  it('has the proportions of the map’s layout', async () => {
    const {api} = await renderApp();

    await layOutMap(400, 800);

    expect(getLastSearch(api).bbox).toBe('-84.221,39.714,-84.162,39.804');
  });

  it.each([
    [0.29, false],
    [0.31, true],
  ])(
    'after a pan by %s of the view, offers "Search this area": %s',
    async (fraction, expected) => {
      const {api, map} = await renderApp();
      await flushRequests();

      await map.panTo(buildPannedRegion(fraction));

      expect(screen.queryByText('Search this area') !== null).toBe(expected);
      expect(api.getRequests(SEARCH_ROUTE)).toHaveLength(1);
    },
  );

  it('moves to the middle of the map on "Search this area", without moving the camera', async () => {
    const region = buildPannedRegion(1);
    const {map} = await renderApp({
      resources: buildResources({East: {}}, region),
    });
    const cameraRegion = map.getProps().region;
    await map.panTo(region);

    await pressControl('Search this area');

    expect(map.getPinNames()).toEqual(['East']);
    expect(map.getMarkers('searchCenter')).toMatchObject([{lng: region.lng}]);
    expect(map.getProps().region).toBe(cameraRegion);
    expect(screen.queryByText('Search this area')).toBeNull();
  });

  it('keeps measuring from the user when the map was only zoomed out', async () => {
    const {map} = await renderApp();
    await map.panTo(buildRegion(DAYTON, 20));

    await pressControl('Search this area');
    await pressControl('List · 1 site');

    expect(screen.getByText('Closest to you first')).toBeVisible();
  });

  it('is not requested past a 150 km span, even when a filter changes', async () => {
    const {api, map} = await renderApp();
    await flushRequests();

    await map.panTo(buildRegion(DAYTON, 200));
    await pressControl('Groceries', 'checkbox');

    expect(screen.getByText('Zoom in to see food sites')).toBeVisible();
    expect(screen.queryByText('Search this area')).toBeNull();
    expect(map.getPinNames()).toEqual([]);
    expect(api.getRequests(SEARCH_ROUTE)).toHaveLength(1);
  });

  it('is requested as soon as the user zooms in from the overview', async () => {
    const resources = buildResources({Harbor: {}}, SEATTLE);
    const {map} = await renderApp({resources, permission: 'blocked'});

    await map.panTo(buildRegion(SEATTLE, 100));
    await flushRequests();

    expect(map.getPinNames()).toEqual(['Harbor']);
  });
});

describe('with no results', () => {
  it('doubles the span on each widening and stops at 150 km', async () => {
    const {map} = await renderApp({resources: []});
    const spans = [];

    for (let step = 0; step < 5; step += 1) {
      await pressControl('Search a wider area');
      spans.push(Math.round(getSpanKm(map.getProps().region)));
    }

    expect(spans).toEqual([10, 20, 40, 80, 150]);
    expect(
      await screen.findByText('No free food sites found here yet'),
    ).toBeVisible();
    expect(screen.queryByText('Search a wider area')).toBeNull();
  });

  it('finds a site 35 miles away with one press', async () => {
    const {map} = await renderApp({
      resources: [buildResource({lat: DAYTON.lat + 0.5})],
    });

    await pressControl('Search within 47 mi');

    expect(map.getPinNames()).toEqual(['Eastside Pantry']);
  });

  it('offers 211 and the hunger hotline', async () => {
    const {services} = await renderApp({resources: []});

    await pressControl('Call 211');
    await pressControl(/Hunger Hotline/);

    expect(services.links.openUrl.mock.calls).toEqual([
      ['tel:211'],
      ['tel:+18663486479'],
    ]);
  });

  it('offers to add a missing site', async () => {
    await renderApp({resources: []});

    await pressControl('Add a missing site');

    expect(
      await screen.findByRole('heading', {name: 'Add a missing site'}),
    ).toBeVisible();
  });
});
