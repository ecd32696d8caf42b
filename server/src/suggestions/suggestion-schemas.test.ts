import {expect, it} from 'vitest';
import {buildSuggestionClient} from '../../test/suggestion-client.js';

const INTERVAL = {day: 2, open: '09:00', close: '13:00'};

async function getFieldErrors(overrides) {
  const client = await buildSuggestionClient();
  const response = await client.submitSuggestion(overrides);
  expect(response.statusCode).toBe(400);
  expect(client.readRows()).toEqual([]);
  return response.json().fieldErrors.map(({path, code}) => [path, code]);
}

it.each([
  ['address.zip', 'invalid_zip', {address: {zip: '4540'}}],
  ['address.state', 'invalid_state', {address: {state: 'ZZ'}}],
  ['address.city', 'required', {address: {city: ' '}}],
  ['phone', 'invalid_phone', {phone: '555-0123'}],
  ['phone', 'invalid_phone', {phone: '+44 20 7946 0958'}],
  ['email', 'invalid_email', {email: 'pantry@example'}],
  ['website', 'invalid_website', {website: 'javascript:alert(1)'}],
  ['website', 'invalid_website', {website: 'example.org'}],
  ['website', 'invalid_website', {website: 'https://https://example.org'}],
  ['name', 'required', {name: ''}],
  ['name', 'invalid', {name: null}],
  ['name', 'too_long', {name: 'x'.repeat(201)}],
  ['lat', 'invalid', {lat: 91}],
  ['languages.0', 'invalid', {languages: ['Spanish!']}],
  ['hours', 'too_long', {hours: Array(101).fill(INTERVAL)}],
  ['hours.0.close', 'invalid_hours', {hours: [{...INTERVAL, close: '09:00'}]}],
  ['hours.0.open', 'invalid_hours', {hours: [{...INTERVAL, open: '24:00'}]}],
  [
    'hours.0.day',
    'invalid_hours',
    {hours: [{...INTERVAL, date: '2027-01-13'}]},
  ],
  [
    'hours.0.weeksOfMonth.0',
    'invalid',
    {hours: [{...INTERVAL, weeksOfMonth: [0]}]},
  ],
  [
    'season.endDate',
    'invalid_date_range',
    {season: {startDate: '2027-06-02', endDate: '2027-06-01'}},
  ],
  ['id', 'not_editable', {id: 'r_1'}],
  ['status', 'not_editable', {status: 'closed'}],
  ['lastVerified', 'not_editable', {lastVerified: '2027-01-01'}],
  ['timeZone', 'not_editable', {timeZone: 'UTC'}],
])('refuses changes.%s with code %s (case %#)', async (path, code, changes) => {
  expect(await getFieldErrors({changes})).toEqual([[`changes.${path}`, code]]);
});

it.each([
  ['note', 'too_long', {note: 'x'.repeat(1001)}],
  ['installId', 'required', {installId: undefined}],
  ['localId', 'invalid', {localId: '1'}],
  ['flags.0', 'invalid', {flags: ['moved']}],
  ['resourceId', 'unknown_resource', {resourceId: 'r_unknown'}],
  ['changes', 'empty_suggestion', {note: ' ', changes: {address: {}}}],
])('refuses %s with code %s', async (path, code, overrides) => {
  expect(await getFieldErrors(overrides)).toEqual([[path, code]]);
});

it('names what a new site lacks', async () => {
  const changes = {
    name: 'Elm Pantry',
    address: {line1: '3 Elm St', city: 'Dayton', state: 'OH'},
  };

  expect(await getFieldErrors({resourceId: undefined, changes})).toEqual([
    ['changes.type', 'required'],
    ['changes.address.zip', 'required'],
  ]);
});

it.each([
  '(937) 555-0123',
  '937.555.0123',
  '1-937-555-0123',
  ' +1 937 555 0123',
])('stores phone "%s" as E.164', async phone => {
  const client = await buildSuggestionClient();

  await client.submitSuggestion({changes: {phone}});

  expect(client.readRows()[0].changes).toEqual({phone: '+19375550123'});
});

it.each([
  ['null for an optional field', {phone: null, season: null, audience: null}],
  ['a partial address', {address: {zip: '45403'}}],
  ['coordinates', {lat: 39.76, lng: -84.19}],
  ['an overnight interval', {hours: [{...INTERVAL, close: '02:00'}]}],
  ['an empty array', {hours: []}],
])('stores %s as sent', async (_title, changes) => {
  const client = await buildSuggestionClient();

  await client.submitSuggestion({changes, note: undefined});

  expect(client.readRows()[0].changes).toEqual(changes);
});
