import {expect, test} from './backOfficeFixtures';

test('a listing is found, edited and reverted from its history', async ({
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Willow Pantry'});
  await page.goto('/admin/listings');
  await backOffice.getField('Name, city or ZIP code').fill('willow');
  await expect(backOffice.main.getByRole('link')).toHaveCount(1);
  await page.getByRole('link', {name: resource.name}).click();

  await backOffice.getButton('Edit').click();
  await backOffice.getField('Name').fill('Willow Market');
  await backOffice.getButton('Save').click();
  await expect(
    page.getByRole('heading', {name: 'Willow Market'}),
  ).toBeVisible();
  await backOffice.getButton(/^Revert/).click();

  await expect(page.getByRole('heading', {name: resource.name})).toBeVisible();
  expect(await backOffice.getPublishedResource(resource)).toEqual(resource);
});

test('an edit survives a conflict, and keeps the change that caused it', async ({
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Aspen Pantry'});
  await page.goto(`/admin/listings/${resource.id}/edit`);
  await backOffice.getField('Latitude, longitude').fill('39.77, -84.2');
  await backOffice.sendRequest(`/admin/api/resources/${resource.id}`, 'PATCH', {
    version: 1,
    changes: {name: 'Aspen Shelf'},
  });

  await backOffice.getButton('Save').click();
  await backOffice.getButton('Load the latest version').click();
  await expect(backOffice.getField('Name')).toHaveValue('Aspen Shelf');
  await backOffice.getButton('Save').click();

  await expect(page).toHaveURL(`/admin/listings/${resource.id}`);
  expect(await backOffice.getPublishedResource(resource)).toMatchObject({
    name: 'Aspen Shelf',
    lat: 39.77,
    lng: -84.2,
  });
});

test('a new listing needs an exact pin, and without hours joins the call list', async ({
  page,
  backOffice,
}) => {
  await page.goto('/admin/new-listing');
  const values = {
    Name: 'Xenia Supper',
    Street: '9 Elm St',
    City: 'Xenia',
    State: 'oh',
    'ZIP code': '45385',
  };
  for (const [name, value] of Object.entries(values)) {
    await backOffice.getField(name).fill(value);
  }
  await page.getByRole('radio', {name: 'Meal site'}).click();
  await expect(backOffice.main).toContainText('center of Xenia, OH 45385');
  await backOffice.getButton('Save').click();
  await expect(backOffice.main).toContainText('Move the pin to the site first');
  await backOffice.getField('Latitude, longitude').fill('39.685, -83.93');
  await page
    .getByRole('checkbox', {name: 'The pin is at this address'})
    .click();
  await backOffice.getButton('Save').click();
  await expect(backOffice.main).toContainText('Created by ana@example.org');

  await page.getByRole('link', {name: 'Needs a call'}).click();
  await page.getByRole('radio', {name: 'Hours unknown'}).click();
  await backOffice.getField('State or ZIP code').fill('45385');

  await expect(backOffice.main.getByRole('link')).toHaveText([/Xenia Supper/]);
});

test('a listing is closed after a prompt, reopened and marked as checked', async ({
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Elm Pantry'});
  await page.goto(`/admin/listings/${resource.id}`);

  await backOffice.getButton('Close site').click();
  await page
    .getByRole('dialog')
    .getByRole('button', {name: 'Close site'})
    .click();
  await backOffice.getButton('Reopen site').click();
  await expect(page.getByRole('article')).toHaveCount(3);
  await backOffice.getButton('Mark as checked').click();

  await expect(page.getByRole('article')).toHaveCount(4);
  expect(await backOffice.getPublishedResource(resource)).toMatchObject({
    status: 'active',
    isVerified: true,
  });
});
