import {keepCorrections} from '../../resources/corrections.js';
import {
  isSameJson,
  listChangedFields,
  toResource,
} from '../../resources/resource-fields.js';
import type {StoredResource} from '../../resources/resource-repository.js';
import type {Resource} from '../../resources/resource-schemas.js';
import type {RowWarning, Warning} from '../import-summary.js';
import {getNameKey} from '../site-names.js';
import type {ImportStores} from './import-stores.js';
import type {ImportedRow} from './imported-row-repository.js';
import {matchEarlierRows} from './match-earlier-rows.js';
import {SAME_ADDRESS_KM, isSameSite} from './same-site.js';
import type {StagedSite} from './staging-area.js';

/** What happens to a staged site. */
export type Change =
  | {action: 'none'}
  | {action: 'create'; resourceId?: string}
  /** Replaces the source's earlier row `rowId`. */
  | {action: 'update'; resourceId: string; rowId: number}
  /** Adds the source's row to a resource that exists already. */
  | {action: 'link'; resourceId: string}
  /** Writes an exported resource back; its sources stay the same. */
  | {action: 'overwrite'; resourceId: string};

export interface ImportPlan {
  /** By the index of the staged site. */
  changes: Map<number, Change>;
  vanishedRows: Pick<ImportedRow, 'id' | 'resourceId'>[];
  closedCount: number;
  /** How many rows the source listed before this import. */
  earlierRowCount: number;
  warnings: RowWarning[];
}

const NO_CHANGE: Change = {action: 'none'};

function planUpdate(
  row: ImportedRow,
  site: StagedSite,
  sourceName: string,
): Change {
  const isUnchanged =
    row.isListed &&
    row.sourceName === sourceName &&
    row.externalId === (site.externalId ?? null) &&
    isSameJson(row.fields, site.fields);
  return isUnchanged
    ? NO_CHANGE
    : {action: 'update', resourceId: row.resourceId, rowId: row.id};
}

function planOverwrite(
  {resource, correctedFields}: StoredResource,
  site: StagedSite,
): Change {
  const fields = keepCorrections(site.fields, resource, correctedFields);
  return listChangedFields(resource, toResource(resource.id, fields)).length > 0
    ? {action: 'overwrite', resourceId: resource.id}
    : NO_CHANGE;
}

/** A resource stays open while another source lists it, or a moderator reopened it. */
function closesResource({resourceId}: ImportedRow, stores: ImportStores) {
  const stored = stores.resources.findResource(resourceId);
  return (
    stored?.resource.status === 'active' &&
    !stored.correctedFields.includes('status') &&
    stores.importedRows.listRowsOfResource(resourceId).length === 1
  );
}

/** Returns a function that plans a site that the source has not listed before. */
function createAdditionPlanner(
  {resources}: ImportStores,
  usedIds: Set<string>,
) {
  function findDuplicate({fields}: StagedSite): Resource | undefined {
    return resources
      .findResourcesNear(fields, SAME_ADDRESS_KM)
      .find(
        resource => !usedIds.has(resource.id) && isSameSite(resource, fields),
      );
  }

  return (site: StagedSite): {change: Change; warning?: Warning} => {
    const ownId = site.isVerbatim ? site.externalId : undefined;
    const freeId = ownId && !usedIds.has(ownId) ? ownId : undefined;
    const stored = freeId ? resources.findResource(freeId) : undefined;
    if (
      stored &&
      (stored.resource.source?.name === site.fields.source?.name ||
        isSameSite(stored.resource, site.fields))
    ) {
      usedIds.add(stored.resource.id);
      return {change: planOverwrite(stored, site)};
    }
    const duplicate = site.fields.status === 'active' && findDuplicate(site);
    if (duplicate) {
      usedIds.add(duplicate.id);
      const message = `Joined to "${duplicate.name}" (${duplicate.id}), the same site from another source`;
      return {
        change: {action: 'link', resourceId: duplicate.id},
        warning: {code: 'duplicate', message},
      };
    }
    if (ownId && (stored || !freeId)) {
      const message = `id (${ownId}) belongs to another site, so the row gets a new one`;
      return {
        change: {action: 'create'},
        warning: {code: 'replaced_id', message},
      };
    }
    if (ownId) {
      usedIds.add(ownId);
    }
    return {change: {action: 'create', resourceId: ownId}};
  };
}

/**
 * Decides every change without writing. A site whose name is in `faultyNames`
 * had a row that could not be read, which is no sign that it closed.
 */
export function planImport(
  stores: ImportStores,
  faultyNames: string[],
): ImportPlan {
  const plan: ImportPlan = {
    changes: new Map(),
    vanishedRows: [],
    closedCount: 0,
    earlierRowCount: 0,
    warnings: [],
  };
  const faultyNameKeys = new Set(faultyNames.map(getNameKey));
  const usedIds = new Set<string>();
  for (const {row, site} of matchEarlierRows(stores)) {
    usedIds.add(row.resourceId);
    plan.earlierRowCount += Number(row.isListed);
    if (site) {
      plan.changes.set(site.index, planUpdate(row, site, stores.sourceName));
    } else if (
      row.isListed &&
      !faultyNameKeys.has(getNameKey(row.fields.name))
    ) {
      plan.vanishedRows.push({id: row.id, resourceId: row.resourceId});
      plan.closedCount += Number(closesResource(row, stores));
    }
  }
  const planAddition = createAdditionPlanner(stores, usedIds);
  for (let index = 1; index <= stores.staging.getSiteCount(); index++) {
    if (!plan.changes.has(index)) {
      const site = stores.staging.getSite(index);
      const {change, warning} = planAddition(site);
      plan.changes.set(index, change);
      if (warning) {
        plan.warnings.push({
          rowNumber: site.rowNumber,
          name: site.fields.name,
          ...warning,
        });
      }
    }
  }
  return plan;
}
