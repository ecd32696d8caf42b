import {findAccessibilityViolations} from '../fixtures';
import {CREDENTIALS, expect, test} from './backOfficeFixtures';

test.use({storageState: {cookies: [], origins: []}});

async function logIn(page, password = CREDENTIALS.password) {
  await page.getByLabel('E-mail').fill(CREDENTIALS.email);
  await page.getByLabel('Password').fill(password);
  await page.keyboard.press('Enter');
}

test('a wrong password is refused, the right one opens the page, and logout ends the session', async ({
  page,
  backOffice,
}) => {
  await page.goto('/admin/calls');
  await logIn(page, 'not the password');
  await expect(backOffice.main).toContainText(
    'The e-mail address or the password is wrong',
  );
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await logIn(page);
  await expect(page.getByRole('heading', {name: 'Needs a call'})).toBeVisible();

  await backOffice.getButton('Account').click();
  await backOffice.getButton('Log out').click();
  await expect(backOffice.getButton('Log in')).toBeVisible();
  expect((await page.request.get('/admin/api/session')).status()).toBe(401);
});

test('typed text survives the end of a session', async ({
  context,
  page,
  backOffice,
}) => {
  const {id} = await backOffice.addResource({name: 'Spruce Pantry'});
  await page.goto(`/admin/listings/${id}/edit`);
  await logIn(page);
  await backOffice.getField('Name').fill('Spruce Market');
  await context.clearCookies();

  await backOffice.getButton('Save').click();
  await logIn(page);
  await backOffice.getButton('Save').click();

  await expect(
    page.getByRole('heading', {name: 'Spruce Market'}),
  ).toBeVisible();
});
