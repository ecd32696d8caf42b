import {expect, test} from './backOfficeFixtures';

test('a moderator chooses fields, corrects one, accepts and rejects the next by keyboard alone', async ({
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Maple Pantry'});
  const firstId = await backOffice.addSuggestion({
    resourceId: resource.id,
    changes: {name: 'maple markit', phone: null},
  });
  const secondId = await backOffice.addSuggestion({
    resourceId: resource.id,
    flags: ['not_free'],
  });
  await page.goto('/admin');
  await backOffice.waitForReview(firstId);

  await page.keyboard.press('2');
  await page.keyboard.press('e');
  await backOffice.getField('Name').clear();
  await page.keyboard.type('Maple Market');
  await page.keyboard.press('Control+Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.keyboard.press('c');
  await page.keyboard.press('a');
  await backOffice.waitForReview(secondId);
  await page.keyboard.press('r');

  await expect(backOffice.main).toContainText('Nothing to review');
  expect(await backOffice.getPublishedResource(resource)).toMatchObject({
    name: 'Maple Market',
    phone: resource.phone,
    isVerified: true,
    status: 'active',
  });
});

test('a changed address is accepted only with a confirmed pin, which dragging the map moves', async ({
  page,
  backOffice,
}) => {
  const resource = await backOffice.addResource({name: 'Linden Pantry'});
  const changes = {address: {line1: '48 Linden Ave'}};
  await backOffice.openReview(
    await backOffice.addSuggestion({resourceId: resource.id, changes}),
  );

  await backOffice.getButton('Accept').click();
  await expect(backOffice.main).toContainText('Confirm the pin');
  await page.getByRole('region', {name: /^Map\./}).hover();
  await page.mouse.down();
  await page.mouse.move(700, 400, {steps: 4});
  await page.mouse.up();
  await expect(backOffice.main).toContainText('from the current pin');
  await page.keyboard.press('p');
  await page.keyboard.press('a');

  await expect(backOffice.main).toContainText('Nothing to review');
  const published = await backOffice.getPublishedResource(resource);
  expect(published).toMatchObject(changes);
  expect(published.lng).toBeGreaterThan(resource.lng);
});

test('a decision on a listing that changed meanwhile is refused, and works after a reload', async ({
  page,
  backOffice,
}) => {
  const {id} = await backOffice.addResource({name: 'Cedar Pantry'});
  await backOffice.openReview(
    await backOffice.addSuggestion({
      resourceId: id,
      changes: {name: 'Cedar Market'},
    }),
  );
  await backOffice.sendRequest(`/admin/api/resources/${id}`, 'PATCH', {
    version: 1,
    changes: {name: 'Cedar Shelf'},
  });

  await backOffice.getButton('Accept').click();
  await expect(backOffice.main).toContainText(
    'The listing changed while you had it open',
  );
  await backOffice.getButton('Load the latest version').click();
  await expect(
    page.getByRole('group', {name: 'Name', exact: true}),
  ).toContainText('Cedar Shelf');
  await backOffice.getButton('Accept').click();

  await expect(backOffice.main).toContainText('Nothing to review');
});

test('submitted markup is shown as text', async ({page, backOffice}) => {
  const markup = '<img src="/missing" onerror="document.title = 1"><b>Bold</b>';
  const {id} = await backOffice.addResource({name: 'Birch Pantry'});

  await backOffice.openReview(
    await backOffice.addSuggestion({
      resourceId: id,
      changes: {name: markup},
      note: markup,
    }),
  );

  await expect(backOffice.main.getByText(markup, {exact: true})).toHaveCount(2);
  await expect(page.locator('img[src="/missing"], b')).toHaveCount(0);
});
