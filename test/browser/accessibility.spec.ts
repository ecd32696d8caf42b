import {
  expect,
  findAccessibilityViolations,
  skipBasemap,
  test,
} from './websiteFixtures';

/** Checks the screen once `landmark` shows that it has rendered. */
async function expectNoViolations(landmark) {
  await expect(landmark).toBeVisible();
  expect
    .soft(
      await findAccessibilityViolations(landmark.page()),
      `Screen with ${landmark}`,
    )
    .toEqual([]);
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`WCAG 2.2 AA in the ${colorScheme} theme`, () => {
    test.use({colorScheme});
    test.beforeEach(skipBasemap);

    test('holds on the map, the list and their pickers', async ({
      page,
      website,
      resources: {pantry},
    }) => {
      await page.context().unrouteAll();
      await website.openMap();
      await website.waitForBasemap();
      await website.getMarker(pantry).click();
      await expectNoViolations(website.getCallout(pantry));

      await website.showList();
      await expectNoViolations(website.rows.first());

      for (const name of ['Day', 'Language']) {
        await website.getButton(name).click();
        await expectNoViolations(page.getByRole('dialog'));
        await website.getButton('Close').click();
      }

      await website.getButton(/^Handout/).click();
      await expectNoViolations(website.getButton('Print'));
    });

    test('holds without location, on completions and with no results', async ({
      page,
      context,
      website,
    }) => {
      await context.clearPermissions();
      await page.goto('/');
      await expectNoViolations(website.getVisibleText('Location is off'));

      await website.searchField.fill('Tonopah');
      await expectNoViolations(website.getButton('Tonopah, NV'));

      await website.getButton('Tonopah, NV').click();
      await expectNoViolations(website.getButton('Search a wider area'));
    });

    test('holds on the detail, the form and My suggestions', async ({
      page,
      website,
      resources: {pantry},
    }) => {
      await website.openResource(pantry);
      await expectNoViolations(website.getButton('Share'));

      await website.getButton('Suggest an Edit').click();
      await page.getByRole('textbox', {name: 'ZIP code'}).fill('4540');
      await website.getButton('Send suggestion').click();
      await expect(website.getVisibleText('Use 5 digits')).toBeVisible();
      for (const section of await page
        .locator('[aria-expanded=false]')
        .elementHandles()) {
        await section.click();
      }
      await expectNoViolations(website.getButton('Send suggestion'));

      await page.getByRole('textbox', {name: 'ZIP code'}).fill('45403');
      await website.submitNote();
      await expectNoViolations(website.getHeading('Suggestion sent'));

      await website.getButton('See my suggestions').click();
      await expectNoViolations(website.getVisibleText('In review'));
    });

    test('holds on Saved, More and the screens under it', async ({
      page,
      website,
      resources: {pantry},
    }) => {
      await website.saveResource(pantry);
      await page.goto('/saved');
      await expectNoViolations(website.getButton(`Remove ${pantry.name}`));

      await website.selectTab('More');
      await expectNoViolations(website.getHeading('More'));

      await website.getButton('Add a missing site').click();
      await expectNoViolations(website.getButton('Send suggestion'));
      await website.getButton('Back').click();

      await website.getButton(/^Settings/).click();
      await expectNoViolations(website.getHeading('Settings'));

      for (const name of ['Privacy', 'Data credits']) {
        await page.getByRole('button', {name}).click();
        await expectNoViolations(website.getHeading(name));
        await website.getButton('Back').click();
      }

      await website.getButton('Clear all my data').click();
      await expectNoViolations(page.getByRole('dialog'));
    });
  });
}
