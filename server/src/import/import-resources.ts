import {runInTransaction, type Database} from '../database/open-database.js';
import {createResourceRepository} from '../resources/resource-repository.js';
import {ImportError} from './import-error.js';
import {parseSettings, type ImportOptions} from './import-options.js';
import type {ImportSummary, SkippedRow} from './import-summary.js';
import {stageFile, type StagingReport} from './stage-file.js';
import {applyPlan} from './store/apply-plan.js';
import type {ImportStores} from './store/import-stores.js';
import {createImportedRowRepository} from './store/imported-row-repository.js';
import {planImport, type ImportPlan} from './store/plan-import.js';
import {openStagingArea} from './store/staging-area.js';

/** Skips that mean the site is gone. The others are faults of the row. */
const CLOSING_CODES: SkippedRow['code'][] = [
  'closed',
  'not_public',
  'not_free',
  'not_food',
];
const MAX_CLOSED_SHARE = 0.25;
/** A short list may lose this many sites, if that is at most half of it. */
const ROUTINE_CLOSED_COUNT = 2;
/** Keeps the index pages of a large transaction in memory, which shortens the lock. */
const PAGE_CACHE_KIB = 2 ** 17;

function isMassClosure({closedCount, earlierRowCount}: ImportPlan): boolean {
  return (
    closedCount > earlierRowCount * MAX_CLOSED_SHARE &&
    closedCount > Math.min(ROUTINE_CLOSED_COUNT, earlierRowCount / 2)
  );
}

function buildPlan(stores: ImportStores, report: StagingReport): ImportPlan {
  const faultyNames = report.skippedRows
    .filter(({code}) => !CLOSING_CODES.includes(code))
    .map(({name}) => name);
  const plan = planImport(stores, faultyNames);
  return report.isPartial ? {...plan, vanishedRows: [], closedCount: 0} : plan;
}

/** Plans without the write lock, and takes it only to apply the plan. */
function storeSites(
  database: Database,
  stores: ImportStores,
  report: StagingReport,
  {time = new Date(), confirmClosures, onProgress}: ImportOptions,
): ImportPlan {
  database.$client.pragma(`cache_size = -${PAGE_CACHE_KIB}`);
  const lastRowId = stores.importedRows.getLastRowId();
  const earlyPlan = buildPlan(stores, report);
  return runInTransaction(database, () => {
    // Another import may have added the same sites in the meantime.
    const isStale = stores.importedRows.getLastRowId() !== lastRowId;
    const plan = isStale ? buildPlan(stores, report) : earlyPlan;
    if (isMassClosure(plan) && !confirmClosures) {
      throw new ImportError(
        `The file would close ${plan.closedCount} of the ${plan.earlierRowCount} sites of source "${stores.sourceName}", so nothing was imported. If the file is complete, confirm the closures (--confirm-closures).`,
      );
    }
    applyPlan(plan, stores, time, onProgress);
    return plan;
  });
}

function countChanges(report: StagingReport, plan: ImportPlan) {
  const counts = {none: 0, create: 0, update: 0, link: 0, overwrite: 0};
  for (const {action} of plan.changes.values()) {
    counts[action] += 1;
  }
  const skippedCount = report.skippedRows.length;
  const joinedRowCount = report.rowCount - skippedCount - plan.changes.size;
  return {
    createdCount: counts.create,
    updatedCount: counts.update + counts.overwrite,
    unchangedCount: counts.none,
    duplicateCount: counts.link + joinedRowCount,
    skippedCount,
    closedCount: plan.closedCount,
  };
}

/**
 * Imports a file as the current list of `options.sourceName`, in one
 * transaction. Throws an ImportError when it refuses the whole file.
 */
export async function importResources(
  database: Database,
  options: ImportOptions,
): Promise<ImportSummary> {
  const settings = parseSettings(options);
  const {sourceName} = settings;
  const staging = openStagingArea();
  try {
    const report = await stageFile(database, staging, options, settings);
    const lacksDates =
      staging.getSiteCount() === 0 &&
      report.skippedRows.some(({code}) => code === 'missing_date');
    if (lacksDates) {
      throw new ImportError(
        'No row says when it was checked or updated. Give the date on which the list was published (--verified-date).',
      );
    }
    const stores = {
      staging,
      sourceName,
      resources: createResourceRepository(database),
      importedRows: createImportedRowRepository(database, sourceName),
    };
    const plan = options.dryRun
      ? buildPlan(stores, report)
      : storeSites(database, stores, report, options);
    return {
      isDryRun: options.dryRun ?? false,
      ...countChanges(report, plan),
      structuredHoursCount: staging.countSitesWithHours(),
      requiresClosureConfirmation: isMassClosure(plan),
      ...report,
      warnings: [...report.warnings, ...plan.warnings],
    };
  } finally {
    staging.close();
  }
}
