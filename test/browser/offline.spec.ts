import {expect, test} from './websiteFixtures';

test.use({serviceWorkers: 'allow'});

test('an offline start shows the saved resources under the offline banner', async ({
  page,
  context,
  website,
  resources: {kitchen},
}) => {
  await website.saveResource(kitchen);
  await website.waitForServiceWorker();
  await context.setOffline(true);

  await page.goto('/');

  await expect(website.getVisibleText('You’re offline')).toBeVisible();
  await expect(website.markers).toHaveAccessibleName(kitchen.name);
  await website.waitForBasemap();
});

test('the service worker caches the app, and no search @phone', async ({
  page,
  website,
}) => {
  await website.openMap();
  await website.waitForServiceWorker();
  const search = page.waitForResponse(/\/resources\?/);
  await website.searchFor('45410');
  await search;

  const cachedPaths = await page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async name => (await caches.open(name)).keys()),
    );
    return requests.flat().map(({url}) => new URL(url).pathname);
  });

  expect(
    cachedPaths
      .filter(path => !/^\/(assets|icons)\/(?!admin)/.test(path))
      .sort(),
  ).toEqual(['/index.html', '/manifest.webmanifest']);
});

test('the website is installable @phone', async ({page, context, website}) => {
  await page.goto('/more');
  await website.waitForServiceWorker();
  const session = await context.newCDPSession(page);

  const {errors, manifest} = await session.send('Page.getAppManifest');

  expect(errors).toEqual([]);
  expect(manifest).toMatchObject({
    name: 'Free Food Finder',
    display: expect.stringMatching(/standalone/i),
  });
  expect(manifest.icons.map(({sizes}) => sizes)).toEqual(
    expect.arrayContaining(['192x192', '512x512']),
  );
  for (const {url} of manifest.icons) {
    await expect(await page.request.get(url)).toBeOK();
  }
});
