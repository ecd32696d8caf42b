import {expect, test} from './websiteFixtures';

test('acceptance check 1: a first launch centers the map on the user and shows pins', async ({
  page,
  website,
}) => {
  await page.goto('/');

  await expect(website.markers).toHaveCount(4);
  const map = await website.mapCanvas.boundingBox();
  const user = await page
    .getByRole('img', {name: 'Your location'})
    .boundingBox();
  expect(user.x + user.width / 2).toBeCloseTo(map.x + map.width / 2, -1);
  expect(user.y + user.height / 2).toBeCloseTo(map.y + map.height / 2, -1);
});

test.describe(() => {
  test.use({permissions: []});

  test('acceptance check 2: denied location shows the US overview and the banner, and focuses the search field', async ({
    page,
    website,
  }) => {
    const localitiesRequest = page.waitForRequest(/\/geocode\/localities/);

    await page.goto('/');

    await expect(website.getVisibleText('Location is off')).toBeVisible();
    const {searchParams} = new URL((await localitiesRequest).url());
    const [west, south, east, north] = searchParams
      .get('bbox')
      .split(',')
      .map(Number);
    expect(west).toBeLessThan(-124);
    expect(east).toBeGreaterThan(-68);
    expect(south).toBeLessThan(26);
    expect(north).toBeGreaterThan(48);
    await expect(website.searchField).toBeFocused();
  });
});

test('acceptance check 3: a ZIP code moves the map and sorts the list by distance from it', async ({
  page,
  website,
  resources,
}) => {
  await website.openMap();

  await website.searchFor('45410');

  await expect(page.getByRole('img', {name: 'Search center'})).toBeVisible();
  await website.showList();
  await expect(website.rows.nth(0)).toContainText(resources.truck.name);
  await expect(website.rows.nth(1)).toContainText(resources.school.name);
});

test('acceptance check 4: a pin opens its callout, which opens a detail with every field', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.openMap();

  await website.getMarker(pantry).click();
  await expect(website.getCallout(pantry)).toContainText(
    /Eastside Pantry.*0\.4 mi/,
  );
  await website.getCallout(pantry).click();

  await expect(website.getHeading(pantry.name)).toBeVisible();
  await expect(page).toHaveURL(`/site/${pantry.id}`);
  for (const text of [
    'Food pantry',
    '12 Oak St, Dayton, OH 45402',
    '9 AM – 1 PM',
    'Use the side door',
    '(937) 555-0123',
    'hello@example.org',
    'example.org',
    'English, Spanish',
    'Groceries',
    'Anyone. No ID needed.',
    'Checked Dec 14, 2026',
  ]) {
    await expect(website.getVisibleText(text)).not.toHaveCount(0);
  }
});

test('acceptance check 5: the address opens Google Maps directions to the coordinates', async ({
  website,
  resources: {pantry},
}) => {
  await website.openResource(pantry);

  await website.getVisibleText('12 Oak St, Dayton').click();

  await expect
    .poll(() => website.externalUrls)
    .toEqual([
      'https://www.google.com/maps/dir/?api=1&destination=39.7647,-84.1916',
    ]);
});

test('acceptance check 6: a resource without e-mail has no such row, and its phone opens the dialer', async ({
  website,
  resources: {kitchen},
}) => {
  await website.openResource(kitchen);

  await website.getVisibleText('(937) 555-0145').click();

  await expect.poll(() => website.externalUrls).toEqual(['tel:+19375550145']);
  await expect(website.getVisibleText('E-mail')).toHaveCount(0);
});

test('acceptance check 7: "Open now" keeps only the open resources, an overnight one included', async ({
  page,
  website,
  resources: {pantry, kitchen},
}) => {
  await website.openMap();
  await website.showList();
  await expect(website.rows).toHaveCount(4);

  await page.getByRole('checkbox', {name: 'Open now'}).click();

  await expect(website.rows).toHaveText([
    new RegExp(pantry.name),
    new RegExp(kitchen.name),
  ]);
});
