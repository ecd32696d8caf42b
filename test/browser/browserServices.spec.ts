import {WebsitePage} from './support/WebsitePage';
import {expect, skipBasemap, test} from './websiteFixtures';

test.beforeEach(skipBasemap);

function readClipboard(page) {
  return page.evaluate(() => navigator.clipboard.readText());
}

test('Share opens the share sheet of the browser @phone', async ({
  page,
  website,
  resources,
}) => {
  await page.addInitScript(() => {
    navigator.share = async content => {
      window.sharedContent = content;
    };
  });
  await website.openResource(resources.pantry);

  await website.getButton('Share').click();

  await expect
    .poll(() => page.evaluate(() => window.sharedContent?.text))
    .toContain('12 Oak St');
});

test('Share copies the text where the browser has no share sheet @phone', async ({
  page,
  server,
  website,
  resources: {pantry},
}) => {
  await page.addInitScript(() => delete Navigator.prototype.share);
  await website.openResource(pantry);

  await website.getButton('Share').click();

  await expect(page.getByRole('log')).toContainText('Copied');
  expect(await readClipboard(page)).toContain(
    `${server.url}/site/${pantry.id}`,
  );
});

test('the phone number and the e-mail address have copy buttons @desktop', async ({
  page,
  website,
  resources,
}) => {
  await website.openResource(resources.pantry);

  await website.getButton('Copy phone number').click();
  await expect.poll(() => readClipboard(page)).toBe('(937) 555-0123');

  await website.getButton('Copy e-mail address').click();
  await expect.poll(() => readClipboard(page)).toBe('hello@example.org');
});

test('a button removes a resource from Saved @desktop', async ({
  website,
  resources: {pantry},
}) => {
  await website.saveResource(pantry);
  await website.selectTab('Saved');

  await website.getButton(`Remove ${pantry.name}`).click();

  await expect(website.getVisibleText('No saved sites yet')).toBeVisible();
});

test('a swipe removes a resource from Saved @phone', async ({
  page,
  website,
  resources: {pantry},
}) => {
  await website.saveResource(pantry);
  await page.goto('/saved');
  const {y} = await website.getVisibleText(pantry.name).boundingBox();

  await page.mouse.move(300, y);
  await page.mouse.down();
  await page.mouse.move(20, y, {steps: 10});
  await page.mouse.up();

  await expect(website.getVisibleText('No saved sites yet')).toBeVisible();
});

test('a search works in a browser that blocks storage @phone', async ({
  page,
  website,
}) => {
  await page.addInitScript(() =>
    Object.defineProperty(window, 'localStorage', {
      get() {
        throw new DOMException('Access is denied', 'SecurityError');
      },
    }),
  );

  await page.goto('/');

  await expect(website.markers).toHaveCount(4);
});

test.describe('two tabs @phone', () => {
  test('keep the resources that each one saves', async ({
    page,
    context,
    website,
    resources: {pantry, kitchen},
  }) => {
    const otherTab = new WebsitePage(await context.newPage());
    await website.openResource(pantry);

    await otherTab.saveResource(kitchen);
    await website.getButton('Save').click();

    await page.goto('/saved');
    await expect(website.getVisibleText(pantry.name)).toBeVisible();
    await expect(website.getVisibleText(kitchen.name)).toBeVisible();
  });

  test('keep the drafts that each one stores', async ({
    page,
    context,
    website,
    resources: {pantry, kitchen},
  }) => {
    await context.route('/suggestions', route => route.abort());
    const otherTab = new WebsitePage(await context.newPage());
    await website.openEditForm(pantry);
    await otherTab.openEditForm(kitchen);

    await otherTab.submitNote();
    await website.submitNote();

    await page.goto('/more/suggestions');
    await expect(website.getVisibleText(pantry.name)).toBeVisible();
    await expect(website.getVisibleText(kitchen.name)).toBeVisible();
  });

  test('show a change by the other one without a reload', async ({
    page,
    context,
    website,
    resources: {kitchen},
  }) => {
    await page.goto('/saved');
    await expect(website.getVisibleText('No saved sites yet')).toBeVisible();

    await new WebsitePage(await context.newPage()).saveResource(kitchen);

    await expect(website.getVisibleText(kitchen.name)).toBeVisible();
  });
});
