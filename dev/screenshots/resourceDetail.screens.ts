import type {Resource} from '../../app/common/resource';
import {buildResource} from '../../test/factories';
import {expect, test} from './fixtures';
import {
  closedMealSite,
  LONG_NAME,
  pantry,
  schoolProgram,
  VARIANTS,
} from './sampleResources';

const RESOURCE_PATH = /^\/resources\/r_/;

const STATES: Record<string, Resource> = {
  'fewest fields': buildResource({
    type: 'other',
    address: {line1: '', city: '', state: 'OH', zip: ''},
    phone: undefined,
    hours: [],
    languages: [],
    services: [],
    isVerified: false,
  }),
  'hours unknown': {
    ...pantry,
    hours: [],
    hoursNote: 'Every other Tuesday, 9am-11am',
  },
  'out of season': {
    ...schoolProgram,
    season: {startDate: '2027-06-07', endDate: '2027-08-10'},
  },
  'temporarily closed': {
    ...pantry,
    closures: [{startDate: '2027-01-11', endDate: '2027-01-20'}],
  },
  'not checked for over a year': {...pantry, lastVerified: '2025-03-02'},
  'reported closed': closedMealSite,
  'long name': {...pantry, name: LONG_NAME},
};

for (const [name, resource] of Object.entries(STATES)) {
  test(name, async ({page, openPhone, stubApi, captureScreen}) => {
    await stubApi(RESOURCE_PATH, {json: resource});
    await openPhone({path: `/site/${resource.id}`});
    await expect(
      page.getByRole('heading', {name: resource.name}),
    ).toBeVisible();
    await captureScreen();
  });
}

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`every field ${variant}`, async ({
    page,
    openPhone,
    stubApi,
    captureScreen,
  }) => {
    await stubApi(RESOURCE_PATH, {json: pantry});
    await openPhone({path: '/site/r_1', ...switches});
    await expect(page.getByRole('heading', {name: pantry.name})).toBeVisible();
    await captureScreen();
    await page.getByText(/Sample data/).scrollIntoViewIfNeeded();
    await captureScreen(`every field ${variant} scrolled`);
  });
}

test('loading', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi(RESOURCE_PATH, 'pending');
  await openPhone({path: '/site/r_1'});
  await expect(page.getByText('Site details')).toBeVisible();
  await captureScreen();
});

test('not found', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/site/unknown'});
  await expect(page.getByText('Find food nearby')).toBeVisible();
  await captureScreen();
});

test('offline', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/site/r_1', network: 'offline'});
  await expect(page.getByText(/will load when/)).toBeVisible();
  await captureScreen();
});

test('copied notice', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi(RESOURCE_PATH, {json: pantry});
  await openPhone({path: '/site/r_1', otherApps: 'missing'});
  await page.getByRole('button', {name: 'Call', exact: true}).click();
  await expect(page.getByText(/so we copied/).first()).toBeVisible();
  await captureScreen();
});

test('unexpected error', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi(RESOURCE_PATH, {json: {...pantry, timeZone: 'Invalid/Zone'}});
  await openPhone({path: '/site/r_1'});
  await expect(page.getByText('Try again')).toBeVisible();
  await captureScreen();
});
