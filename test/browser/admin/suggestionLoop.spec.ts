import {TEST_TIME} from '../../factories';
import {WebsitePage} from '../support/WebsitePage';
import {expect, test} from './backOfficeFixtures';

async function openWebsite(context) {
  await context.clock.setSystemTime(TEST_TIME);
  return new WebsitePage(await context.newPage());
}

async function acceptOpenSuggestion(backOffice) {
  await backOffice.getButton('Accept').click();
  await expect(backOffice.main).toContainText('Nothing to review');
}

test('new hours that a user suggests and a moderator accepts reach My suggestions and the search', async ({
  context,
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Oak Street Pantry'});
  const website = await openWebsite(context);
  await website.openEditForm(resource);
  await website.getButton(/^Hours/).click();
  await website.getButton('Tuesday, 9 AM – 1 PM').click();
  await website.page.getByLabel('Closes', {exact: true}).fill('16:30');
  await website.getButton('Send suggestion').click();
  await expect(website.getHeading('Suggestion sent')).toBeVisible();

  await page.goto('/admin');
  await expect(page.getByRole('group', {name: 'Hours'})).toContainText(
    /Current.*9 AM – 1 PM.*Proposed.*9 AM – 4:30 PM/,
  );
  await acceptOpenSuggestion(backOffice);

  await website.getButton('See my suggestions').click();
  await expect(website.page.getByText('Accepted', {exact: true})).toBeVisible();
  await website.page.goto('/');
  await website.searchFor('45402');
  await expect(website.rows.filter({hasText: resource.name})).toContainText(
    'until 4:30 PM',
  );
});

test('a site that a user reports closed and a moderator closes shows "Reported closed" in Saved', async ({
  context,
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Hilltop Supper Club'});
  const website = await openWebsite(context);
  await website.saveResource(resource);
  await website.getButton('Suggest an Edit').click();
  await website.page.getByRole('switch', {name: 'Closed permanently'}).click();
  await website.submitNote();

  await page.goto('/admin');
  await expect(
    page.getByRole('link', {name: 'Closed permanently'}),
  ).toBeVisible();
  await acceptOpenSuggestion(backOffice);

  await website.page.goto('/saved');
  await expect(website.getVisibleText('Reported closed')).toBeVisible();
});

test('a missing site is published at the pin that the moderator sets, after a duplicate warning', async ({
  context,
  page,
  backOffice,
}) => {
  const address = {
    line1: '5 Main St',
    city: 'Eaton',
    state: 'OH',
    zip: '45320',
  };
  await backOffice.addResource({
    name: 'Barron Street Pantry',
    address,
    lat: 39.744,
    lng: -84.637,
  });
  const website = await openWebsite(context);
  await website.page.goto('/more/add-site');
  const values = {
    Name: 'Barron St Fridge',
    Street: '5 Main Street',
    City: 'Eaton',
    State: 'OH',
    'ZIP code': '45320',
  };
  for (const [name, value] of Object.entries(values)) {
    await website.page.getByRole('textbox', {name, exact: true}).fill(value);
  }
  await website.page.getByRole('radio', {name: 'Food pantry'}).click();
  await website.submitNote();

  await page.goto('/admin');
  await expect(
    page.getByRole('link', {name: 'Barron Street Pantry'}),
  ).toBeVisible();
  await expect(backOffice.main).toContainText('Move the pin to the door');
  await backOffice.getField('Latitude, longitude').fill('39.7451, -84.6362');
  await page
    .getByRole('checkbox', {name: 'The pin is at this address'})
    .click();
  await acceptOpenSuggestion(backOffice);

  const results = await backOffice.sendRequest(
    '/resources?bbox=-84.7,39.7,-84.6,39.8&lat=39.745&lng=-84.636',
  );
  expect(results[0]).toMatchObject({
    name: 'Barron St Fridge',
    lat: 39.7451,
    lng: -84.6362,
  });
});
