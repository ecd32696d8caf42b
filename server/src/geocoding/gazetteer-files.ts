import {readFileSync} from 'node:fs';

/** The row type of each file in `gazetteer/`; see `scripts/generate-gazetteer.ts`. */
export type GazetteerRows = {
  states: [state: string, lat: number, lng: number];
  counties: [countyFips: string, label: string];
  /** Sorted by population, descending. */
  localities: [
    name: string,
    state: string,
    lat: number,
    lng: number,
    population: number,
    nearestZip: string,
  ];
  /** Sorted by ZIP code. */
  'zip-codes': [
    zip: string,
    city: string,
    state: string,
    lat: number,
    lng: number,
    countyFips: string,
  ];
};

export function getGazetteerFileUrl(name: keyof GazetteerRows): URL {
  return new URL(`../../gazetteer/${name}.json`, import.meta.url);
}

export function readGazetteerRows<Name extends keyof GazetteerRows>(
  name: Name,
): GazetteerRows[Name][] {
  const json = readFileSync(getGazetteerFileUrl(name), 'utf8');
  return JSON.parse(json) as GazetteerRows[Name][];
}
