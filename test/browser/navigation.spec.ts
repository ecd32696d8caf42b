import {expect, skipBasemap, test} from './websiteFixtures';

test.beforeEach(skipBasemap);

test('back and forward move between the screens, with their URLs and titles', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.openMap();
  await website.showList();
  await website.rows.first().click();
  await expect(page).toHaveTitle('Eastside Pantry · Free Food Finder');

  await page.goBack();
  await expect(website.rows).toHaveCount(4);
  await expect(page).toHaveURL('/');
  await expect(page).toHaveTitle('Map · Free Food Finder');

  await page.goForward();
  await expect(website.getHeading(pantry.name)).toBeVisible();
  await expect(page).toHaveURL(`/site/${pantry.id}`);
});

test('back returns to the previous tab', async ({page, website}) => {
  await website.openMap();
  await website.selectTab('Saved');
  await expect(page).toHaveURL('/saved');
  await website.selectTab('More');
  await expect(page).toHaveURL('/more');

  await page.goBack();

  await expect(website.getHeading('Saved')).toBeVisible();
});

test('a reload keeps the screen @phone', async ({page, website}) => {
  await page.goto('/more');
  await website.getButton(/^Settings/).click();
  await expect(page).toHaveURL('/more/settings');

  await page.reload();

  await expect(website.getHeading('Settings')).toBeVisible();
});

test('the link of a resource opens on a first visit, with the map behind it', async ({
  page,
  website,
  resources,
}) => {
  await website.openResource(resources.kitchen);

  await website.getButton('Back').click();

  await expect(website.markers).toHaveCount(4);
  await expect(page).toHaveURL('/');
});

test('a search leaves no text or coordinates in the URL, title or history state @desktop', async ({
  page,
  website,
}) => {
  await website.openMap();

  await website.searchFor('45410');

  await expect(
    website.getVisibleText('Closest to Dayton, OH 45410'),
  ).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(
    await page.evaluate(
      () => document.title + JSON.stringify(window.history.state),
    ),
  ).not.toMatch(/45410|39\.7/);
});

test('a change of language sets the language of the document @desktop', async ({
  page,
  website,
}) => {
  await page.goto('/more');

  await website.getButton('Español').click();

  await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  await expect(page).toHaveTitle(/^Más/);
});

test('closing the tab with unsent changes asks first @desktop', async ({
  page,
  website,
  resources,
}) => {
  await website.openEditForm(resources.pantry);
  await page.getByRole('switch', {name: 'Not free'}).click();
  const dialog = page.waitForEvent('dialog');

  await page.close({runBeforeUnload: true});

  expect((await dialog).type()).toBe('beforeunload');
  await (await dialog).accept();
});

test('the back button of the browser asks before it discards a form @phone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.openEditForm(pantry);
  await page.getByRole('switch', {name: 'Not free'}).click();

  await page.goBack();
  await website.getButton('Keep editing').click();

  await expect(page.getByRole('switch', {name: 'Not free'})).toBeChecked();
  await expect(page).toHaveURL(`/site/${pantry.id}/edit`);
});
