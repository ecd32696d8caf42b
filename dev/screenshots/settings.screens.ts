import {expect, test} from './fixtures';
import {VARIANTS} from './sampleResources';

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`more ${variant}`, async ({page, openPhone, captureScreen}) => {
    const settingsRow = page.getByRole('button', {
      name: /^(Settings|Configuración)/,
    });
    const clearDataRow = page.getByRole('button', {
      name: /^(Clear all|Borrar todos)/,
    });
    await openPhone({path: '/more', ...switches});
    await expect(settingsRow).toBeVisible();
    await captureScreen();
    await settingsRow.click();
    await expect(clearDataRow).toBeVisible();
    await captureScreen(`settings ${variant}`);
    await clearDataRow.click();
    await captureScreen(`clear data prompt ${variant}`);
  });
}

test('privacy statement', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/more/privacy'});
  await expect(page.getByText('No account')).toBeVisible();
  await captureScreen();
});

test('data credits', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/more/credits'});
  await expect(page.getByText('GeoNames')).toBeVisible();
  await captureScreen();
});
