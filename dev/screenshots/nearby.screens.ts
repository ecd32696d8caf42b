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
    await pressControl(page, /^List.* 8 sit/);
    await captureState(`results ${variant}`, pantry.name);
    await page.getByText(LONG_NAME).evaluate(name => name.scrollIntoView());
    await captureState(`seniors and hours note ${variant}`, /Third Saturday/);
    await pressControl(page, /^(Language|Idioma)$/);
    await captureState(
      `language picker ${variant}`,
      /Any language|Cualquier idioma/,
    );
    await pressControl(page, /^(Close|Cerrar)$/);
    await setSwitches({clock: NIGHT_TIME});
    await pressControl(page, /Open now|Abierto ahora/, 'checkbox');
    await captureState(`opens next ${variant}`, /Opens next|Próximos en abrir/);
  });
}

test('day filter', async ({page, openPhone, stubApi, captureState}) => {
  await stubApi('/resources', {json: nearbyResources});
  await openPhone();
  await pressControl(page, 'List · 8 sites');
  await pressControl(page, 'Day');
  await captureState('day picker', 'Any day');
  await pressControl(page, /^Saturday/, 'radio');
  await captureState('call to check', 'Call to check');
});

test('result counts', async ({page, openPhone, stubApi, captureState}) => {
  await stubApi('/resources', {json: denseResources});
  await openPhone();
  await pressControl(page, 'List · 500 sites');
  await captureState('closest 500', 'These are the closest 500');
  await stubApi('/resources', 'pending');
  await submitSearch(page, 'Xenia, OH');
  await captureState('skeleton', 'Closest to Xenia');
  await stubApi('/resources', {json: []});
  await submitSearch(page, 'Eaton, OH');
  await captureState('empty', 'We looked within');
});

test('offline', async ({page, openPhone, captureState}) => {
  await openPhone({
    network: 'offline',
    records: buildSavedRecords([pantry, schoolProgram]),
  });
  await pressControl(page, 'List · 2 sites');
  await captureState('offline', 'Call 211');
});
