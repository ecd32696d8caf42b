import type {Database} from '../database/open-database.js';
import {encodeJson, type EncodedJson} from '../http/send-stored-json.js';
import {createResourceSearch, type SearchQuery} from './resource-search.js';

export interface SearchTask {
  query: SearchQuery;
  allowsGzip: boolean;
}

export function createSearchHandler(
  database: Database,
): (task: SearchTask) => EncodedJson {
  const searchResources = createResourceSearch(database);
  return ({query, allowsGzip}) =>
    encodeJson(searchResources(query), allowsGzip);
}
