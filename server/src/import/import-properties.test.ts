import fc from 'fast-check';
import {expect, it} from 'vitest';
import {buildRow, createTestImporter} from '../../test/import-files.js';
import {resourceSchema} from '../resources/resource-schemas.js';

const COLUMNS =
  `ID Name Agency Location Type Address Address2 City State ZIP Latitude
  Phone Email Website Languages Hours Days Monday Frequency Date StartDate EndDate
  Updated Eligibility Notes Status Cost`.split(/\s+/);
const FRAGMENTS =
  `Tue 2nd 9am-1pm closed only seniors yes 0 $5 <b> &amp; ( ) , 45402
  2026-05-04 99999 1e400 937-555-0123 Pantry constructor __proto__`.split(
    /\s+/,
  );

const cellArbitrary = fc
  .array(
    fc.oneof(fc.constantFrom(...FRAGMENTS), fc.string({unit: 'grapheme'})),
    {maxLength: 3},
  )
  .map(fragments => fragments.join(' '));
const rows = fc
  .sample(fc.dictionary(fc.constantFrom(...COLUMNS), cellArbitrary), {
    seed: 1,
    numRuns: 500,
  })
  .map((cells, index) => buildRow(cells, index % 30));

it('stores a valid resource or gives a reason for every row of arbitrary cells', async () => {
  const {summary, resources} = await createTestImporter().importJson(rows);

  expect(resources.length + summary.duplicateCount + summary.skippedCount).toBe(
    rows.length,
  );
  expect(resources.map(resource => resourceSchema.parse(resource))).toEqual(
    resources,
  );
});

it('changes nothing when rows of arbitrary cells are imported again', async () => {
  const {importJson} = createTestImporter();
  const first = await importJson(rows);

  const second = await importJson(rows);

  expect(second.resources).toEqual(first.resources);
});
