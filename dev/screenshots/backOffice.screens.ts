import {DAYTON, TEST_TIME} from '../../test/factories';
import {
  importSummary,
  MODERATOR,
  queueGroups,
  resources,
  revisions,
  runningJob,
} from './backOfficeSamples';
import {expect, test} from './fixtures';
import {pantry} from './sampleResources';

const API = '/admin/api';
/** Every route of the back office but the session. */
const DATA_ROUTES = /^\/admin\/api\/(?!session)/;

/** `text` appears when the screen has loaded. */
const SCREENS = [
  {name: 'review edit', path: 'review/edit', text: 'Note from the sender'},
  {name: 'review report', path: 'review/report', text: 'Accepting closes'},
  {name: 'review address', path: 'review/address', text: 'The pin is at'},
  {name: 'review new site', path: 'review/new-site', text: 'already be listed'},
  {name: 'queue', path: 'review', text: '2 suggestions'},
  {name: 'listings', path: 'listings', text: 'Hilltop'},
  {name: 'listing', path: 'listings/r_1', text: 'Changed by ana'},
  {name: 'edit listing', path: 'listings/r_1/edit', text: 'Name and address'},
  {name: 'new listing', path: 'new-listing', text: 'Name and address'},
  {name: 'calls', path: 'calls', text: 'Lincoln'},
  {name: 'data', path: 'data', text: 'Choose a file'},
];
const DATA_SCREENS = SCREENS.filter(
  ({name}) => !/report|address|new/.test(name),
);

const VARIANTS = {
  light: {},
  dark: {colorScheme: 'dark'},
  narrow: {viewport: {width: 360, height: 740}},
} as const;

function buildError(statusCode: number, code: string) {
  return {status: statusCode, json: {statusCode, code, message: code}};
}

function buildPage(items: unknown[]) {
  return {json: {items, hasNextPage: items.length > 2}};
}

test.beforeEach(async ({page, stubApi}) => {
  await page.clock.setSystemTime(TEST_TIME);
  await stubApi(`${API}/session`, {json: MODERATOR});
  await stubApi(`${API}/suggestions`, {
    json: {items: queueGroups, counts: {all: 5, flagged: 1, new: 1}},
  });
  for (const {resource, suggestions} of queueGroups) {
    for (const suggestion of suggestions) {
      const current = resource && {resource, version: 1, correctedFields: []};
      await stubApi(`${API}/suggestions/${suggestion.serverId}`, {
        json: {suggestion, current},
      });
    }
  }
  await stubApi('/geocode', {
    json: {...DAYTON, label: 'Dayton, OH 45402', precision: 'zip'},
  });
  await stubApi(`${API}/duplicates`, {json: [pantry]});
  await stubApi(`${API}/resources`, buildPage(resources));
  await stubApi(`${API}/call-list`, buildPage(resources.slice(0, 3)));
  await stubApi(`${API}/resources/r_1`, {
    json: {resource: pantry, version: 3, correctedFields: ['hours']},
  });
  await stubApi(`${API}/resources/r_1/revisions`, buildPage(revisions));
  await stubApi(`${API}/imports/latest`, {json: {}});
});

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(() => {
    test.use(options);
    test(variantName, async ({page, captureScreen}) => {
      test.slow();
      for (const {name, path, text} of SCREENS) {
        await page.goto(`/admin/${path}`);
        await expect(page.getByRole('main')).toContainText(text);
        await expect(
          page.getByRole('button', {name: 'Reject', disabled: true}),
        ).toBeHidden();
        await captureScreen(`${variantName} ${name}`);
      }
    });
  });
}

test('loading', async ({page, stubApi, captureScreen}) => {
  await stubApi(DATA_ROUTES, 'pending');
  for (const {name, path} of DATA_SCREENS) {
    await page.goto(`/admin/${path}`);
    await expect(
      page.getByRole('main').getByRole('progressbar').first(),
    ).toBeVisible();
    await captureScreen(`loading ${name}`);
  }
});

test('error', async ({page, stubApi, captureScreen}) => {
  await stubApi(DATA_ROUTES, 'failed');
  for (const {name, path} of DATA_SCREENS) {
    await page.goto(`/admin/${path}`);
    await expect(page.getByRole('main')).toContainText('We couldn’t load');
    await captureScreen(`error ${name}`);
  }
});

test('empty', async ({page, stubApi, captureScreen}) => {
  await stubApi(
    /^\/admin\/api\/.*(suggestions|resources|call-list|revisions)$/,
    {
      json: {items: [], counts: {all: 0, flagged: 0, new: 0}},
    },
  );
  for (const [path, text] of [
    ['review', 'Nothing to review'],
    ['listings', 'No listings yet'],
    ['listings/r_1', 'Nothing has changed'],
    ['calls', 'No one to call'],
    ['unknown-page', 'Page not found'],
  ]) {
    await page.goto(`/admin/${path}`);
    await page.getByRole('main').getByText(text).scrollIntoViewIfNeeded();
    await captureScreen(`empty ${path}`);
  }
});

test('login', async ({page, stubApi, captureScreen}) => {
  await stubApi(`${API}/session`, buildError(401, 'unauthorized'));
  await stubApi(`${API}/login`, buildError(401, 'invalid_credentials'));
  await page.goto('/admin');
  await expect(page.getByLabel('E-mail')).toBeFocused();
  await captureScreen();

  await page.getByLabel('E-mail').fill(MODERATOR.email);
  await page.getByLabel('Password').fill('wrong password');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('main')).toContainText('is wrong');
  await captureScreen('login refused');
});

test('review steps', async ({page, stubApi, captureScreen}) => {
  await stubApi(/\/accept$/, buildError(409, 'resource_changed'));
  await page.goto('/admin/review/edit');
  await page.getByRole('button', {name: 'Edit first'}).click();
  await captureScreen('step correction');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('checkbox', {name: 'E-mail'}).click();
  await page.getByRole('button', {name: 'Accept'}).click();
  await expect(page.getByText('Load the latest version')).toBeVisible();
  await captureScreen('step conflict');

  await page.goto('/admin/review/address');
  await page.getByRole('button', {name: 'Accept'}).click();
  await captureScreen('step pin unconfirmed');
});

test('listing steps', async ({page, captureScreen}) => {
  await page.goto('/admin/listings/r_1');
  await page.getByText('Phone · after').scrollIntoViewIfNeeded();
  await captureScreen('step history');

  await page.getByRole('button', {name: 'Close site'}).click();
  await captureScreen('step close prompt');

  await page.getByRole('button', {name: 'Cancel'}).click();
  await page.getByRole('button', {name: 'Account'}).click();
  await captureScreen('step account');
});

test('import', async ({page, stubApi, captureScreen}) => {
  const massClosure = {closedCount: 96, requiresClosureConfirmation: true};
  const jobs = {
    running: {},
    checked: {state: 'checked', summary: importSummary},
    'mass closure': {
      state: 'checked',
      summary: {...importSummary, ...massClosure},
    },
    finished: {state: 'imported', summary: {...importSummary, isDryRun: false}},
    refused: {
      state: 'failed',
      errorMessage:
        'The file needs a column for the site’s name. Columns found: Agency, Town.',
    },
  };
  for (const [name, job] of Object.entries(jobs)) {
    await stubApi(`${API}/imports/latest`, {
      json: {job: {...runningJob, ...job}},
    });
    await page.goto('/admin/data');
    await expect(page.getByRole('main')).toContainText(runningJob.fileName);
    await captureScreen(`import ${name}`);
  }
});
