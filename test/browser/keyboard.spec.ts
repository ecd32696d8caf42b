import {expect, test} from './websiteFixtures';

test('the arrow keys pick a pin, and Tab reaches its callout', async ({
  page,
  website,
  resources: {pantry, kitchen},
}) => {
  await website.openMap();
  await website.waitForBasemap();
  await website.tabTo(website.getMarker(pantry));
  const initialBox = await website.getMarker(pantry).boundingBox();

  await page.keyboard.press('ArrowRight');
  await page.keyboard.press('Enter');
  await expect(website.getCallout(kitchen)).toBeVisible();
  expect(await website.getMarker(pantry).boundingBox()).toEqual(initialBox);
  await page.keyboard.press('Tab');
  await page.keyboard.press('Enter');

  await expect(website.getHeading(kitchen.name)).toBeVisible();
  await expect(page.getByRole('heading').first()).toBeFocused();
});

test('the arrow keys pan the focused map @phone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.openMap();
  await website.waitForBasemap();
  await website.tabTo(website.mapCanvas);
  const {x} = await website.getMarker(pantry).boundingBox();

  await page.keyboard.press('ArrowLeft');

  await expect
    .poll(async () => (await website.getMarker(pantry).boundingBox()).x)
    .toBeGreaterThan(x);
});

test('a focused pin moves out from under the search field @phone', async ({
  page,
  context,
  website,
  resources: {pantry},
}) => {
  await context.setGeolocation({
    latitude: pantry.lat - 0.042,
    longitude: pantry.lng,
  });
  await website.openMap();
  const isUnderSearchField = async () =>
    (await website.getMarker(pantry).boundingBox()).y < 60;
  await expect.poll(isUnderSearchField).toBe(true);
  await website.tabTo(website.markers.first());

  await page.keyboard.press('ArrowLeft');

  await expect.poll(isUnderSearchField).toBe(false);
});

test('Escape closes the callout and returns the focus to its pin @phone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.openMap();
  await website.getMarker(pantry).press('Enter');
  await website.tabTo(website.getCallout(pantry));

  await page.keyboard.press('Escape');

  await expect(website.getCallout(pantry)).toBeHidden();
  await expect(website.getMarker(pantry)).toBeFocused();
});

test('the focus moves to the heading of a new screen, and back to the row that opened it', async ({
  page,
  website,
  resources: {kitchen},
}) => {
  await website.openMap();
  await website.showList();
  const row = website.rows.filter({hasText: kitchen.name});
  await website.tabTo(row);

  await page.keyboard.press('Enter');
  await expect(website.getHeading(kitchen.name)).toBeVisible();
  await expect(page.getByRole('heading').first()).toBeFocused();

  await page.goBack();
  await expect(row).toBeFocused();
});

test('Space toggles a focused filter, which has a visible ring @phone', async ({
  page,
  website,
}) => {
  await website.openMap();
  const chip = page.getByRole('checkbox', {name: 'Groceries'});
  await website.tabTo(chip);

  await page.keyboard.press('Space');

  await expect(chip).toBeChecked();
  await expect(chip).toHaveCSS('outline-style', 'solid');
});

test('the controls of an inactive tab cannot take the focus @phone', async ({
  page,
  website,
}) => {
  await website.openMap();
  await page.getByRole('tab', {name: 'Map'}).press('ArrowRight');

  await page.keyboard.press('Space');

  await expect(website.getHeading('Saved')).toBeVisible();
  await expect(page.locator('input')).toBeHidden();
});

test('Escape closes a sheet and returns the focus to its chip @desktop', async ({
  page,
  website,
}) => {
  await website.openMap();
  await website.getButton('Day').press('Enter');
  await website.tabTo(page.getByRole('radio', {name: 'Any day'}));

  await page.keyboard.press('Escape');

  await expect(website.getButton('Day')).toBeFocused();
});

test('a suggestion can be sent with the keyboard alone @desktop', async ({
  page,
  website,
  resources,
}) => {
  await website.openResource(resources.pantry);

  await website.tabTo(website.getButton('Suggest an Edit'));
  await page.keyboard.press('Enter');
  await expect(website.getHeading('Suggest an edit')).toBeFocused();
  await website.tabTo(page.getByRole('switch', {name: 'Not free'}));
  await page.keyboard.press('Space');
  await website.tabTo(website.getButton('Send suggestion'));
  await page.keyboard.press('Enter');

  await expect(website.getHeading('Suggestion sent')).toBeVisible();
});
