/** Writes `gazetteer/*.json` from the GeoNames and Census data in the dev dependencies. */
import {writeFileSync} from 'node:fs';
import {
  getGazetteerFileUrl,
  type GazetteerRows,
} from '../src/geocoding/gazetteer-files.js';
import {groupByKeys} from '../src/geocoding/group-by-keys.js';
import type {Coordinates} from '../src/resources/geometry.js';
import {findCentralItem, findNearest} from './gazetteer/nearest.js';
import {choosePosition, readPostalAreas} from './gazetteer/postal-areas.js';
import {getTownKey, readTowns} from './gazetteer/towns.js';

function roundPosition({lat, lng}: Coordinates): [lat: number, lng: number] {
  return [Number(lat.toFixed(4)), Number(lng.toFixed(4))];
}

function writeRows<Name extends keyof GazetteerRows>(
  name: Name,
  rows: GazetteerRows[Name][],
): void {
  const lines = rows.map(row => JSON.stringify(row));
  writeFileSync(getGazetteerFileUrl(name), `[\n${lines.join(',\n')}\n]\n`);
  console.log(`${name}: ${rows.length} rows`);
}

const towns = readTowns();
const postalAreas = readPostalAreas().map(area => {
  const {lat, lng} = choosePosition(area, towns.get(getTownKey(area)));
  return {...area, lat, lng};
});
for (const [key, areas] of groupByKeys(postalAreas, area => [
  getTownKey(area),
])) {
  if (!towns.has(key)) {
    towns.set(key, {...findCentralItem(areas), population: 0});
  }
}
const postalAreasByState = groupByKeys(postalAreas, ({state}) => [state]);

writeRows(
  'states',
  [...postalAreasByState].map(([state, areas]) => [
    state,
    ...roundPosition(findCentralItem(areas)),
  ]),
);
writeRows(
  'counties',
  [
    ...new Map(
      postalAreas.map(({county, state}) => [
        county.fips,
        `${county.name}, ${state}`,
      ]),
    ),
  ].sort(),
);
writeRows(
  'localities',
  [...towns.values()]
    .sort((first, second) => second.population - first.population)
    .map(town => [
      town.name,
      town.state,
      ...roundPosition(town),
      town.population,
      findNearest(postalAreasByState.get(town.state) ?? [], town).zip,
    ]),
);
writeRows(
  'zip-codes',
  postalAreas.map(area => [
    area.zip,
    towns.get(getTownKey(area))?.name ?? area.name,
    area.state,
    ...roundPosition(area),
    area.county.fips,
  ]),
);
