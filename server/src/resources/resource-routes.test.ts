import {gunzipSync} from 'node:zlib';
import {describe, expect, it} from 'vitest';
import {buildResourceFields} from '../../test/factories.js';
import {DAYTON_QUERY, requestSearch, searchNames} from '../../test/search.js';
import {buildTestApp} from '../../test/test-app.js';
import {runInTransaction} from '../database/open-database.js';

describe('GET /resources', () => {
  it('returns an empty array for a new database', async () => {
    const {app} = await buildTestApp();

    expect((await requestSearch(app)).json()).toEqual([]);
  });

  it('returns every field with the derived ones', async () => {
    const {app, addResource} = await buildTestApp();
    const {id} = addResource();

    expect((await requestSearch(app)).json()).toEqual([
      {
        ...buildResourceFields(),
        id,
        timeZone: 'America/New_York',
        categories: ['groceries'],
      },
    ]);
  });

  it('sorts by haversine distance, not by degrees', async () => {
    const {app, addResource} = await buildTestApp();
    addResource({name: 'North', lat: 39.768});
    addResource({name: 'East', lng: -84.179});

    expect(await searchNames(app)).toEqual(['East', 'North']);
  });

  it('checks bbox more exactly than float32', async () => {
    const {app, addResource} = await buildTestApp();
    addResource({name: 'On the edge', lng: -84.1});
    addResource({name: 'Outside', lng: -84.09999999});

    expect(await searchNames(app)).toEqual(['On the edge']);
  });

  it('crosses the antimeridian when west is greater than east', async () => {
    const {app, addResource} = await buildTestApp();
    addResource({name: 'West', lat: 51.9, lng: 179.6});
    addResource({name: 'East', lat: 51.9, lng: -179.95});
    addResource({name: 'Outside', lat: 51.9, lng: -176.6});

    const names = await searchNames(app, {
      bbox: '179,51,-179,52',
      lat: '51.9',
      lng: '179.9',
    });

    expect(names).toEqual(['East', 'West']);
  });

  it('leaves out closed resources', async () => {
    const {app, addResource} = await buildTestApp();
    addResource({status: 'closed'});

    expect(await searchNames(app)).toEqual([]);
  });

  it('applies filters before the limit', async () => {
    const {app, database, addResource} = await buildTestApp();
    runInTransaction(database, () =>
      Array.from({length: 501}, () => addResource()),
    );
    addResource({name: 'Distant kitchen', type: 'meal_site', lat: 39.79});

    expect(await searchNames(app)).toHaveLength(500);
    expect(await searchNames(app, {filters: 'meals'})).toEqual([
      'Distant kitchen',
    ]);
  });

  it.each([
    ['', ['Pantry', 'Kitchen', 'School']],
    ['meals', ['Kitchen']],
    ['groceries,kids', ['Pantry', 'School']],
    ['language:es', ['Pantry', 'Kitchen']],
    ['language:ES-mx', ['Kitchen']],
    ['language:es,language:en', ['Pantry']],
    ['kids,language:es', []],
  ])('matches filters "%s"', async (filters, expectedNames) => {
    const {app, addResource} = await buildTestApp();
    addResource({name: 'Pantry', languages: ['es', 'en']});
    addResource({
      name: 'Kitchen',
      type: 'meal_site',
      services: [],
      languages: ['es-MX'],
    });
    addResource({
      name: 'School',
      type: 'school_program',
      services: [],
      languages: ['esu'],
    });

    expect(await searchNames(app, {filters})).toEqual(expectedNames);
  });

  it.each([
    ['bbox', '1,2,3'],
    ['bbox', '-84.3,39.7,,39.8'],
    ['bbox', '-84.3,39.8,-84.1,39.7'],
    ['bbox', '-184.3,39.7,-84.1,39.8'],
    ['bbox', '-92,39.7,-84.1,39.8'],
    ['bbox', '-84.3,34,-84.1,39.8'],
    ['bbox', '-84.1,39.7,-84.3,39.8'],
    ['lat', ''],
    ['lat', '91'],
    ['lng', '0x10'],
    ['filters', 'vegan'],
    ['filters', 'open_on:2027-02-30'],
    ['filters', 'language:%'],
    ['referenceTime', '2027-01-12T10:00:00'],
  ])('names %s in the 400 for "%s"', async (name, value) => {
    const {app} = await buildTestApp();

    const response = await requestSearch(app, {[name]: value});

    expect(response.statusCode).toBe(400);
    expect(response.json()).toMatchObject({
      statusCode: 400,
      code: 'invalid_request',
      message: expect.stringContaining(name),
      fieldErrors: [{path: name}],
    });
  });

  it('compresses a large reply and forbids caching it', async () => {
    const {app, addResource} = await buildTestApp();
    Array.from({length: 5}, () => addResource());

    const response = await app.inject({
      url: '/resources',
      query: DAYTON_QUERY,
      headers: {'accept-encoding': 'br, gzip'},
    });

    expect(JSON.parse(gunzipSync(response.rawPayload).toString())).toHaveLength(
      5,
    );
    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('GET /resources/{id}', () => {
  it('returns a closed resource', async () => {
    const {app, addResource} = await buildTestApp();
    const resource = addResource({status: 'closed'});

    const response = await app.inject(`/resources/${resource.id}`);

    expect(response.json()).toEqual(resource);
  });

  it('returns a stored resource that the current validation would refuse', async () => {
    const {app, addResource} = await buildTestApp();
    const resource = addResource({phone: '+10005550123'});

    const response = await app.inject(`/resources/${resource.id}`);

    expect(response.json()).toEqual(resource);
  });

  it('answers 404 for an unknown id', async () => {
    const {app} = await buildTestApp();

    const response = await app.inject('/resources/r_unknown');

    expect(response.json()).toMatchObject({statusCode: 404, code: 'not_found'});
  });
});
