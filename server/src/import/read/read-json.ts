import type {Readable} from 'node:stream';
import {JSONParser, type ParsedElementInfo} from '@streamparser/json';
import {convertJsonItem} from './json-items.js';
import {readText} from './read-text.js';
import {isObject, type SourceRecord} from './source-record.js';

/** Arrays of objects that describe the file instead of listing sites. */
const METADATA_KEYS = new Set<unknown>([
  'fields',
  'columns',
  'links',
  'errors',
  'sources',
  'categories',
]);
const NESTED_LIST_KEY_PATTERN =
  /^(records|results|items|rows|features|locations|sites)$/;

/** ArcGIS flags a page of a longer result; Overpass remarks on a timeout. */
function isTruncationFlag({key, value}: ParsedElementInfo): boolean {
  return (
    (key === 'exceededTransferLimit' && value === true) ||
    (key === 'remark' && /error/i.test(String(value)))
  );
}

/** The sites in `[…]`, `{"features": […]}` or `{"result": {"records": […]}}`. */
function listItems({key, value, stack}: ParsedElementInfo): unknown[] {
  if (stack.length === 1) {
    return typeof key === 'number' ? [value] : [];
  }
  if (typeof key === 'number') {
    return isObject(value) && !METADATA_KEYS.has(stack[1].key) ? [value] : [];
  }
  return Array.isArray(value) && NESTED_LIST_KEY_PATTERN.test(key ?? '')
    ? value
    : [];
}

/** Row numbers count the items of the list from 1. */
export async function* readJson(bytes: Readable): AsyncGenerator<SourceRecord> {
  const {sample, chunks} = await readText(bytes);
  const isArray = sample.trimStart().startsWith('[');
  const parser = new JSONParser({
    paths: isArray ? ['$.*'] : ['$.*.*', '$.exceededTransferLimit', '$.remark'],
    keepStack: false,
  });
  const records: SourceRecord[] = [];
  let rowNumber = 0;
  parser.onValue = element => {
    if (isTruncationFlag(element)) {
      records.push({kind: 'truncation'});
    }
    for (const item of listItems(element)) {
      rowNumber += 1;
      records.push(convertJsonItem(item, rowNumber));
    }
  };
  for await (const chunk of chunks) {
    parser.write(chunk);
    yield* records.splice(0);
  }
  if (!parser.isEnded) {
    throw new SyntaxError('The JSON text is incomplete');
  }
}
