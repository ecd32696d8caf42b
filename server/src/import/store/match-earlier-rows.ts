import {isSameJson} from '../../resources/resource-fields.js';
import type {ImportStores} from './import-stores.js';
import type {ImportedRow} from './imported-row-repository.js';
import {isSameSite, isSuccessor} from './same-site.js';
import type {StagedSite} from './staging-area.js';

/** Ids are row numbers, not identities, if more unchanged rows than this share got a new one. */
const MAX_CHANGED_ID_SHARE = 0.05;

/** Tells apart the rows of one name and position, such as two seasons of a site. */
function getSimilarity(row: ImportedRow, {fields, externalId}: StagedSite) {
  return [
    fields.audience === row.fields.audience,
    isSameJson(fields.season, row.fields.season),
    externalId === row.externalId,
  ].filter(Boolean).length;
}

/**
 * Pairs the source's earlier rows with the staged sites, strongest evidence
 * first. Yields every row once; one that vanished has no `site`.
 */
export function* matchEarlierRows({
  staging,
  importedRows,
}: ImportStores): Generator<{row: ImportedRow; site?: StagedSite}> {
  const matchedIndexes = new Set<number>();
  const unmatchedRowIds = new Set<number>();
  const isFree = ({index}: StagedSite) => !matchedIndexes.has(index);

  function findById({externalId}: ImportedRow): StagedSite | undefined {
    const site = externalId ? staging.findByExternalId(externalId) : undefined;
    return site && isFree(site) ? site : undefined;
  }

  function findExactMatch(row: ImportedRow): StagedSite | undefined {
    const site = findById(row);
    return site?.isVerbatim
      ? site
      : staging
          .findSameRows(row.fields)
          .filter(isFree)
          .sort(
            (first, second) =>
              getSimilarity(row, second) - getSimilarity(row, first),
          )
          .at(0);
  }

  function findSuccessor(row: ImportedRow): StagedSite | undefined {
    const site = findById(row);
    return site && isSuccessor(row.fields, site.fields) ? site : undefined;
  }

  function findSimilarSite({fields}: ImportedRow): StagedSite | undefined {
    return staging
      .findNearbySites(fields)
      .find(site => isFree(site) && isSameSite(fields, site.fields));
  }

  function* iterateUnmatchedRows(): Generator<ImportedRow> {
    for (const rowId of unmatchedRowIds) {
      yield importedRows.getRow(rowId);
    }
  }

  let changedIdCount = 0;
  for (const row of importedRows.iterateSourceRows()) {
    const site = findExactMatch(row);
    if (site) {
      changedIdCount += Number((site.externalId ?? null) !== row.externalId);
      matchedIndexes.add(site.index);
      yield {row, site};
    } else {
      unmatchedRowIds.add(row.id);
    }
  }
  const areIdsStable =
    changedIdCount <= matchedIndexes.size * MAX_CHANGED_ID_SHARE;
  for (const findSite of areIdsStable
    ? [findSuccessor, findSimilarSite]
    : [findSimilarSite]) {
    for (const row of iterateUnmatchedRows()) {
      const site = findSite(row);
      if (site) {
        matchedIndexes.add(site.index);
        unmatchedRowIds.delete(row.id);
        yield {row, site};
      }
    }
  }
  for (const row of iterateUnmatchedRows()) {
    yield {row};
  }
}
