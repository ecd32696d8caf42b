import {expect, test} from './websiteFixtures';

function readInstallId(page) {
  return page.evaluate(
    () =>
      JSON.parse(localStorage.getItem('free-food-finder:settings/current'))
        ?.data.installId,
  );
}

test('acceptance check 8: a 4-digit ZIP code shows a field error and sends nothing', async ({
  page,
  website,
  resources,
}) => {
  const methods = new Set();
  page.on('request', request => methods.add(request.method()));
  await website.openEditForm(resources.pantry);

  await page.getByRole('textbox', {name: 'ZIP code'}).fill('4540');
  await website.getButton('Send suggestion').click();

  await expect(website.getVisibleText('Use 5 digits')).toBeVisible();
  await expect(page.getByRole('textbox', {name: 'ZIP code'})).toBeFocused();
  expect([...methods]).toEqual(['GET']);
});

test('acceptance check 10: withdrawing a pending suggestion calls the server and shows it as withdrawn', async ({
  page,
  website,
  resources,
}) => {
  await website.openEditForm(resources.pantry);
  await website.submitNote();
  await page.goto('/more/suggestions');
  const withdrawal = page.waitForResponse(/\/suggestions\/.+\/withdraw$/);

  await website.getButton(/^Withdraw/).click();
  await website.getButton('Withdraw suggestion').click();

  expect((await withdrawal).status()).toBe(200);
  await expect(website.getVisibleText('Withdrawn')).toBeVisible();
});

test('acceptance check 12: clearing all data empties Saved and My suggestions, and creates a new installId', async ({
  page,
  website,
  resources,
}) => {
  await page.route('/suggestions', route => route.abort());
  await website.saveResource(resources.pantry);
  await website.getButton('Suggest an Edit').click();
  await website.submitNote();
  const previousInstallId = await readInstallId(page);
  await page.goto('/more/settings');

  await website.getButton('Clear all my data').click();
  await website.getButton('Clear everything').click();

  await expect(page.getByRole('log')).toContainText('Your data was cleared.');
  await page.goto('/saved');
  await expect(website.getVisibleText('No saved sites yet')).toBeVisible();
  await page.goto('/more/suggestions');
  await expect(website.getVisibleText('No suggestions yet')).toBeVisible();
  const installId = await readInstallId(page);
  expect(installId).toHaveLength(36);
  expect(installId).not.toBe(previousInstallId);
});

test.describe(() => {
  test.use({serviceWorkers: 'allow'});

  test('acceptance check 9: a suggestion made offline is a draft, and becomes pending on reconnection', async ({
    page,
    context,
    website,
    resources,
  }) => {
    await website.openEditForm(resources.pantry);
    await website.waitForServiceWorker();
    await context.setOffline(true);

    await website.submitNote();
    await expect(website.getHeading('Saved to send later')).toBeVisible();
    await website.getButton('See my suggestions').click();
    await expect(page.getByText('Draft', {exact: true})).toBeVisible();
    await context.setOffline(false);

    await expect(website.getVisibleText('In review')).toBeVisible();
  });

  test('acceptance check 11: a saved resource opens from the cache while offline', async ({
    page,
    context,
    website,
    resources: {pantry},
  }) => {
    await website.saveResource(pantry);
    await website.waitForServiceWorker();
    await context.setOffline(true);

    await page.goto('/');
    await website.selectTab('Saved');
    await website.getButton(/^Eastside Pantry .*Food pantry/).click();

    await expect(website.getHeading(pantry.name)).toBeVisible();
    await expect(website.getVisibleText('(937) 555-0123')).toBeVisible();
  });
});
