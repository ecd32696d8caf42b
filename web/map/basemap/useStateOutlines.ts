import {useQuery} from '@tanstack/react-query';
import axios from 'axios';
import type {MultiLineString, MultiPolygon} from 'geojson';
import {merge, mesh} from 'topojson-client';
import type * as TopoJson from 'topojson-specification';
import statesUrl from 'us-atlas/states-10m.json?url';

export type StateOutlines = {
  nation: MultiPolygon;
  /** Only the lines between two states, so no shoreline. */
  borders: MultiLineString;
};

type StatesTopology = TopoJson.Topology<{
  states: {
    type: 'GeometryCollection';
    geometries: (TopoJson.Polygon | TopoJson.MultiPolygon)[];
  };
}>;

async function fetchStateOutlines(): Promise<StateOutlines> {
  const {data: topology} = await axios.get<StatesTopology>(statesUrl);
  const {states} = topology.objects;
  return {
    nation: merge(topology, states.geometries),
    borders: mesh(topology, states, (first, second) => first !== second),
  };
}

export function useStateOutlines(isEnabled = true): StateOutlines | undefined {
  return useQuery({
    queryKey: ['stateOutlines'],
    queryFn: fetchStateOutlines,
    enabled: isEnabled,
    staleTime: Infinity,
    // The service worker has the file.
    networkMode: 'always',
  }).data;
}
