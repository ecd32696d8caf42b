import {toResourceFields} from '../../resources/resource-fields.js';
import type {WriteContext} from '../../resources/resource-repository.js';
import {PROGRESS_ROW_INTERVAL, type ImportOptions} from '../import-options.js';
import {combineFields} from './combine-fields.js';
import type {ImportStores} from './import-stores.js';
import type {Change, ImportPlan} from './plan-import.js';

/** Rebuilds a resource from the rows that list it, or closes it if none does. */
function refreshResource(
  resourceId: string,
  {resources, importedRows}: ImportStores,
  context: WriteContext,
): void {
  const rows = importedRows.listRowsOfResource(resourceId);
  const unlisted = rows.length === 0 && resources.findResource(resourceId);
  resources.updateResource(
    resourceId,
    unlisted
      ? {...toResourceFields(unlisted.resource), status: 'closed'}
      : combineFields(rows.map(row => row.fields)),
    context,
  );
}

/** An open resource that no source lists is a moderator's own. */
function preserveOwnListing(
  resourceId: string,
  {resources, importedRows}: ImportStores,
): void {
  const resource = resources.findResource(resourceId)?.resource;
  const isListed = importedRows.listRowsOfResource(resourceId).length > 0;
  if (resource?.status === 'active' && !isListed) {
    importedRows.saveOwnListing(resource);
  }
}

function applyChange(
  index: number,
  change: Change,
  stores: ImportStores,
  context: WriteContext,
): void {
  if (change.action === 'none') {
    return;
  }
  const {staging, resources, importedRows} = stores;
  const site = staging.getSite(index);
  if (change.action === 'create') {
    const {resource} = resources.insertResource(
      site.fields,
      context,
      change.resourceId,
    );
    importedRows.saveRow(site, resource.id);
  } else if (change.action === 'overwrite') {
    resources.updateResource(change.resourceId, site.fields, context);
  } else if (change.action === 'update') {
    importedRows.saveRow(site, change.resourceId, change.rowId);
    refreshResource(change.resourceId, stores, context);
  } else {
    preserveOwnListing(change.resourceId, stores);
    importedRows.saveRow(site, change.resourceId);
    refreshResource(change.resourceId, stores, context);
  }
}

/** Call inside a transaction. The repository keeps the moderators' corrections. */
export function applyPlan(
  plan: ImportPlan,
  stores: ImportStores,
  time: Date,
  onProgress: ImportOptions['onProgress'],
): void {
  const context: WriteContext = {
    author: {kind: 'import', name: stores.sourceName},
    time,
  };
  let rowCount = 0;
  for (const [index, change] of plan.changes) {
    applyChange(index, change, stores, context);
    rowCount += 1;
    if (rowCount % PROGRESS_ROW_INTERVAL === 0) {
      onProgress?.({phase: 'storing', rowCount});
    }
  }
  for (const {id, resourceId} of plan.vanishedRows) {
    stores.importedRows.unlistRow(id);
    refreshResource(resourceId, stores, context);
  }
}
