import {
  recordDownloads,
  sumGzippedCodeBytes,
  sumTransferredBytes,
} from './support/downloads';
import {expect, skipBasemap, test} from './websiteFixtures';

const MAX_BYTES_BEFORE_RESULTS = 350_000;
const MAX_BYTES_WITH_MAP = 830_000;

/** For each library, a string that survives minification. */
const SIGNATURE_BY_LAZY_LIBRARY = {
  'libphonenumber-js': 'country_calling_codes',
  'react-native-gesture-handler': '[react-native-gesture-handler]',
  'react-native-reanimated': '[Reanimated]',
  zod: '$ZodError',
};

function findLazyLibraries(downloads) {
  return Object.entries(SIGNATURE_BY_LAZY_LIBRARY)
    .filter(([, signature]) =>
      downloads.some(({body}) => body.includes(signature)),
    )
    .map(([library]) => library);
}

test('results appear within 350 kB, without the map library', async ({
  page,
  context,
  website,
}) => {
  await skipBasemap({context});
  const listDownloads = recordDownloads(page);

  await website.openMap();
  await website.showList();
  await expect(website.rows).toHaveCount(4);

  const downloads = await listDownloads();
  expect(sumTransferredBytes(downloads)).toBeLessThanOrEqual(
    MAX_BYTES_BEFORE_RESULTS,
  );
  expect(sumGzippedCodeBytes(downloads)).toBeLessThanOrEqual(
    MAX_BYTES_BEFORE_RESULTS,
  );
});

test('the page with its map stays under 830 kB @desktop', async ({
  page,
  website,
}) => {
  const listDownloads = recordDownloads(page);

  await website.openMap();
  await website.waitForBasemap();

  const downloads = await listDownloads();
  expect(downloads.map(({path}) => path)).toContainEqual(
    expect.stringContaining('maplibre-gl-worker'),
  );
  expect(sumTransferredBytes(downloads)).toBeLessThan(MAX_BYTES_WITH_MAP);
  expect(sumGzippedCodeBytes(downloads)).toBeLessThan(MAX_BYTES_WITH_MAP);
});

test('the form, gesture and animation libraries load only with their screens @phone', async ({
  page,
  website,
}) => {
  const listDownloads = recordDownloads(page);
  await website.openMap();
  await website.waitForBasemap();
  expect(findLazyLibraries(await listDownloads())).toEqual([]);

  await website.selectTab('Saved');
  await expect(website.getHeading('Saved')).toBeVisible();
  await website.selectTab('More');
  await website.getButton('Add a missing site').click();
  await expect(website.getButton('Send suggestion')).toBeVisible();

  expect(findLazyLibraries(await listDownloads())).toEqual(
    Object.keys(SIGNATURE_BY_LAZY_LIBRARY),
  );
});

test('scripts are served precompressed and immutable @phone', async ({
  page,
}) => {
  const script = page.waitForResponse(/\/assets\/website-.*\.js$/);

  await page.goto('/more');

  expect((await script).headers()).toMatchObject({
    'content-encoding': 'br',
    'cache-control': expect.stringContaining('immutable'),
  });
});
