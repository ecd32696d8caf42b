import {describe, expect, it} from 'vitest';
import {buildTestApp} from '../../test/test-app.js';

async function requestRoute(url, query) {
  const {app} = await buildTestApp();
  return app.inject({url, query});
}

describe('GET /geocode', () => {
  it('returns the position, label and precision', async () => {
    const response = await requestRoute('/geocode', {q: '45402'});

    expect(response.json()).toEqual({
      lat: expect.closeTo(39.76, 1),
      lng: expect.closeTo(-84.19, 1),
      label: 'Dayton, OH 45402',
      precision: 'zip',
    });
  });

  it('answers 404 without repeating the search text', async () => {
    const response = await requestRoute('/geocode', {q: 'qqqzzz'});

    expect(response.json()).toEqual({
      statusCode: 404,
      code: 'not_found',
      message: expect.not.stringContaining('qqqzzz'),
    });
    expect(response.statusCode).toBe(404);
  });

  it.each([{}, {q: ' '}, {q: 'a'.repeat(201)}])(
    'answers 400 naming q for bad query %#',
    async query => {
      const response = await requestRoute('/geocode', query);

      expect(response.json()).toMatchObject({
        statusCode: 400,
        fieldErrors: [{path: 'q'}],
      });
    },
  );

  it.each(['Dayton', 'qqqzzz'])('forbids caching the reply to %s', async q => {
    const response = await requestRoute('/geocode', {q});

    expect(response.headers['cache-control']).toBe('no-store');
  });
});

describe('GET /geocode/completions', () => {
  async function listLabels(q) {
    const response = await requestRoute('/geocode/completions', {q});
    return response.json().map(({label}) => label);
  }

  it.each([
    ['day', 'Dayton, OH'],
    ['St. Lo', 'St. Louis, MO'],
    ['springfield, new j', 'Springfield, NJ'],
    ['9810', 'Seattle, WA 98101'],
    ['ohio', 'Ohio'],
    ['new york', 'New York, NY'],
    ['sf', 'San Francisco, CA'],
    ['seatle', 'Seattle, WA'],
    ['12 Oak St, Dayton', 'Dayton, OH'],
  ])('completes %j with %s first', async (q, expected) => {
    expect((await listLabels(q))[0]).toBe(expected);
  });

  it('reads "st" both as a prefix and as Saint', async () => {
    expect(await listLabels('st')).toEqual(
      expect.arrayContaining(['Stockton, CA', 'Saint Paul, MN']),
    );
  });

  it.each(['s', 'north', '100'])('returns six completions for %j', async q => {
    expect(await listLabels(q)).toHaveLength(6);
  });

  it.each(['', ',', 'qqqzzz'])('returns none for %j', async q => {
    expect(await listLabels(q)).toEqual([]);
  });
});

describe('GET /geocode/localities', () => {
  it('returns the towns in bbox, largest first', async () => {
    const response = await requestRoute('/geocode/localities', {
      bbox: '-84.3,39.65,-84.1,39.85',
    });

    expect(response.json().slice(0, 2)).toEqual(
      ['Dayton', 'Kettering'].map(name => ({
        name,
        lat: expect.any(Number),
        lng: expect.any(Number),
        population: expect.any(Number),
      })),
    );
  });

  it('returns 40 towns for the whole world', async () => {
    const response = await requestRoute('/geocode/localities', {
      bbox: '-180,-90,180,90',
    });

    expect(response.json()).toHaveLength(40);
  });

  it('crosses the antimeridian', async () => {
    const response = await requestRoute('/geocode/localities', {
      bbox: '140,10,-150,25',
    });

    expect(response.json().map(({name}) => name)).toEqual(
      expect.arrayContaining(['Honolulu', 'Saipan']),
    );
  });

  it('answers 400 naming a malformed bbox', async () => {
    const response = await requestRoute('/geocode/localities', {bbox: '1,2,3'});

    expect(response.json()).toMatchObject({
      statusCode: 400,
      fieldErrors: [{path: 'bbox'}],
    });
  });
});
