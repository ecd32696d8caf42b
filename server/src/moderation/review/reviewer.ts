import {eq} from 'drizzle-orm';
import {runInTransaction} from '../../database/open-database.js';
import {suggestions} from '../../database/schema/suggestions.js';
import {ApiError} from '../../http/api-error.js';
import type {RouteOptions} from '../../http/route-options.js';
import {createValidationError} from '../../http/validation.js';
import {assertPending} from '../../suggestions/suggestion-repository.js';
import {createResourceEditor} from '../resources/resource-editor.js';
import type {
  Acceptance,
  Decision,
  Review,
  ReviewVersions,
} from './review-schemas.js';

function requireResourceVersion({resourceVersion}: ReviewVersions): number {
  if (resourceVersion === undefined) {
    const message = 'Required for a suggestion about an existing resource';
    throw createValidationError([
      {path: 'resourceVersion', code: 'required', message},
    ]);
  }
  return resourceVersion;
}

/** Decisions on suggestions. Each gets a 409 unless what the moderator saw is still current. */
export function createReviewer(options: RouteOptions) {
  const {database, getCurrentTime} = options;
  const editor = createResourceEditor(options);

  function getSuggestion(serverId: string) {
    const row = database
      .select()
      .from(suggestions)
      .where(eq(suggestions.serverId, serverId))
      .get();
    if (!row) {
      throw new ApiError(
        404,
        'not_found',
        `No suggestion has serverId ${serverId}`,
      );
    }
    return row;
  }

  function getUnchangedSuggestion(
    serverId: string,
    {suggestionVersion}: ReviewVersions,
  ) {
    const row = getSuggestion(serverId);
    assertPending(row);
    if (row.version !== suggestionVersion) {
      throw new ApiError(
        409,
        'suggestion_changed',
        `Suggestion ${serverId} was replaced by its sender: its version is ${row.version}, not ${suggestionVersion}`,
      );
    }
    return row;
  }

  function storeDecision(decision: Decision, moderatorEmail: string): Decision {
    const {serverId, state} = decision;
    database
      .update(suggestions)
      .set({
        state,
        reviewedBy: moderatorEmail,
        updatedAt: getCurrentTime().toISOString(),
      })
      .where(eq(suggestions.serverId, serverId))
      .run();
    return decision;
  }

  function applyAcceptance(
    resourceId: string | null,
    acceptance: Acceptance,
    moderatorEmail: string,
  ) {
    if (resourceId === null) {
      return editor.createResource(acceptance, moderatorEmail);
    }
    const version = requireResourceVersion(acceptance);
    const status = acceptance.flags?.length ? 'closed' : undefined;
    return editor.updateResource(
      resourceId,
      {...acceptance, version, status},
      moderatorEmail,
    );
  }

  function getReview(serverId: string): Review {
    const suggestion = getSuggestion(serverId);
    const {resourceId} = suggestion;
    return {
      suggestion,
      current: resourceId === null ? null : editor.getResource(resourceId),
    };
  }

  function acceptSuggestion(
    serverId: string,
    acceptance: Acceptance,
    moderatorEmail: string,
  ): Decision {
    return runInTransaction(database, () => {
      const {resourceId} = getUnchangedSuggestion(serverId, acceptance);
      const {resource} = applyAcceptance(
        resourceId,
        acceptance,
        moderatorEmail,
      );
      return storeDecision(
        {serverId, state: 'accepted', resourceId: resource.id},
        moderatorEmail,
      );
    });
  }

  function rejectSuggestion(
    serverId: string,
    versions: ReviewVersions,
    moderatorEmail: string,
  ): Decision {
    return runInTransaction(database, () => {
      const {resourceId} = getUnchangedSuggestion(serverId, versions);
      if (resourceId !== null) {
        editor.getUnchangedFields(resourceId, requireResourceVersion(versions));
      }
      return storeDecision(
        {serverId, state: 'rejected', resourceId},
        moderatorEmail,
      );
    });
  }

  return {getReview, acceptSuggestion, rejectSuggestion};
}
