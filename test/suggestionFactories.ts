import type {EditSuggestion} from '../app/common/suggestion';
import {buildResource, TEST_TIME} from './factories';

/** A draft that changes the street of `buildResource()`. */
export function buildSuggestion(
  overrides: Partial<EditSuggestion> = {},
): EditSuggestion {
  const {localId = 'draft-1'} = overrides;
  const original = buildResource();
  return {
    localId,
    requestLocalId: localId,
    fallbackLocalId: `${localId}-fallback`,
    resourceId: original.id,
    original,
    changes: {address: {line1: '14 Oak St'}},
    flags: [],
    state: 'draft',
    createdAt: TEST_TIME,
    updatedAt: TEST_TIME,
    ...overrides,
  };
}

/** Stored records by key. */
export function buildSuggestionRecords(
  suggestions: EditSuggestion[],
): Record<string, EditSuggestion> {
  return Object.fromEntries(
    suggestions.map(suggestion => [
      `suggestions/${suggestion.localId}`,
      suggestion,
    ]),
  );
}
