import {buildResource, DAYTON} from '../../../test/factories';
import {
  createClusterIndex,
  getClusterZoom,
  getExpansionSpanKm,
} from './clustering';
import {buildRegion, containsPosition} from './region';

const MAP_WIDTH = 390;

/** Resources on a line to the north, `latStep` degrees apart. */
function buildResourceLine(count: number, latStep: number) {
  return Array.from({length: count}, (_, index) =>
    buildResource({id: `r_${index}`, lat: DAYTON.lat + index * latStep}),
  );
}

function getGroups(resources, region) {
  return createClusterIndex(resources)(
    getClusterZoom(resources, region, MAP_WIDTH),
  );
}

it('gives no group for no resources', () => {
  expect(getGroups([], buildRegion(DAYTON, 5))).toEqual([]);
});

it('puts each of more than 200 visible resources in exactly one group', () => {
  const resources = buildResourceLine(300, 0.0005);

  const groups = getGroups(resources, buildRegion(DAYTON, 50));

  const members = groups.flatMap(group => group.resources);
  expect(groups.length).toBeLessThan(20);
  expect(members).toHaveLength(300);
  expect(new Set(members).size).toBe(300);
});

it('does not cluster when at most 200 of the resources are in view', () => {
  expect(
    getGroups(buildResourceLine(300, 0.0005), buildRegion(DAYTON, 5)),
  ).toHaveLength(300);
});

it.each([0, 0.00005])(
  'gives resources %s degrees apart one group that cannot expand',
  latStep => {
    const resources = buildResourceLine(2, latStep);

    expect(getGroups(resources, buildRegion(DAYTON, 5))).toMatchObject([
      {resources, isExpandable: false},
    ]);
  },
);

it('keeps a group’s id when an unrelated resource is removed', () => {
  const pair = buildResourceLine(2, 0);
  const region = buildRegion(DAYTON, 5);

  const [{id}] = getGroups(pair, region);

  expect(
    getGroups([buildResource({id: 'other'}), ...pair], region).map(
      group => group.id,
    ),
  ).toContain(id);
});

it('expands a cluster to a smaller region that shows all its resources', () => {
  const region = buildRegion(DAYTON, 50);
  const [group] = getGroups(buildResourceLine(300, 0.0005), region);

  const spanKm = getExpansionSpanKm(group, region);

  expect(spanKm).toBeLessThanOrEqual(25);
  expect(
    group.resources.filter(
      resource => !containsPosition(buildRegion(group, spanKm), resource),
    ),
  ).toEqual([]);
});
