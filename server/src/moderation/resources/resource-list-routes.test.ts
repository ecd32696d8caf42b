import {describe, expect, it} from 'vitest';
import {buildBackOffice} from '../../../test/back-office.js';
import {runInTransaction} from '../../database/open-database.js';
import {PAGE_SIZE} from '../paging.js';

const SAN_JOSE = {
  address: {line1: '1 Main St', city: 'San José', state: 'CA', zip: '95112'},
  lat: 37.34,
  lng: -121.88,
};

function listNames({items}) {
  return items.map(({name}) => name);
}

describe('search', () => {
  it('finds a listing by any spelling of its name, city or ZIP code', async () => {
    const {addResource, getJson} = await buildBackOffice();
    addResource();
    addResource({name: 'St. Mary’s Kitchen', status: 'closed', ...SAN_JOSE});

    for (const q of [
      "mary's",
      'MARYS',
      'mary kitch',
      'san jose',
      'San José, CA',
      '95112',
      '95112-1234',
      'kitchen 951',
    ]) {
      expect(listNames(await getJson('/resources', {q})), q).toEqual([
        'St. Mary’s Kitchen',
      ]);
    }
  });

  it('reads query operators as text', async () => {
    const {addResource, getJson} = await buildBackOffice();
    addResource();

    for (const q of [
      '"',
      '*',
      '%',
      '#',
      'eastside OR nothing',
      'NEAR(eastside',
      'words:eastside',
      '\0',
    ]) {
      expect((await getJson('/resources', {q})).items, q).toEqual([]);
    }
  });

  it('follows a change of name', async () => {
    const {addResource, getJson, sendRequest} = await buildBackOffice();

    await sendRequest('PATCH', `/resources/${addResource().id}`, {
      version: 1,
      changes: {name: 'Oak Market'},
    });

    expect(listNames(await getJson('/resources', {q: 'market'}))).toEqual([
      'Oak Market',
    ]);
    expect(listNames(await getJson('/resources', {q: 'eastside'}))).toEqual([]);
  });

  it('sorts matches by name, and everything by newest without a query', async () => {
    const {addResource, getJson} = await buildBackOffice();
    ['Cedar', 'aspen', 'Birch'].forEach(name => addResource({name}));

    expect(listNames(await getJson('/resources', {q: 'dayton'}))).toEqual([
      'aspen',
      'Birch',
      'Cedar',
    ]);
    expect(listNames(await getJson('/resources'))).toEqual([
      'Birch',
      'aspen',
      'Cedar',
    ]);
  });

  it('says when more than 1,000 listings match', async () => {
    const {addResource, getJson, database} = await buildBackOffice();
    runInTransaction(database, () =>
      Array.from({length: 1001}, () => addResource()),
    );

    const page = await getJson('/resources', {q: 'pantry'});

    expect(page).toMatchObject({isTruncated: true, hasNextPage: true});
    expect(page.items).toHaveLength(PAGE_SIZE);
  });
});

describe('the call list', () => {
  it.each([
    [{}, ['Old', 'Far', 'No hours']],
    [{reason: 'unknown_hours'}, ['Far', 'No hours']],
    [{area: 'ohio'}, ['Old', 'No hours']],
    [{area: 'OH', reason: 'unknown_hours'}, ['No hours']],
    [{area: '95112'}, ['Far']],
  ])(
    'for %o is %j, without closed or ended listings',
    async (query, expectedNames) => {
      const {addResource, getJson} = await buildBackOffice();
      addResource({name: 'No hours', lastVerified: '2026-01-01', hours: []});
      addResource({name: 'Old', lastVerified: '2021-01-01'});
      addResource({
        name: 'Far',
        lastVerified: '2024-01-01',
        hours: [],
        ...SAN_JOSE,
      });
      addResource({
        name: 'Closed',
        lastVerified: '2020-01-01',
        status: 'closed',
      });
      addResource({
        name: 'Ended',
        lastVerified: '2019-06-01',
        season: {startDate: '2019-06-01', endDate: '2019-08-01'},
      });

      expect(listNames(await getJson('/call-list', query))).toEqual(
        expectedNames,
      );
    },
  );

  it('merges listings whose season has not ended in order of age', async () => {
    const {addResource, getJson} = await buildBackOffice();
    const startDate = '2026-09-01';
    addResource({
      name: 'Ends today',
      lastVerified: '2026-03-01',
      season: {startDate, endDate: '2027-01-12'},
    });
    addResource({name: 'All year', lastVerified: '2026-02-01'});
    addResource({
      name: 'Ends in May',
      lastVerified: '2026-01-01',
      season: {startDate, endDate: '2027-05-31'},
    });

    expect(listNames(await getJson('/call-list'))).toEqual([
      'Ends in May',
      'All year',
      'Ends today',
    ]);
  });

  it('refuses an area that is no state or ZIP code', async () => {
    const {getJson} = await buildBackOffice();

    expect(
      (await getJson('/call-list', {area: '4540'})).fieldErrors,
    ).toMatchObject([{path: 'area'}]);
  });
});

describe('duplicates of a new site', () => {
  const address = {
    line1: '310 Wright St',
    city: 'Dayton',
    state: 'OH',
    zip: '45402',
  };
  const newSite = {
    name: 'Wright Street Fridge',
    type: 'other',
    address,
    lat: 39.79,
    lng: -84.22,
  };

  it.each([
    ['the same name in the ZIP code', {name: 'The Eastside pantry'}, 1],
    [
      'the same street address',
      {address: {...address, line1: '12 Oak Street'}},
      1,
    ],
    ['the same phone', {phone: '(937) 555-0123'}, 1],
    ['the same position', {lat: 39.7581, lng: -84.1911}, 1],
    [
      'the same name in another city',
      {name: 'Eastside Pantry', ...SAN_JOSE},
      0,
    ],
    ['only the same ZIP code', {}, 0],
  ])('for a listing with %s', async (_title, overrides, expectedCount) => {
    const {addResource, sendRequest} = await buildBackOffice();
    addResource();

    const response = await sendRequest('POST', '/duplicates', {
      ...newSite,
      ...overrides,
    });

    expect(response.json()).toHaveLength(expectedCount);
  });
});
