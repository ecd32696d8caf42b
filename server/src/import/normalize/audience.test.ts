import {expect, it} from 'vitest';
import {importRow} from '../../../test/import-files.js';

it.each([
  ['Older Adults 60+ and spouses', 'seniors'],
  ['Adults age 55 and older', 'seniors'],
  ['Seniors, must bring ID', 'seniors'],
  ['Youth and Young Adults', 'kids'],
  ['Anyone 18 and under', 'kids'],
  ['Veterans and their families', 'restricted'],
  ['Women and children', 'restricted'],
  ['Must live in Elm County', 'restricted'],
  ['45402, 45403', 'restricted'],
  ['General Public', undefined],
  ['Families, seniors and children', undefined],
  ['Pantry: General Public\nMeals: Seniors', undefined],
  ['No referral needed', undefined],
  ['Must be 18 or older', undefined],
  ['Bring birth certificates for children under 18', undefined],
])(
  'reads the eligibility %j as audience %s',
  async (Eligibility, expectedAudience) => {
    const {resource} = await importRow({Eligibility});

    expect(resource.audience).toBe(expectedAudience);
    expect(resource.eligibility).toBe(Eligibility);
  },
);

it.each([
  [{Type: 'Senior Meal Site'}, 'seniors'],
  [{Type: 'Campus Pantry'}, 'restricted'],
  [{'Seniors Only': 'Yes'}, 'seniors'],
  [{Notes: 'Side door. Seniors only.'}, 'seniors'],
  [{Name: 'Elm Senior Center', Type: 'Meal'}, 'seniors'],
  [{Name: 'Elm Pantry (students only)'}, 'restricted'],
  [{'Brown Bag': '1,200', Pantry: '0'}, 'seniors'],
  [{'Brown Bag': '1,200', Pantry: '300'}, undefined],
  [{Name: 'Elm Senior Center', Type: 'Pantry'}, undefined],
  [{Name: 'Elm Senior High', Type: 'Meal'}, undefined],
  [{Name: '', Program: 'Holy Child Food Pantry'}, undefined],
  [{Notes: 'Tuesdays seniors only'}, undefined],
])('reads the cells %j as audience %s', async (cells, expectedAudience) => {
  const {resource} = await importRow(cells);

  expect(resource.audience).toBe(expectedAudience);
});
