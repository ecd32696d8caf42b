import type {Page} from '@playwright/test';
import {TEST_TIME} from '../../test/factories';
import {POSITIONS} from '../switches';
import {expect, test} from './fixtures';

const VIEWPORTS = {
  desktop: {width: 1360, height: 820},
  phone: {width: 390, height: 760},
};

async function waitForBasemap(page: Page) {
  await expect(page.locator('canvas:visible')).toHaveAttribute(
    'aria-busy',
    'false',
    {timeout: 60_000},
  );
}

test.describe.configure({timeout: 240_000});

test.beforeEach(({page}) => page.clock.setSystemTime(TEST_TIME));

for (const [layout, viewport] of Object.entries(VIEWPORTS)) {
  for (const colorScheme of ['light', 'dark'] as const) {
    test.describe(() => {
      const variant = `${layout} ${colorScheme}`;
      test.use({
        viewport,
        colorScheme,
        geolocation: {
          latitude: POSITIONS.newYork.lat,
          longitude: POSITIONS.newYork.lng,
        },
      });

      test(`${variant} with location`, async ({
        page,
        context,
        captureScreen,
      }) => {
        await context.grantPermissions(['geolocation']);
        await page.goto('/');
        await expect(page.getByRole('toolbar')).toBeAttached();
        await waitForBasemap(page);
        await captureScreen(`${variant} New York`);
      });

      test(`${variant} without location`, async ({page, captureScreen}) => {
        await page.goto('/');
        await waitForBasemap(page);
        await captureScreen(`${variant} overview`);

        await page.getByRole('searchbox').fill('45402');
        await page.keyboard.press('Enter');
        await page
          .getByRole('toolbar')
          .getByRole('button', {name: /^\D/})
          .first()
          .press('Enter');
        await waitForBasemap(page);
        await captureScreen(`${variant} callout`);

        await page.keyboard.press('Tab');
        await page.keyboard.press('Enter');
        await expect(
          page.getByRole('button', {name: 'Share', exact: true}),
        ).toBeVisible();
        await waitForBasemap(page);
        await captureScreen(`${variant} detail`);
      });
    });
  }
}
