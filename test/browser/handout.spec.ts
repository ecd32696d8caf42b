import decodeQrCode from 'jsqr';
import sharp from 'sharp';
import {expect, skipBasemap, test} from './websiteFixtures';

test.beforeEach(skipBasemap);

/** Resolves to the sheet, as the print dialog shows it. */
async function printHandout(website, languageName) {
  const {page} = website;
  await page.addInitScript(() => {
    window.print = () => document.body.setAttribute('data-printed', '');
  });
  await website.openMap();
  await website.searchFor('77 Secret Ln, Dayton, OH 45402');
  await expect(page.getByRole('img', {name: 'Search center'})).toBeVisible();
  await website.showList();
  await website.getButton(/^Handout/).click();
  await page.getByRole('radio', {name: languageName}).click();
  await page.getByRole('checkbox', {name: 'Eastside Pantry'}).setChecked(true);
  await website.getButton('Print').click();
  await expect(page.locator('body')).toHaveAttribute('data-printed');
  await page.emulateMedia({media: 'print'});
  return page.getByRole('article');
}

test.describe('a printed handout @phone', () => {
  test.use({deviceScaleFactor: 2});

  test('replaces the app with the details, in the chosen language and without the searched address', async ({
    page,
    website,
  }) => {
    const sheet = await printHandout(website, 'Español');

    await expect(page.getByRole('main')).toBeHidden();
    await expect(sheet).toHaveAttribute('lang', 'es');
    await expect(sheet).toContainText(
      /Eastside Pantry.*Dirección12 Oak St.*\(937\) 555-0123.*Horario.*No ID needed/s,
    );
    await expect(sheet).not.toContainText('Secret');
  });

  test('has a QR code that opens the page of the resource', async ({
    server,
    website,
    resources: {pantry},
  }) => {
    const sheet = await printHandout(website, 'English');

    const image = await sheet
      .locator('section', {hasText: pantry.name})
      .screenshot();

    const {data, info} = await sharp(image)
      .ensureAlpha()
      .raw()
      .toBuffer({resolveWithObject: true});
    expect(
      decodeQrCode(new Uint8ClampedArray(data), info.width, info.height)?.data,
    ).toBe(`${server.url}/site/${pantry.id}`);
  });
});
