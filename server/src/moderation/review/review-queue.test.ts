import {addMinutes} from 'date-fns';
import {expect, it} from 'vitest';
import {buildBackOffice} from '../../../test/back-office.js';
import {buildResourceFields} from '../../../test/factories.js';
import {PAGE_SIZE} from '../paging.js';

const {name, type, address} = buildResourceFields();
const NEW_SITE = {changes: {name, type, address}};

function listServerIds({items}) {
  return items.map(group => group.suggestions.map(({serverId}) => serverId));
}

it('groups by site, in the order of the oldest suggestion of each', async () => {
  const {addResource, addSuggestion, getJson, clock} = await buildBackOffice();
  const [kitchen, pantry] = [addResource(), addResource()];
  const serverIds = [];
  for (const suggestion of [
    {resourceId: pantry.id},
    NEW_SITE,
    {resourceId: kitchen.id},
    {resourceId: pantry.id},
    NEW_SITE,
  ]) {
    serverIds.push((await addSuggestion(suggestion)).serverId);
    clock.time = addMinutes(clock.time, 1);
  }

  const queue = await getJson('/suggestions');

  expect(listServerIds(queue)).toEqual([
    [serverIds[0], serverIds[3]],
    [serverIds[1]],
    [serverIds[2]],
    [serverIds[4]],
  ]);
  expect(queue.items.map(group => group.resource?.id)).toEqual([
    pantry.id,
    undefined,
    kitchen.id,
    undefined,
  ]);
});

it('counts and filters reports and proposed sites', async () => {
  const {addResource, addSuggestion, getJson} = await buildBackOffice();
  const resourceId = addResource().id;
  await addSuggestion({resourceId});
  const report = await addSuggestion({resourceId, flags: ['not_free']});
  const newSite = await addSuggestion(NEW_SITE);

  const flagged = await getJson('/suggestions', {filter: 'flagged'});

  expect(flagged.counts).toEqual({all: 3, flagged: 1, new: 1});
  expect(listServerIds(flagged)).toEqual([[report.serverId]]);
  expect(listServerIds(await getJson('/suggestions', {filter: 'new'}))).toEqual(
    [[newSite.serverId]],
  );
});

it('leaves out a withdrawn suggestion', async () => {
  const {app, addSuggestion, getJson} = await buildBackOffice();
  const {serverId, installId} = await addSuggestion(NEW_SITE);

  await app.inject({
    method: 'POST',
    url: `/suggestions/${serverId}/withdraw`,
    payload: {installId},
  });

  expect(await getJson('/suggestions')).toMatchObject({
    items: [],
    counts: {all: 0},
  });
});

it('continues on a second page', async () => {
  const {addResource, addSuggestion, getJson} = await buildBackOffice();
  for (let index = 0; index < PAGE_SIZE; index++) {
    await addSuggestion({resourceId: addResource().id});
  }
  const last = await addSuggestion(NEW_SITE);

  const secondPage = await getJson('/suggestions', {page: '2'});

  expect((await getJson('/suggestions')).hasNextPage).toBe(true);
  expect(secondPage.hasNextPage).toBe(false);
  expect(listServerIds(secondPage)).toEqual([[last.serverId]]);
});

it('lists the 10 oldest suggestions of a site and counts all', async () => {
  const {addResource, addSuggestion, getJson} = await buildBackOffice();
  const resourceId = addResource().id;
  await Promise.all(
    Array.from({length: 12}, () => addSuggestion({resourceId})),
  );

  const [group] = (await getJson('/suggestions')).items;

  expect(group.suggestionCount).toBe(12);
  expect(group.suggestions).toHaveLength(10);
});

it('shows nothing that identifies the sender, in the queue or the review', async () => {
  const {addSuggestion, getJson, database} = await buildBackOffice();
  const {serverId, installId, localId} = await addSuggestion(NEW_SITE);
  const installHash = database.$client
    .prepare('SELECT install_hash FROM suggestions')
    .pluck()
    .get();

  const replies = JSON.stringify([
    await getJson('/suggestions'),
    await getJson(`/suggestions/${serverId}`),
  ]);

  expect(replies).toContain(serverId);
  expect(replies).not.toMatch(
    new RegExp([installId, localId, installHash].join('|')),
  );
});
