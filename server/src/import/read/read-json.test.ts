import {describe, expect, it} from 'vitest';
import {buildResourceFields} from '../../../test/factories.js';
import {createTestImporter} from '../../../test/import-files.js';

const ROW = {name: 'Eastside Pantry', lat: 39.758, lng: -84.191};
const properties = {name: ROW.name};
const coordinates = [ROW.lng, ROW.lat];

function importElement(tags, overrides = {}) {
  const element = {
    type: 'node',
    id: 1,
    lat: ROW.lat,
    lon: ROW.lng,
    timestamp: '2026-03-19T06:14:20Z',
    tags: {name: ROW.name, social_facility: 'food_bank', ...tags},
    ...overrides,
  };
  return createTestImporter().importJson({version: 0.6, elements: [element]});
}

describe('JSON layouts', () => {
  it.each([
    ['an array of rows', [ROW]],
    ['rows under a key', {count: 1, data: [ROW]}],
    [
      'rows in a result object',
      {result: {fields: [{id: 'name'}], records: [ROW]}},
    ],
    [
      'a nested position',
      [{...properties, location: {latitude: ROW.lat, longitude: ROW.lng}}],
    ],
    [
      'a nested point',
      [{...properties, location: {type: 'Point', coordinates}}],
    ],
    [
      'GeoJSON points',
      {features: [{properties, geometry: {type: 'Point', coordinates}}]},
    ],
    [
      'GeoJSON polygons',
      {
        features: [
          {
            properties,
            geometry: {
              coordinates: [
                [
                  [-84.192, 39.757],
                  [-84.19, 39.759],
                ],
              ],
            },
          },
        ],
      },
    ],
    [
      'ArcGIS features in EPSG:3857',
      {
        fields: [{name: 'name'}],
        features: [
          {attributes: properties, geometry: {x: -9372099.2, y: 4830837.6}},
        ],
      },
    ],
  ])('reads %s', async (_, value) => {
    const {resource, summary} = await createTestImporter().importJson(value);

    expect(resource).toMatchObject({
      name: ROW.name,
      lat: expect.closeTo(ROW.lat, 3),
      lng: expect.closeTo(ROW.lng, 3),
    });
    expect(summary.rowCount).toBe(1);
  });

  it.each([
    [{tuesday: '9am-1pm'}],
    [{tuesday: {open: '9am', close: '1pm'}}],
    [[{day: 'Tuesday', open: '9am', close: '1pm'}]],
  ])('reads the nested hours %j', async hours => {
    const {resource} = await createTestImporter().importJson([{...ROW, hours}]);

    expect(resource.hours).toEqual([{day: 2, open: '09:00', close: '13:00'}]);
  });
});

describe('Overpass JSON', () => {
  it('reads the tags of a way at its center', async () => {
    const {resource} = await importElement(
      {
        social_facility: 'soup_kitchen',
        'social_facility:for': 'senior',
        'addr:housenumber': '12',
        'addr:street': 'Oak Street',
        'contact:phone': '+1-937-555-0123',
        opening_hours: 'Tu[2] 09:00-13:00',
      },
      {
        type: 'way',
        lat: undefined,
        lon: undefined,
        center: {lat: 39.76, lon: -84.2},
      },
    );

    expect(resource).toMatchObject({
      type: 'meal_site',
      audience: 'seniors',
      address: {line1: '12 Oak Street', city: '', state: 'OH', zip: ''},
      lat: 39.76,
      phone: '+19375550123',
      hours: [{day: 2, weeksOfMonth: [2]}],
    });
  });

  it.each([
    [{}, {lastVerified: '2026-03-19', isVerified: false}],
    [{check_date: '2025-08'}, {lastVerified: '2025-08-01', isVerified: true}],
  ])('dates an element with the tags %j', async (tags, expected) => {
    const {resource} = await importElement(tags);

    expect(resource).toMatchObject(expected);
  });

  it.each([
    [{social_facility: 'shelter'}, 'not_food'],
    [{access: 'private'}, 'not_public'],
    [{fee: 'yes'}, 'not_free'],
    [{disused: 'yes'}, 'closed'],
    [{name: undefined}, 'missing_name'],
  ])('skips an element with the tags %j', async (tags, code) => {
    const {summary} = await importElement(tags);

    expect(summary.skippedRows).toMatchObject([{rowNumber: 1, code}]);
  });
});

describe('the Resource shape', () => {
  it('keeps the id, status, source and verification', async () => {
    const fields = buildResourceFields({
      status: 'closed',
      isVerified: true,
      source: {name: 'County list'},
    });

    const {resource} = await createTestImporter().importJson([
      {id: 'r_81', ...fields},
    ]);

    expect(resource).toMatchObject({id: 'r_81', ...fields});
  });

  it('credits the import for a resource without a source', async () => {
    const {resource} = await createTestImporter().importJson([
      buildResourceFields(),
    ]);

    expect(resource.source).toEqual({name: 'Valley Food Bank'});
  });

  it('skips a resource with an invalid field, and names the field', async () => {
    const hours = [{day: 9, open: '09:00', close: '13:00'}];

    const {summary} = await createTestImporter().importJson([
      buildResourceFields({hours}),
    ]);

    expect(summary.skippedRows[0].message).toContain('hours.0.day');
  });

  it('gives a new id to a resource whose id another source uses', async () => {
    const {importJson} = createTestImporter();
    await importJson([{id: '1', ...buildResourceFields()}]);
    const other = {
      id: '1',
      ...buildResourceFields({name: 'Hilltop', lat: 39.9}),
    };

    const {resources} = await importJson([other], {sourceName: 'Other'});

    expect(resources).toMatchObject([
      {id: '1', name: 'Eastside Pantry'},
      {name: 'Hilltop'},
    ]);
  });

  it('keeps both resources of a repeated id, in a second import too', async () => {
    const {importJson} = createTestImporter();
    const items = ['Eastside', 'Hilltop'].map(name => ({
      id: '1',
      ...buildResourceFields({name}),
    }));
    const first = await importJson(items);

    const second = await importJson(items);

    expect(first.resources).toHaveLength(2);
    expect(second.resources).toEqual(first.resources);
  });
});
