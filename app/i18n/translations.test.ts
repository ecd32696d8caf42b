import {en} from './en';
import {es} from './es';

/** Replaces each string with the sorted list of its placeholders. */
function listPlaceholders(value) {
  if (typeof value === 'string') {
    return (value.match(/{{\w+}}/g) ?? []).sort();
  }
  return Object.fromEntries(
    Object.entries(value).map(([key, child]) => [key, listPlaceholders(child)]),
  );
}

it('gives Spanish the same keys and placeholders as English', () => {
  expect(listPlaceholders(es)).toEqual(listPlaceholders(en));
});
