import {Buffer} from 'node:buffer';
import {readFile} from 'node:fs/promises';
import {findAccessibilityViolations} from '../fixtures';
import {expect, test} from './backOfficeFixtures';

const CSV = `name,address,city,state,zip,latitude,longitude,hours
Piqua Pantry,1 High St,Piqua,OH,45356,40.145,-84.242,Tue 9am-1pm
Ocean Pantry,,,,,0,0,`;

test('an upload shows its dry run, is imported on confirmation, and appears in the export', async ({
  page,
  backOffice,
}) => {
  await page.goto('/admin/data');
  const fileChooser = page.waitForEvent('filechooser');
  await backOffice.getButton(/^Choose a file/).click();
  await (
    await fileChooser
  ).setFiles({
    name: 'sites.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(CSV),
  });
  await backOffice.getField('Source name').fill('Valley Food Bank');
  await page.getByLabel('Date of the list').fill('2024-11-01');

  await backOffice.getButton('Check the file').click();
  await expect(page.getByRole('region', {name: 'Report'})).toContainText(
    'Row 3 · Ocean Pantry',
    {timeout: 60_000},
  );
  expect(
    (await backOffice.sendRequest('/admin/api/resources?q=piqua')).items,
  ).toEqual([]);
  expect(await findAccessibilityViolations(page)).toEqual([]);

  await backOffice.getButton('Import the list').click();
  await expect(backOffice.main).toContainText('The list is imported', {
    timeout: 60_000,
  });
  const download = page.waitForEvent('download');
  await backOffice.getButton(/^CSV/).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Piqua Pantry',
  );
});
