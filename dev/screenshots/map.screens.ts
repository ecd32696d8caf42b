import {
  buildSavedRecords,
  LONG_NAME,
  pantry,
  schoolProgram,
  VARIANTS,
} from './sampleResources';
import {
  denseResources,
  nearbyResources,
  NIGHT_TIME,
  pressControl,
  submitSearch,
  test,
} from './searchScenes';

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`results, ${variant}`, async ({
    page,
    openPhone,
    setSwitches,
    stubApi,
    captureState,
  }) => {
    await stubApi('/resources', {json: nearbyResources});
    await openPhone(switches);
    await captureState(`pins ${variant}`, /· 8 sit/);
    await pressControl(page, pantry.name);
    await captureState(`callout ${variant}`, /0\.4 mi/);
    await page.keyboard.press('Escape');
    await page.getByRole('button', {name: LONG_NAME}).press('Enter');
    await captureState(`callout long name ${variant}`, /Third Saturday/);
    await page.keyboard.press('Escape');
    await setSwitches({clock: NIGHT_TIME});
    await pressControl(page, /Open now|Abierto ahora/, 'checkbox');
    await captureState(`nothing open ${variant}`, schoolProgram.name);
  });

  test(`no location and no results, ${variant}`, async ({
    page,
    openPhone,
    setSwitches,
    stubApi,
    captureState,
  }) => {
    await stubApi('/resources', {json: []});
    await openPhone({...switches, location: 'blocked'});
    await captureState(
      `location blocked ${variant}`,
      /Open Settings|Abrir Config/,
    );
    await submitSearch(page, 'Eaton, OH');
    await captureState(`no results ${variant}`, /211/);
    await setSwitches({network: 'offline'});
    await captureState(
      `offline with nothing saved ${variant}`,
      /No saved|No hay sitios/,
    );
  });
}

test('locating and loading', async ({openPhone, stubApi, captureState}) => {
  await stubApi('/resources', 'pending');
  await openPhone({location: 'slow'});
  await captureState('locating', 'Finding your location');
  await captureState('loading', 'Looking for free food');
});

test('moving the map', async ({page, openPhone, stubApi, captureState}) => {
  await stubApi('/resources', {json: nearbyResources});
  await openPhone();
  await pressControl(page, '2 sites at this spot');
  await captureState('several sites at one point', 'Westside Supper');
  await pressControl(page, 'Close');
  await page.mouse.move(300, 660);
  await page.mouse.down();
  await page.mouse.move(160, 660, {steps: 4});
  await page.mouse.up();
  await captureState('search this area', 'Search this area');
  await page.mouse.wheel(0, 1800);
  await captureState('zoom in', 'Zoom in to see food sites');
});

test('clusters', async ({page, openPhone, stubApi, captureState}) => {
  await stubApi('/resources', {json: denseResources});
  await openPhone();
  await captureState('clusters', 'List · 500 sites');
  await pressControl(page, /sites\. Zoom in/);
  await captureState('expanded cluster', 'Search this area');
});

test('typed searches', async ({page, openPhone, stubApi, captureState}) => {
  await openPhone({location: 'denied'});
  await captureState('location denied', 'Allow location');
  await page.getByRole('searchbox').fill('Day');
  await captureState('completions', 'Dayton, OH');
  await submitSearch(page, 'Xyzzyville');
  await captureState('place not found', 'Check the spelling');
  await submitSearch(page, 'Ohio');
  await captureState('state', 'to see the sites there');
  await submitSearch(page, '12 Oak St, Dayton, OH 45402');
  await captureState('approximate match', /List · \d+ site/);
  await stubApi('/resources', {json: []});
  await pressControl(page, 'Meals', 'checkbox');
  await captureState('no results for these filters', 'Clear filters');
});

test('rural area', async ({page, openPhone, captureState}) => {
  await openPhone({position: 'ruralNevada'});
  await pressControl(page, 'Search within 47 mi');
  await captureState('no results at the limit', 'We looked within 47 mi');
});

test('location problems', async ({
  page,
  openPhone,
  setSwitches,
  captureState,
}) => {
  await openPhone({location: 'failing', position: 'london'});
  await captureState('location unavailable', 'Try again');
  await setSwitches({location: 'granted'});
  await pressControl(page, 'Try again');
  await captureState('outside the US', 'Type a US address');
});

test('offline', async ({openPhone, captureState}) => {
  await openPhone({
    network: 'offline',
    records: buildSavedRecords([pantry, schoolProgram]),
  });
  await captureState('offline', 'List · 2 sites');
});

test('landscape', async ({page, openPhone, stubApi, captureState}) => {
  await stubApi('/resources', {json: nearbyResources});
  await openPhone({device: 'smallPhone'});
  await page.setViewportSize({width: 844, height: 390});
  await captureState('landscape large phone', 'Closest to you first');
  await page.setViewportSize({width: 667, height: 375});
  await stubApi('/resources', {json: []});
  await pressControl(page, 'My location');
  await captureState('landscape small phone', 'No free food sites');
});

test('wide window', async ({page, stubApi, captureState}) => {
  await stubApi('/resources', {json: nearbyResources});
  await stubApi(`/resources/${pantry.id}`, {json: pantry});
  await page.clock.setFixedTime(NIGHT_TIME);
  await page.goto('/');
  await captureState('wide start', /type an address above/i);
  await page.getByRole('searchbox').fill('Day');
  await captureState('wide completions', 'Dayton, OH');
  await pressControl(page, 'Dayton, OH');
  await page.getByText(pantry.name).hover();
  await captureState('wide results', 'Closest to Dayton');
  await pressControl(page, 'Golden Years Lunch');
  await captureState('wide pin selects row', 'Seniors only');
  await pressControl(page, 'Open now', 'checkbox');
  await captureState('wide nothing open', 'Opens next');
  await page.goto(`/site/${pantry.id}`);
  await captureState('wide link', 'Directions');
});
