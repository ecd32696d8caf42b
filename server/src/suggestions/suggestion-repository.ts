import {hash} from 'node:crypto';
import {millisecondsInDay} from 'date-fns/constants';
import {and, eq, gt} from 'drizzle-orm';
import {generateId} from '../database/generate-id.js';
import {runInTransaction, type Database} from '../database/open-database.js';
import {resources} from '../database/schema/resources.js';
import {suggestions} from '../database/schema/suggestions.js';
import {ApiError} from '../http/api-error.js';
import {createValidationError} from '../http/validation.js';
import {isSameJson} from '../resources/resource-fields.js';
import type {
  SuggestionReceipt,
  SuggestionRequest,
  SuggestionStatus,
} from './suggestion-schemas.js';

const MAX_DAILY_COUNT_PER_INSTALL = 10;

type SuggestionRow = typeof suggestions.$inferSelect;

/** An installId is 122 random bits, so an unsalted hash cannot be reversed. */
function hashInstallId(installId: string): string {
  return hash('sha256', installId);
}

function matchInstall(installId: string) {
  return eq(suggestions.installHash, hashInstallId(installId));
}

function getContent({
  resourceId,
  changes,
  flags,
  note,
}: SuggestionRequest | SuggestionRow) {
  return {resourceId: resourceId ?? null, changes, flags, note: note || null};
}

/** Throws a 409 for a suggestion that was withdrawn or reviewed. */
export function assertPending({serverId, state}: SuggestionReceipt): void {
  if (state !== 'pending') {
    const code =
      state === 'withdrawn' ? 'already_withdrawn' : 'already_reviewed';
    throw new ApiError(409, code, `Suggestion ${serverId} is already ${state}`);
  }
}

function assertResourceExists(database: Database, resourceId: string): void {
  const row = database
    .select({id: resources.id})
    .from(resources)
    .where(eq(resources.id, resourceId))
    .get();
  if (!row) {
    const message = `No resource has id ${resourceId}`;
    throw createValidationError([
      {path: 'resourceId', code: 'unknown_resource', message},
    ]);
  }
}

function assertBelowDailyLimit(
  database: Database,
  installId: string,
  time: Date,
): void {
  const windowStart = new Date(time.getTime() - millisecondsInDay);
  const recentRows = database
    .select({createdAt: suggestions.createdAt})
    .from(suggestions)
    .where(
      and(
        matchInstall(installId),
        gt(suggestions.createdAt, windowStart.toISOString()),
      ),
    )
    .orderBy(suggestions.createdAt)
    .all();
  if (recentRows.length >= MAX_DAILY_COUNT_PER_INSTALL) {
    const delayMs = Date.parse(recentRows[0].createdAt) - windowStart.getTime();
    throw new ApiError(
      429,
      'rate_limited',
      `An install may send ${MAX_DAILY_COUNT_PER_INSTALL} suggestions in 24 hours`,
      {retryAfterSeconds: Math.ceil(delayMs / 1000)},
    );
  }
}

function insertSuggestion(
  database: Database,
  request: SuggestionRequest,
  time: Date,
): SuggestionReceipt {
  const receipt = {serverId: generateId('s'), state: 'pending'} as const;
  database
    .insert(suggestions)
    .values({
      ...receipt,
      ...getContent(request),
      installHash: hashInstallId(request.installId),
      localId: request.localId,
      version: 1,
      createdAt: time.toISOString(),
      updatedAt: time.toISOString(),
    })
    .run();
  return receipt;
}

function updatePendingSuggestion(
  database: Database,
  row: SuggestionRow,
  values: Partial<SuggestionRow>,
  time: Date,
): void {
  assertPending(row);
  database
    .update(suggestions)
    .set({...values, updatedAt: time.toISOString()})
    .where(eq(suggestions.rowId, row.rowId))
    .run();
}

/**
 * Idempotent on `installId` and `localId`; new content replaces the old.
 * `beforeInsert` runs only for a new suggestion, and refuses it by throwing.
 */
export function submitSuggestion(
  database: Database,
  request: SuggestionRequest,
  time: Date,
  beforeInsert?: () => void,
): SuggestionReceipt {
  return runInTransaction(database, () => {
    const {installId, localId, resourceId} = request;
    if (resourceId !== undefined) {
      assertResourceExists(database, resourceId);
    }
    const row = database
      .select()
      .from(suggestions)
      .where(and(matchInstall(installId), eq(suggestions.localId, localId)))
      .get();
    if (!row) {
      assertBelowDailyLimit(database, installId, time);
      beforeInsert?.();
      return insertSuggestion(database, request, time);
    }
    const content = getContent(request);
    if (!isSameJson(content, getContent(row))) {
      const version = row.version + 1;
      updatePendingSuggestion(database, row, {...content, version}, time);
    }
    return {serverId: row.serverId, state: row.state};
  });
}

export function listSuggestionStatuses(
  database: Database,
  installId: string,
): SuggestionStatus[] {
  const {serverId, localId, state, updatedAt} = suggestions;
  return database
    .select({serverId, localId, state, updatedAt})
    .from(suggestions)
    .where(matchInstall(installId))
    .orderBy(suggestions.rowId)
    .all();
}

export function withdrawSuggestion(
  database: Database,
  {serverId, installId}: {serverId: string; installId: string},
  time: Date,
): SuggestionReceipt {
  return runInTransaction(database, () => {
    const row = database
      .select()
      .from(suggestions)
      .where(and(matchInstall(installId), eq(suggestions.serverId, serverId)))
      .get();
    if (!row) {
      throw new ApiError(
        404,
        'not_found',
        `This install has no suggestion with serverId ${serverId}`,
      );
    }
    if (row.state !== 'withdrawn') {
      updatePendingSuggestion(database, row, {state: 'withdrawn'}, time);
    }
    return {serverId, state: 'withdrawn'};
  });
}
