import {describe, expect, it} from 'vitest';
import {buildResourceFields} from '../../test/factories.js';
import {TEST_TIME, openTestDatabase} from '../../test/test-app.js';
import {createResourceRepository} from './resource-repository.js';

const MODERATOR = {
  author: {kind: 'moderator', name: 'ana@example.org'},
  time: TEST_TIME,
};
const IMPORT = {author: {kind: 'import', name: 'County list'}, time: TEST_TIME};
const EMPTY_ADDRESS = {line1: '', city: '', state: '', zip: ''};

function insertResource(overrides = {}, context = IMPORT) {
  const repository = createResourceRepository(openTestDatabase());
  const {resource} = repository.insertResource(
    buildResourceFields(overrides),
    context,
  );
  const updateResource = (changes, updateContext) =>
    repository.updateResource(
      resource.id,
      buildResourceFields(changes),
      updateContext,
    );
  return {repository, resource, updateResource};
}

describe('insertResource', () => {
  it.each([
    ['El Paso', 'TX', 31.759, -106.487, 'America/Denver'],
    ['Pensacola', 'FL', 30.421, -87.217, 'America/Chicago'],
    ['the Navajo Nation', 'AZ', 35.68, -109.06, 'America/Denver'],
    ['Hagåtña', 'GU', 13.475, 144.75, 'Pacific/Guam'],
    ['an offshore point', 'NC', 34, -74, 'America/New_York'],
  ])('derives the time zone of %s', (_name, state, lat, lng, expected) => {
    const {resource} = insertResource({
      lat,
      lng,
      address: {...EMPTY_ADDRESS, state},
    });

    expect(resource.timeZone).toBe(expected);
  });

  it('derives a missing state and no other part of the address', () => {
    const {resource} = insertResource({address: EMPTY_ADDRESS});

    expect(resource.address).toEqual({...EMPTY_ADDRESS, state: 'OH'});
  });

  it.each([
    [{type: 'other', services: ['delivery']}, []],
    [{type: 'mobile', services: ['produce']}, ['groceries']],
    [{type: 'pantry', services: ['dinner']}, ['meals', 'groceries']],
    [{type: 'other', services: ['kids_meals']}, ['meals', 'kids']],
    [{type: 'other', services: [], audience: 'kids'}, ['kids']],
  ])('derives the categories of %j', (fields, expected) => {
    expect(insertResource(fields).resource.categories).toEqual(expected);
  });

  it('records who created a resource in the back office', () => {
    const {repository, resource} = insertResource({}, MODERATOR);

    expect(repository.listRevisions(resource.id)).toMatchObject([
      {authorName: 'ana@example.org', before: null, version: 1},
    ]);
  });
});

describe('updateResource', () => {
  it('records the values before and after under a new version', () => {
    const {repository, resource, updateResource} = insertResource();

    updateResource({name: 'Westside Pantry'}, MODERATOR);

    expect(repository.listRevisions(resource.id)).toMatchObject([
      {
        version: 2,
        before: {name: 'Eastside Pantry'},
        after: {name: 'Westside Pantry'},
      },
    ]);
  });

  it('treats another key order as unchanged', () => {
    const {updateResource} = insertResource();

    const result = updateResource(
      {hours: [{close: '13:00', open: '09:00', day: 2}]},
      IMPORT,
    );

    expect(result).toMatchObject({version: 1, changedFields: []});
  });

  it('moves the resource in the spatial index', () => {
    const {repository, resource, updateResource} = insertResource();

    const moved = updateResource({lat: 39.9}, MODERATOR).resource;

    expect(repository.findResourcesNear(resource, 1)).toEqual([]);
    expect(repository.findResourcesNear(moved, 1)).toEqual([moved]);
  });

  it('keeps corrected fields when an import updates the others', () => {
    const {updateResource} = insertResource();
    updateResource({phone: undefined, status: 'closed'}, MODERATOR);

    const {resource} = updateResource({name: 'Renamed Pantry'}, IMPORT);

    expect(resource).toMatchObject({
      name: 'Renamed Pantry',
      phone: undefined,
      status: 'closed',
    });
  });

  it('keeps the pin when a moderator corrected the address', () => {
    const {updateResource} = insertResource();
    updateResource({address: EMPTY_ADDRESS}, MODERATOR);

    const {resource} = updateResource({lat: 39.7, lng: -84.2}, IMPORT);

    expect(resource).toMatchObject({lat: 39.758, lng: -84.191});
  });

  it('keeps both coordinates when a moderator corrected one', () => {
    const {updateResource} = insertResource();
    updateResource({lat: 39.76}, MODERATOR);

    const {resource} = updateResource({lat: 39.7, lng: -84.2}, IMPORT);

    expect(resource).toMatchObject({lat: 39.76, lng: -84.191});
  });

  it.each([
    ['2027-01-01', {lastVerified: '2027-01-05', isVerified: true}],
    ['2027-01-10', {lastVerified: '2027-01-10', isVerified: false}],
  ])(
    "keeps the later of a moderator's check and an import dated %s",
    (lastVerified, expected) => {
      const {updateResource} = insertResource();
      updateResource({lastVerified: '2027-01-05', isVerified: true}, MODERATOR);

      expect(updateResource({lastVerified}, IMPORT).resource).toMatchObject(
        expected,
      );
    },
  );
});
