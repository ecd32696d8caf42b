import {expect, it} from 'vitest';
import {importRow} from '../../../test/import-files.js';

it.each([
  [{Status: 'Permanently Closed'}, 'closed'],
  [{Status: 'temporarily_closed'}, 'closed'],
  [{Active: 'No'}, 'closed'],
  [{'Inactive in Inventory': 'TRUE'}, 'closed'],
  [{Name: 'Eastside Pantry (CLOSED)'}, 'closed'],
  [{Hours: 'Closed until further notice'}, 'closed'],
  [{'Site Type': 'Closed Enrolled'}, 'not_public'],
  [{'Open to Public': 'N'}, 'not_public'],
  [{Eligibility: 'Enrolled students only'}, 'not_public'],
  [{Notes: 'Not open to the public.'}, 'not_public'],
  [
    {Type: 'Prepared Meals', Subtype: 'Domestic violence shelter'},
    'not_public',
  ],
  [{Cost: '$5'}, 'not_free'],
  [{Free: 'No'}, 'not_free'],
  [{Notes: 'Groceries are $20 per box.'}, 'not_free'],
  [{Type: 'Convenience Store'}, 'not_food'],
  [{Name: 'Elm Center', Type: 'Public Benefits'}, 'not_food'],
  [{Name: 'Elm Pet Food Pantry'}, 'not_food'],
])('skips a row with %j as %s', async (cells, code) => {
  const {summary} = await importRow(cells);

  expect(summary.skippedRows).toMatchObject([{rowNumber: 2, code}]);
});

it.each([
  {Status: 'Open'},
  {Status: 'Open, closed on holidays'},
  {Active: 'Yes', Closed: 'No'},
  {'Closed Mondays': 'Yes'},
  {Monday: 'Closed'},
  {Name: 'Elm Private School'},
  {'Site Type': 'Private Nonprofit'},
  {Eligibility: 'Must be enrolled in SNAP'},
  {Notes: 'Breakfast is closed to the public.'},
  {Type: 'Pantry, Backpacks'},
  {Cost: '$0.00'},
  {Cost: 'Suggested donation $3'},
  {Notes: 'Adults pay $4 per meal.'},
  {Notes: 'Income limit: $2,000 a month.'},
  {Type: 'Clothing and Food Pantry'},
])('imports a row with %j', async cells => {
  const {summary} = await importRow(cells);

  expect(summary).toMatchObject({createdCount: 1, skippedRows: []});
});
