import {describe, expect, it} from 'vitest';
import {CREDENTIALS, buildBackOffice} from '../../../test/back-office.js';

const HOURS = [{day: 4, open: '15:00', close: '18:30'}];
const PIN = {lat: 39.77, lng: -84.2};
const NEW_SITE = {
  name: 'Wright Street Fridge',
  type: 'other',
  address: {line1: '310 Wright St', city: 'Dayton', state: 'OH', zip: '45402'},
};

/** A listing, and a pending suggestion about it that the moderator has opened. */
async function openReview(overrides = {}) {
  const backOffice = await buildBackOffice();
  const {app, addResource, addSuggestion, sendRequest} = backOffice;
  const resource = addResource();
  const suggestion = await addSuggestion({
    resourceId: resource.id,
    ...overrides,
  });
  const {serverId, installId} = suggestion;
  return {
    ...backOffice,
    resource,
    suggestion,
    sendDecision: (decision, body) =>
      sendRequest('POST', `/suggestions/${serverId}/${decision}`, {
        suggestionVersion: 1,
        resourceVersion: 1,
        ...body,
      }),
    getPublishedResource: async (id = resource.id) =>
      (await app.inject(`/resources/${id}`)).json(),
    getSenderState: async () =>
      (await app.inject({url: '/suggestions', query: {installId}})).json()[0]
        .state,
  };
}

describe('accepting', () => {
  it('publishes the changes and tells the sender', async () => {
    const changes = {hours: HOURS, phone: null};
    const {sendDecision, getPublishedResource, getSenderState, resource} =
      await openReview({changes});

    await sendDecision('accept', {changes});

    expect(await getPublishedResource()).toEqual({
      ...resource,
      hours: HOURS,
      phone: undefined,
    });
    expect(await getSenderState()).toBe('accepted');
  });

  it('applies only the chosen fields, as the moderator corrected them', async () => {
    const {sendDecision, getPublishedResource, resource} = await openReview({
      changes: {name: 'eastside pantree', hours: HOURS},
      flags: ['closed'],
    });

    await sendDecision('accept', {changes: {name: 'Eastside Food Pantry'}});

    expect(await getPublishedResource()).toEqual({
      ...resource,
      name: 'Eastside Food Pantry',
    });
  });

  it.each([
    [false, {lastVerified: '2026-12-01', isVerified: false}],
    [true, {lastVerified: '2027-01-12', isVerified: true}],
  ])('with isChecked %s leaves %o', async (isChecked, expected) => {
    const {sendDecision, getPublishedResource} = await openReview({
      changes: {hours: HOURS},
    });

    await sendDecision('accept', {changes: {hours: HOURS}, isChecked});

    expect(await getPublishedResource()).toMatchObject(expected);
  });

  it.each(['closed', 'not_free'])('the flag %s closes the site', async flag => {
    const {sendDecision, getPublishedResource} = await openReview({
      flags: [flag],
    });

    await sendDecision('accept', {flags: [flag]});

    expect((await getPublishedResource()).status).toBe('closed');
  });

  it('a new address needs the pin', async () => {
    const changes = {address: {line1: '48 Linden Ave'}};
    const {sendDecision, getSenderState} = await openReview({changes});

    const response = await sendDecision('accept', {changes});

    expect(response.json()).toMatchObject({
      statusCode: 400,
      fieldErrors: [{path: 'pin', code: 'required'}],
    });
    expect(await getSenderState()).toBe('pending');
  });

  it('a new street keeps the rest of the address and moves the pin', async () => {
    const changes = {address: {line1: '48 Linden Ave'}};
    const {sendDecision, getPublishedResource} = await openReview({changes});

    await sendDecision('accept', {changes, pin: PIN});

    expect(await getPublishedResource()).toMatchObject({
      ...PIN,
      address: {line1: '48 Linden Ave', city: 'Dayton'},
    });
  });

  it('leaves the listing as it was when the decision cannot be stored', async () => {
    const {sendDecision, getPublishedResource, database, resource} =
      await openReview();
    database.$client.exec(
      "CREATE TRIGGER fail BEFORE UPDATE ON suggestions BEGIN SELECT raise(ABORT, 'fault'); END",
    );

    const response = await sendDecision('accept', {changes: {hours: HOURS}});

    expect(response.statusCode).toBe(500);
    expect(await getPublishedResource()).toEqual(resource);
  });

  it('records the moderator', async () => {
    const {sendDecision, getJson, suggestion} = await openReview();

    await sendDecision('accept');

    expect(
      (await getJson(`/suggestions/${suggestion.serverId}`)).suggestion
        .reviewedBy,
    ).toBe(CREDENTIALS.email);
  });
});

describe('a proposed site', () => {
  const proposal = {resourceId: undefined, changes: NEW_SITE};

  it('is published at the pin that the moderator sets, as not yet checked', async () => {
    const {sendDecision, getPublishedResource} = await openReview(proposal);

    const {resourceId} = (
      await sendDecision('accept', {changes: NEW_SITE, pin: PIN})
    ).json();

    expect(await getPublishedResource(resourceId)).toMatchObject({
      ...NEW_SITE,
      ...PIN,
      hours: [],
      status: 'active',
      isVerified: false,
    });
  });

  it.each([
    [{changes: NEW_SITE}, {path: 'pin', code: 'required'}],
    [
      {changes: NEW_SITE, pin: {lat: 39.77, lng: 84.2}},
      {path: 'pin', code: 'outside_us'},
    ],
    [
      {changes: NEW_SITE, pin: {lat: 139, lng: -84.2}},
      {path: 'pin.lat', code: 'invalid'},
    ],
    [
      {changes: {...NEW_SITE, name: undefined}, pin: PIN},
      {path: 'changes.name', code: 'required'},
    ],
  ])('is refused with field error %#', async (body, expectedError) => {
    const {sendDecision} = await openReview(proposal);

    expect(
      (await sendDecision('accept', body)).json().fieldErrors,
    ).toMatchObject([expectedError]);
  });
});

it('rejecting leaves the listing as it is and tells the sender', async () => {
  const {sendDecision, getPublishedResource, getSenderState, resource} =
    await openReview({flags: ['closed']});

  await sendDecision('reject');

  expect(await getPublishedResource()).toEqual(resource);
  expect(await getSenderState()).toBe('rejected');
});

describe.each(['accept', 'reject'])('%s', decision => {
  it('gets a 409 when the suggestion was withdrawn meanwhile', async () => {
    const {app, suggestion, sendDecision} = await openReview();
    await app.inject({
      method: 'POST',
      url: `/suggestions/${suggestion.serverId}/withdraw`,
      payload: suggestion,
    });

    expect((await sendDecision(decision)).json()).toMatchObject({
      statusCode: 409,
      code: 'already_withdrawn',
    });
  });

  it('gets a 409 when the suggestion was replaced meanwhile', async () => {
    const {addSuggestion, suggestion, sendDecision} = await openReview();
    await addSuggestion({...suggestion, note: 'A different note'});

    expect((await sendDecision(decision)).json()).toMatchObject({
      statusCode: 409,
      code: 'suggestion_changed',
    });
  });

  it('gets a 409 when the suggestion was decided meanwhile', async () => {
    const {sendDecision} = await openReview();
    await sendDecision('reject');

    expect((await sendDecision(decision)).json()).toMatchObject({
      statusCode: 409,
      code: 'already_reviewed',
    });
  });

  it('gets a 409 when the listing changed meanwhile', async () => {
    const {sendRequest, resource, sendDecision, getSenderState} =
      await openReview();
    await sendRequest('PATCH', `/resources/${resource.id}`, {
      version: 1,
      changes: {hours: HOURS},
    });

    expect((await sendDecision(decision)).json()).toMatchObject({
      statusCode: 409,
      code: 'resource_changed',
    });
    expect(await getSenderState()).toBe('pending');
  });

  it('gets a 400 without resourceVersion', async () => {
    const {sendDecision} = await openReview();

    const response = await sendDecision(decision, {resourceVersion: undefined});

    expect(response.json().fieldErrors).toMatchObject([
      {path: 'resourceVersion', code: 'required'},
    ]);
  });

  it('gets a 404 for an unknown suggestion', async () => {
    const {sendRequest} = await buildBackOffice();

    const response = await sendRequest('POST', `/suggestions/s_0/${decision}`, {
      suggestionVersion: 1,
    });

    expect(response.statusCode).toBe(404);
  });
});
