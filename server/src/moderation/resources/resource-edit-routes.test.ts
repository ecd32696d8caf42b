import {describe, expect, it} from 'vitest';
import {CREDENTIALS, buildBackOffice} from '../../../test/back-office.js';

const PIN = {lat: 39.77, lng: -84.2};
const DATE_RANGE = {startDate: '2027-06-01', endDate: '2027-08-15'};

async function openResource(overrides) {
  const backOffice = await buildBackOffice();
  const {addResource, sendRequest, getJson} = backOffice;
  const resource = addResource(overrides);
  const path = `/resources/${resource.id}`;
  const getVersion = async () => (await getJson(path)).version;
  return {
    ...backOffice,
    resource,
    updateResource: async body =>
      (
        await sendRequest('PATCH', path, {version: await getVersion(), ...body})
      ).json(),
    listRevisions: async () => (await getJson(`${path}/revisions`)).items,
    revertRevision: async ({id}, body) =>
      (
        await sendRequest('POST', `${path}/revisions/${id}/revert`, {
          version: await getVersion(),
          ...body,
        })
      ).json(),
  };
}

it('creates a listing that searches find, with its creation in the history', async () => {
  const {app, sendRequest, getJson} = await buildBackOffice();

  const response = await sendRequest('POST', '/resources', {
    changes: {name: 'Hilltop Supper', type: 'meal_site'},
    pin: PIN,
  });

  const {resource} = response.json();
  const search = await app.inject(
    '/resources?bbox=-84.3,39.7,-84.1,39.8&lat=39.77&lng=-84.2',
  );
  expect(search.json()).toEqual([resource]);
  expect(
    (await getJson(`/resources/${resource.id}/revisions`)).items,
  ).toMatchObject([{before: null, canRevert: false}]);
});

describe('updating a listing', () => {
  it.each([
    ['adds a season', {changes: {season: DATE_RANGE}}, {season: DATE_RANGE}],
    [
      'adds a closure',
      {changes: {closures: [DATE_RANGE]}},
      {closures: [DATE_RANGE]},
    ],
    ['moves the pin', {pin: PIN}, PIN],
    ['closes it', {status: 'closed'}, {status: 'closed'}],
    [
      'marks it as verified',
      {isChecked: true},
      {lastVerified: '2027-01-12', isVerified: true},
    ],
  ])('%s and changes nothing else', async (_title, update, expectedFields) => {
    const {updateResource, resource} = await openResource();

    expect((await updateResource(update)).resource).toEqual({
      ...resource,
      ...expectedFields,
    });
  });

  it('reopens it', async () => {
    const {updateResource} = await openResource({status: 'closed'});

    expect((await updateResource({status: 'active'})).resource.status).toBe(
      'active',
    );
  });

  it("dates an evening check by the site's own calendar", async () => {
    const {updateResource, clock} = await openResource();
    clock.time = new Date('2027-01-13T02:00:00Z');

    expect(
      (await updateResource({isChecked: true})).resource.lastVerified,
    ).toBe('2027-01-12');
  });

  it('gets a 409 for an outdated version', async () => {
    const {updateResource} = await openResource();
    await updateResource({status: 'closed'});

    expect(await updateResource({version: 1, pin: PIN})).toMatchObject({
      statusCode: 409,
      code: 'resource_changed',
    });
  });

  it.each([
    [{changes: {address: {zip: '4540'}}, pin: PIN}, 'changes.address.zip'],
    [{changes: {address: {zip: '45403'}}}, 'pin'],
    [
      {changes: {season: {startDate: '2027-08-15', endDate: '2027-06-01'}}},
      'changes.season.endDate',
    ],
    [{changes: {lastVerified: '2027-01-01'}}, 'changes.lastVerified'],
  ])('refuses %j with an error at %s', async (update, expectedPath) => {
    const {updateResource} = await openResource();

    expect((await updateResource(update)).fieldErrors).toMatchObject([
      {path: expectedPath},
    ]);
  });

  it('gets a 404 for an unknown id', async () => {
    const {sendRequest} = await buildBackOffice();

    expect(
      (await sendRequest('PATCH', '/resources/r_0', {version: 1})).statusCode,
    ).toBe(404);
  });
});

describe('the history', () => {
  it('tells who changed what, newest first', async () => {
    const {updateResource, listRevisions} = await openResource();
    await updateResource({changes: {name: 'Eastside Market'}});
    await updateResource({status: 'closed'});

    expect(await listRevisions()).toMatchObject([
      {changedFields: ['status']},
      {
        authorName: CREDENTIALS.email,
        createdAt: '2027-01-12T15:00:00.000Z',
        changedFields: ['name'],
        before: {name: 'Eastside Pantry'},
        after: {name: 'Eastside Market'},
      },
    ]);
  });

  it('reverts one revision, keeps later changes to other fields, and records the revert', async () => {
    const {updateResource, listRevisions, revertRevision, resource} =
      await openResource();
    await updateResource({changes: {phone: null, email: 'hello@example.org'}});
    await updateResource({changes: {name: 'Eastside Market'}});
    const [, contactRevision] = await listRevisions();

    const reverted = await revertRevision(contactRevision);

    expect(reverted.resource).toEqual({...resource, name: 'Eastside Market'});
    expect((await listRevisions())[0].changedFields).toEqual([
      'phone',
      'email',
    ]);
  });

  it.each([
    ['the same field', {changes: {name: 'First'}}, {changes: {name: 'Second'}}],
    [
      'the address of a moved pin',
      {pin: PIN},
      {changes: {address: {line1: '48 Linden Ave'}}, pin: PIN},
    ],
  ])(
    'refuses to revert when a later revision changed %s',
    async (_title, firstUpdate, secondUpdate) => {
      const {updateResource, listRevisions, revertRevision} =
        await openResource();
      await updateResource(firstUpdate);
      await updateResource(secondUpdate);
      const [, firstRevision] = await listRevisions();

      expect(firstRevision.canRevert).toBe(false);
      expect(await revertRevision(firstRevision)).toMatchObject({
        statusCode: 409,
        code: 'conflict',
      });
    },
  );

  it('refuses to revert from an outdated version', async () => {
    const {updateResource, listRevisions, revertRevision} =
      await openResource();
    await updateResource({status: 'closed'});
    const [revision] = await listRevisions();

    expect(await revertRevision(revision, {version: 1})).toMatchObject({
      statusCode: 409,
      code: 'resource_changed',
    });
  });
});
