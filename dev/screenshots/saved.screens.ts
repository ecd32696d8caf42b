import {expect, test} from './fixtures';
import {
  buildSavedRecords,
  closedMealSite,
  LONG_NAME,
  pantry,
  schoolProgram,
  VARIANTS,
} from './sampleResources';

const resources = [
  pantry,
  schoolProgram,
  closedMealSite,
  {...pantry, id: 'r_4', name: LONG_NAME},
];
const savedList = {path: '/saved', records: buildSavedRecords(resources)};

test.beforeEach(({stubApi}) =>
  Promise.all(
    resources.map(resource =>
      stubApi(`/resources/${resource.id}`, {json: resource}),
    ),
  ),
);

test('empty', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/saved'});
  await expect(page.getByText('Find food nearby')).toBeVisible();
  await captureScreen();
});

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`list ${variant}`, async ({page, openPhone, captureScreen}) => {
    await openPhone({...savedList, ...switches});
    await expect(page.getByText(pantry.name)).toBeVisible();
    await captureScreen();
    await page.getByRole('button', {name: /^(Handout|Volante)/}).click();
    await page.getByRole('checkbox', {name: pantry.name}).click();
    await captureScreen(`handout ${variant}`);
  });
}

test('swipe', async ({page, openPhone, captureScreen}) => {
  await openPhone(savedList);
  const row = await page.getByText(schoolProgram.name).boundingBox();
  const rowY = row?.y ?? 0;
  await page.mouse.move(300, rowY);
  await page.mouse.down();
  await page.mouse.move(190, rowY, {steps: 10});
  await captureScreen('mid-swipe');
  await page.mouse.up();
  await expect(page.getByRole('button', {name: 'Undo'})).toBeVisible();
  await captureScreen('undo');
});

test('offline', async ({page, openPhone, captureScreen}) => {
  await openPhone({...savedList, network: 'offline'});
  await expect(page.getByText('Your saved sites still work.')).toBeVisible();
  await captureScreen();
});
