import {expect, test} from './websiteFixtures';

const OHIO_ARCHIVE = {
  isAvailable: true,
  bounds: [-85, 38, -80, 42],
  minZoom: 0,
  maxZoom: 14,
};

test('a row highlights its pin @desktop', async ({
  website,
  resources: {kitchen},
}) => {
  await website.openMap();

  await website.rows.filter({hasText: kitchen.name}).hover();

  await expect(website.getMarker(kitchen)).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a pin highlights its row @desktop', async ({
  website,
  resources: {kitchen},
}) => {
  await website.openMap();

  await website.getMarker(kitchen).click();

  await expect(website.rows.filter({hasText: kitchen.name})).toHaveCSS(
    'border-top-color',
    'rgb(255, 127, 80)',
  );
});

test('a press on the ground closes the callout @phone', async ({
  website,
  resources: {pantry},
}) => {
  await website.openMap();
  await website.waitForBasemap();
  await website.getMarker(pantry).tap();
  await expect(website.getCallout(pantry)).toBeVisible();

  await website.mapCanvas.tap({position: {x: 40, y: 600}});

  await expect(website.getCallout(pantry)).toBeHidden();
});

test('the callout of a pin near the edge stays inside the map @phone', async ({
  website,
  resources: {truck},
}) => {
  await website.openMap();

  await website.getMarker(truck).tap();

  await expect(website.getCallout(truck)).toBeInViewport({ratio: 1});
});

test('a drag that starts on a pin pans the map and opens no callout @desktop', async ({
  page,
  website,
  resources: {kitchen},
}) => {
  await website.openMap();
  await website.waitForBasemap();
  const {x, y} = await website.getMarker(kitchen).boundingBox();

  await website.getMarker(kitchen).hover();
  await page.mouse.down();
  await page.mouse.move(x + 400, y, {steps: 4});
  await expect
    .poll(async () => (await website.getMarker(kitchen).boundingBox()).x)
    .toBeGreaterThan(x + 300);
  await page.mouse.up();

  await expect(website.getButton('Search this area')).toBeVisible();
  await expect(website.getCallout(kitchen)).toBeHidden();
});

test('zooming far out asks to zoom in @phone', async ({website}) => {
  await website.openMap();
  await website.waitForBasemap();

  await website.getButton('Zoom out').click({clickCount: 6});

  await expect(
    website.getVisibleText('Zoom in to see food sites'),
  ).toBeVisible();
});

test('no request holds a coordinate with more than 3 decimals @phone', async ({
  page,
  website,
}) => {
  const queryStrings = [];
  page.on('request', request =>
    queryStrings.push(new URL(request.url()).search),
  );
  const localitiesRequest = page.waitForRequest(
    /\/geocode\/localities\?bbox=-84/,
  );

  await website.openMap();
  await localitiesRequest;

  expect(
    queryStrings.filter(queryString => /\.\d{4}/.test(queryString)),
  ).toEqual([]);
});

test('a tile archive is read from the server and credited @phone', async ({
  page,
  website,
}) => {
  await page.route('/basemap', route => route.fulfill({json: OHIO_ARCHIVE}));
  const tileRequest = page.waitForRequest(/\/basemap\/12\/\d+\/\d+\.mvt$/);

  await website.openMap();

  await tileRequest;
  await expect(page.getByRole('link', {name: 'OpenStreetMap'})).toBeVisible();
});

test('the pins work when the map library cannot be downloaded @phone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await page.route(/maplibre/i, route => route.abort());
  const failure = page.waitForEvent('requestfailed', request =>
    /maplibre/i.test(request.url()),
  );
  await website.openMap();
  await failure;

  await website.getMarker(pantry).tap();
  await website.getCallout(pantry).tap();

  await expect(website.getHeading(pantry.name)).toBeVisible();
});

test('without WebGL the list works alone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await page.addInitScript(() => {
    HTMLCanvasElement.prototype.getContext = () => null;
  });

  await page.goto('/');

  await expect(website.rows).toHaveCount(4);
  await expect(website.markers).toHaveCount(0);
  await website.rows.first().click();
  await expect(website.getHeading(pantry.name)).toBeVisible();
});
