import {isOneOf} from '../../common/isOneOf';
import {
  SUGGESTION_FLAGS,
  SUGGESTION_STATES,
  type EditSuggestion,
} from '../../common/suggestion';
import {isResource} from './isResource';
import {isObject, type RecordData} from './recordFormat';

/** Checks the fields that sending and listing read. It runs at start-up, where zod is not loaded. */
export function isSuggestion(data: RecordData): data is EditSuggestion {
  const {changes, flags, original} = data;
  return (
    [
      data.localId,
      data.requestLocalId,
      data.fallbackLocalId,
      data.createdAt,
      data.updatedAt,
      data.note ?? '',
    ].every(value => typeof value === 'string') &&
    isOneOf(SUGGESTION_STATES, data.state) &&
    isObject(changes) &&
    [
      changes.hours,
      changes.closures,
      changes.languages,
      changes.services,
    ].every(list => Array.isArray(list ?? [])) &&
    Array.isArray(flags) &&
    flags.every(flag => isOneOf(SUGGESTION_FLAGS, flag)) &&
    (original === undefined || isResource(original))
  );
}
