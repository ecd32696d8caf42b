import {
  buildSuggestion,
  buildSuggestionRecords,
} from '../../test/suggestionFactories';
import {expect, test} from './fixtures';
import {
  closedMealSite,
  LONG_NAME,
  pantry,
  schoolProgram,
  VARIANTS,
} from './sampleResources';

const path = '/more/suggestions';

const pendingSuggestion = buildSuggestion({
  localId: 'pending',
  serverId: 's_1',
  state: 'pending',
  original: {...pantry, name: 'Fresh Route Truck'},
  changes: {
    hours: [{day: 2, open: '09:00', close: '14:00'}, ...pantry.hours.slice(1)],
  },
  createdAt: '2027-01-09T15:00:00Z',
  updatedAt: '2027-01-09T15:00:00Z',
});

const records = buildSuggestionRecords([
  buildSuggestion(),
  pendingSuggestion,
  buildSuggestion({
    localId: 'accepted',
    state: 'accepted',
    original: {...schoolProgram, phone: undefined},
    changes: {phone: '+19375550188'},
    createdAt: '2027-01-05T15:00:00Z',
    updatedAt: '2027-01-06T15:00:00Z',
  }),
  buildSuggestion({
    localId: 'rejected',
    state: 'rejected',
    original: closedMealSite,
    changes: {},
    flags: ['not_free'],
    note: 'They asked for two dollars.',
    createdAt: '2027-01-02T15:00:00Z',
    updatedAt: '2027-01-03T15:00:00Z',
  }),
  buildSuggestion({
    localId: 'withdrawn',
    state: 'withdrawn',
    resourceId: undefined,
    original: undefined,
    changes: {name: LONG_NAME, type: 'pantry', address: pantry.address},
    createdAt: '2026-12-20T15:00:00Z',
    updatedAt: '2026-12-21T15:00:00Z',
  }),
]);

test.beforeEach(async ({stubApi}) => {
  await stubApi('/suggestions', {json: []}, 'GET');
  await stubApi('/suggestions', 'failed', 'POST');
});

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`list ${variant}`, async ({page, openPhone, captureScreen}) => {
    await openPhone({...switches, path, records});
    await expect(page.getByText(/^(Draft|Borrador)$/)).toBeVisible();
    await captureScreen();

    await page
      .getByRole('group', {name: LONG_NAME})
      .evaluate(element => element.scrollIntoView());
    await captureScreen(`list end ${variant}`);
  });
}

test('empty', async ({page, openPhone, captureScreen}) => {
  await openPhone({path});
  await expect(
    page.getByRole('heading', {name: 'No suggestions yet'}),
  ).toBeVisible();
  await captureScreen();
});

test('sending', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi('/suggestions', 'pending', 'POST');
  await openPhone({path, records});
  await expect(page.getByText('Sending…')).toBeVisible();
  await captureScreen();
});

test('refused drafts', async ({page, openPhone, captureScreen}) => {
  await openPhone({
    path,
    records: buildSuggestionRecords([
      buildSuggestion({failure: {reason: 'rateLimited'}}),
      buildSuggestion({
        localId: 'invalid',
        original: schoolProgram,
        changes: {phone: null, languages: ['es']},
        failure: {reason: 'invalid'},
      }),
    ]),
  });
  await expect(page.getByText('try tomorrow')).toBeVisible();
  await captureScreen();

  await page.getByRole('button', {name: 'Delete: Eastside Pantry'}).click();
  await captureScreen('delete prompt');
});

test('withdraw prompt', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi('/suggestions/s_1/withdraw', {
    status: 409,
    json: {code: 'already_reviewed'},
  });
  await openPhone({path, records});
  await page.getByRole('button', {name: 'Withdraw'}).click();
  await captureScreen();

  await stubApi(
    '/suggestions',
    {json: [{...pendingSuggestion, state: 'accepted'}]},
    'GET',
  );
  await page.getByRole('button', {name: 'Withdraw suggestion'}).click();
  await expect(page.getByText('In review')).toBeHidden();
  await captureScreen('withdrawal after review');
});

test('refresh failed', async ({
  page,
  openPhone,
  setSwitches,
  stubApi,
  captureScreen,
}) => {
  await stubApi('/suggestions', 'failed');
  await openPhone({path, records});
  await expect(page.getByRole('button', {name: 'Try again'})).toBeVisible();
  await captureScreen();

  await setSwitches({network: 'offline'});
  await expect(page.getByText('We’ll send drafts')).toBeVisible();
  await captureScreen('offline');
});

test('missing draft', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: `${path}/deleted/edit`});
  await expect(
    page.getByRole('button', {name: 'See my suggestions'}),
  ).toBeVisible();
  await captureScreen();
});

test('tablet', async ({page, openPhone, captureScreen}) => {
  await openPhone({path, records, device: 'tablet'});
  await expect(page.getByText('Draft', {exact: true})).toBeVisible();
  await captureScreen();
});
