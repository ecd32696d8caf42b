import Sqlite from 'better-sqlite3';
import {getBoundsAround, type Bounds} from '../../resources/geometry.js';
import {isSameJson} from '../../resources/resource-fields.js';
import type {ResourceFields} from '../../resources/resource-schemas.js';
import {combineSchedules} from '../combine-schedules.js';
import type {Site} from '../normalize/row-context.js';
import {getNameKey} from '../site-names.js';
import {combineFields} from './combine-fields.js';
import {SAME_ADDRESS_KM, SAME_BLOCK_KM, isSameRow} from './same-site.js';

export interface StagedSite extends Site {
  /** Counts the staged sites from 1, in the file's order. */
  index: number;
  rowNumber: number;
}

export type StagingArea = ReturnType<typeof openStagingArea>;

const SCHEMA = `
  PRAGMA journal_mode = OFF;
  PRAGMA cache_size = -65536;
  CREATE TABLE sites (
    site_index INTEGER PRIMARY KEY, external_id TEXT, name_key TEXT,
    lat REAL, lng REAL, has_hours INTEGER, document TEXT
  );
  CREATE INDEX sites_name ON sites (name_key, lat) WHERE name_key IS NOT NULL;
  BEGIN;`;

function parseSite(document: string): StagedSite {
  return JSON.parse(document);
}

/** Some publishers write a row for each weekday or each date of a site. */
function isContinuation(site: ResourceFields, row: ResourceFields): boolean {
  return site.audience === row.audience && isSameJson(site.season, row.season);
}

function joinRows(staged: StagedSite, row: Site): StagedSite {
  const {hoursText, hours, hoursNote, season, closures} = combineSchedules(
    [staged, row].map(site => ({...site.fields, hoursText: site.hoursText})),
  );
  const fields = combineFields([staged.fields, row.fields]);
  return {
    ...staged,
    hoursText,
    fields: {...fields, hours, hoursNote, season, closures},
  };
}

/**
 * Holds a file's sites in a private database on disk, so that reading takes
 * neither the directory's write lock nor memory in proportion to the file.
 * SQLite deletes it when it is closed or the process dies.
 */
export function openStagingArea() {
  const connection = new Sqlite('');
  connection.exec(SCHEMA);
  const upsertSite = connection.prepare(
    'REPLACE INTO sites VALUES (?, ?, ?, ?, ?, ?, ?)',
  );
  const selectByIndex = prepareSelect<[number]>('site_index = ?');
  const selectByExternalId = prepareSelect<[string]>('external_id = ? LIMIT 2');
  const selectByName = prepareSelect<[string, Bounds]>(
    'name_key = ? AND lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east ORDER BY site_index',
  );
  const selectInBounds = prepareSelect<[Bounds]>(
    'lat BETWEEN @south AND @north AND lng BETWEEN @west AND @east',
  );
  let siteCount = 0;

  function prepareSelect<Parameters extends unknown[]>(condition: string) {
    const statement = connection
      .prepare<unknown[], string>(
        `SELECT document FROM sites WHERE ${condition}`,
      )
      .pluck();
    return (...parameters: Parameters) =>
      statement.all(...parameters).map(parseSite);
  }

  function saveSite(site: StagedSite, nameKey: string | null): void {
    const {index, externalId = null, fields} = site;
    const hasHours = Number(fields.hours.length > 0);
    upsertSite.run(
      index,
      externalId,
      nameKey,
      fields.lat,
      fields.lng,
      hasHours,
      JSON.stringify(site),
    );
  }

  function findSameRows(fields: ResourceFields): StagedSite[] {
    const bounds = getBoundsAround(fields, SAME_BLOCK_KM);
    return selectByName(getNameKey(fields.name), bounds).filter(site =>
      isSameRow(site.fields, fields),
    );
  }

  /** Returns the earlier site that the row was joined to, if there is one. */
  function addSite(site: Site, rowNumber: number): StagedSite | undefined {
    const isMatchedByName = !(site.isVerbatim && site.externalId);
    const earlierSite = site.isVerbatim
      ? undefined
      : findSameRows(site.fields).find(({fields}) =>
          isContinuation(fields, site.fields),
        );
    saveSite(
      earlierSite
        ? joinRows(earlierSite, site)
        : {...site, rowNumber, index: ++siteCount},
      isMatchedByName ? getNameKey(site.fields.name) : null,
    );
    return earlierSite;
  }

  return {
    addSite,
    findSameRows,
    /** Call after the last `addSite`: building an index at once is faster. */
    buildIndexes() {
      connection.exec(`
        CREATE INDEX sites_external_id ON sites (external_id);
        CREATE INDEX sites_position ON sites (lat, lng);`);
    },
    getSite: (index: number) => selectByIndex(index)[0],
    getSiteCount: () => siteCount,
    /** An id that several rows share identifies none. */
    findByExternalId(externalId: string): StagedSite | undefined {
      const sites = selectByExternalId(externalId);
      return sites.length === 1 || sites[0]?.isVerbatim ? sites[0] : undefined;
    },
    findNearbySites: (fields: ResourceFields) =>
      selectInBounds(getBoundsAround(fields, SAME_ADDRESS_KM)),
    countSitesWithHours: () =>
      Number(
        connection.prepare('SELECT total(has_hours) FROM sites').pluck().get(),
      ),
    close() {
      connection.close();
    },
  };
}
