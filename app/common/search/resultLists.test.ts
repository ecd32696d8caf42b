import {buildResource, DAYTON, TEST_TIME} from '../../../test/factories';
import {
  countLanguages,
  listOpeningNext,
  listWithUnknownHours,
  sortByDistance,
} from './resultLists';

const TIME_MS = Date.parse(TEST_TIME);

function buildTuesdayResource(id: string, open: string, overrides = {}) {
  return buildResource({
    id,
    hours: [{day: 2, open, close: '23:00'}],
    ...overrides,
  });
}

it('sorts by distance from the exact center', () => {
  const near = buildResource({lat: DAYTON.lat - 0.0003});
  const far = buildResource({lat: DAYTON.lat + 0.0004});

  expect(sortByDistance([far, near], DAYTON)).toEqual([near, far]);
});

describe('listOpeningNext', () => {
  it('keeps the nearer of two resources that open together first', () => {
    const resources = ['near', 'far'].map(id =>
      buildTuesdayResource(id, '12:00'),
    );

    expect(listOpeningNext(resources, [], TIME_MS)).toEqual(resources);
  });

  it('compares waiting times across time zones', () => {
    const central = buildTuesdayResource('central', '11:00', {
      timeZone: 'America/Chicago',
    });
    const eastern = buildTuesdayResource('eastern', '11:30');

    expect(listOpeningNext([central, eastern], [], TIME_MS)).toEqual([
      eastern,
      central,
    ]);
  });

  it('leaves out resources that are open, have unknown hours or never open again', () => {
    const resources = [
      buildTuesdayResource('open', '09:00'),
      buildResource({hours: []}),
      buildTuesdayResource('ended', '12:00', {
        season: {startDate: '2026-06-01', endDate: '2026-08-15'},
      }),
    ];

    expect(listOpeningNext(resources, [], TIME_MS)).toEqual([]);
  });
});

it('treats hours that are all for another category as unknown', () => {
  const resource = buildResource({
    hours: [{day: 2, open: '09:00', close: '13:00', service: 'groceries'}],
  });

  expect(listWithUnknownHours([resource], ['meals'])).toEqual([resource]);
  expect(listWithUnknownHours([resource], ['groceries'])).toEqual([]);
});

it('counts each resource once per primary language, most frequent first', () => {
  const resources = [['vi'], ['es', 'es-MX'], ['es-PR'], []].map(languages =>
    buildResource({languages}),
  );

  expect([...countLanguages(resources)]).toEqual([
    ['es', 2],
    ['vi', 1],
  ]);
});
