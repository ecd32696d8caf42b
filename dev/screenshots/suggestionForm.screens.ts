import type {Locator, Page} from '@playwright/test';
import {en} from '../../app/i18n/en';
import {es} from '../../app/i18n/es';
import {expect, test} from './fixtures';
import {LONG_NAME, pantry, VARIANTS} from './sampleResources';

const EDIT_PATH = '/site/r_1/edit';

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', {name}).first();
}

function getSection(page: Page, title: string): Locator {
  return getButton(page, new RegExp(`^${title}`));
}

function scrollToTop(locator: Locator): Promise<void> {
  return locator.evaluate(element => element.scrollIntoView());
}

test.beforeEach(({stubApi}) => stubApi('/resources/r_1', {json: pantry}));

for (const [variant, switches] of Object.entries(VARIANTS)) {
  test(`sections ${variant}`, async ({page, openPhone, captureScreen}) => {
    const {sections, dates} = ('language' in switches ? es : en).resourceForm;
    await openPhone({...switches, path: EDIT_PATH});
    await expect(getSection(page, sections.hours)).toBeVisible();
    await captureScreen(`pre-filled ${variant}`);

    await getSection(page, sections.hours).click();
    await scrollToTop(getSection(page, sections.hours));
    await captureScreen(`hours ${variant}`);

    await getButton(page, / – 11/).click();
    await scrollToTop(getButton(page, / – 11/));
    await captureScreen(`hours editor ${variant}`);

    await getSection(page, sections.services).click();
    await getSection(page, sections.audience).click();
    await getSection(page, sections.dates).click();
    await getButton(page, dates.addClosure).click();
    await scrollToTop(getSection(page, sections.services));
    await captureScreen(`services ${variant}`);

    await scrollToTop(getSection(page, sections.dates));
    await captureScreen(`dates and note ${variant}`);
  });
}

test('changes and errors', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: EDIT_PATH});
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('nothing to send');

  await getButton(page, /^OK$/).click();
  await page.getByLabel('Street').fill('14 Oak St');
  await page.getByRole('switch', {name: 'Not free'}).click();
  await captureScreen('changed fields');

  await page.getByLabel('ZIP code', {exact: true}).fill('4540');
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByText('Use 5 digits')).toBeVisible();
  await captureScreen('field errors');

  await getButton(page, 'Back').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen('discard prompt');
});

test('hours error', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: EDIT_PATH});
  await getSection(page, 'Hours').click();
  await getButton(page, /^Tuesday/).click();
  await page.getByLabel('Closes', {exact: true}).fill('02:00');
  await getSection(page, 'Hours').click();
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByRole('group', {name: 'Days and times'})).toBeFocused();
  await captureScreen();
});

test('language picker', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: EDIT_PATH});
  await getSection(page, 'Food and languages').click();
  await getButton(page, 'More languages').click();
  await page.getByRole('checkbox', {name: 'Arabic'}).click();
  await captureScreen();
});

test('sending', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi('/suggestions', 'pending');
  await openPhone({path: EDIT_PATH});
  await page.getByLabel('Street').fill('14 Oak St');
  await getButton(page, 'Send suggestion').click();
  await expect(getButton(page, 'Sending')).toBeVisible();
  await captureScreen();
});

test('daily limit', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi('/suggestions', {status: 429, json: {code: 'rate_limited'}});
  await openPhone({path: EDIT_PATH});
  await page.getByLabel('Street').fill('14 Oak St');
  await getButton(page, 'Send suggestion').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen();
});

test('confirmation', async ({
  page,
  openPhone,
  setSwitches,
  stubApi,
  captureScreen,
}) => {
  await stubApi('/suggestions', {json: {serverId: 's_1', state: 'pending'}});
  await openPhone({path: EDIT_PATH});
  await page.getByLabel('Street').fill('14 Oak St');
  await setSwitches({network: 'offline'});
  await getButton(page, 'Send suggestion').click();
  await expect(
    page.getByRole('heading', {name: 'Saved to send later'}),
  ).toBeVisible();
  await captureScreen('confirmation saved');

  await setSwitches({network: 'online'});
  await expect(
    page.getByRole('heading', {name: 'Suggestion sent'}),
  ).toBeVisible();
  await captureScreen('confirmation sent');
});

test('missing site', async ({page, openPhone, captureScreen}) => {
  await openPhone({path: '/more/add-site'});
  await expect(page.getByLabel('Street')).toBeVisible();
  await captureScreen();

  await getButton(page, 'Send suggestion').click();
  await expect(page.getByLabel('Name', {exact: true})).toBeFocused();
  await captureScreen('missing site errors');
});

test('long name', async ({page, openPhone, stubApi, captureScreen}) => {
  await stubApi('/resources/r_1', {json: {...pantry, name: LONG_NAME}});
  await openPhone({path: EDIT_PATH});
  await expect(page.getByLabel('Street')).toBeVisible();
  await captureScreen();
});

test('desktop', async ({page, captureScreen}) => {
  await page.goto(EDIT_PATH);
  await page.getByLabel('Street').fill('14 Oak St');
  await captureScreen();
});
