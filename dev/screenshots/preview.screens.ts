import {expect, test} from './fixtures';

// An emulated color scheme would override the one that the iframe takes from its element.
test.use({colorScheme: null});

for (const theme of ['light', 'dark']) {
  test(`phone preview ${theme}`, async ({page, captureScreen}) => {
    await page.setViewportSize({width: 1000, height: 900});
    await page.goto(`/dev/?theme=${theme}`);
    await expect(
      page.frameLocator('iframe').getByRole('tab', {name: 'Map'}),
    ).toBeVisible();
    await captureScreen();
  });
}
