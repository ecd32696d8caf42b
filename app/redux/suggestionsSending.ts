import {onlineManager} from '@tanstack/react-query';
import {HttpStatusCode} from 'axios';
import isEqual from 'fast-deep-equal';
import {
  getSuggestionContent,
  isSent,
  type EditSuggestion,
  type SendFailure,
  type SuggestionContent,
} from '../common/suggestion';
import {REQUEST_TIMEOUT_MS} from '../config/limits';
import {getErrorResponse} from '../services/api/apiErrors';
import {getTimestamp} from '../services/getTimestamp';
import {generateUuid} from '../services/generateUuid';
import {persistState} from './persistence';
import type {RootState} from './rootReducer';
import {selectInstallId} from './settingsSlice';
import type {AppThunk} from './store';
import {
  selectQueuedLocalIds,
  selectSuggestion,
  selectSuggestions,
  suggestionRemoved,
  suggestionSaved,
  suggestionUpdated,
} from './suggestionsSlice';

/** Resolves to the suggestion after the attempt, or to undefined when it was deleted meanwhile. */
type SendThunk = AppThunk<Promise<EditSuggestion | undefined>>;

/** No request lasts this long, so the browser tab that started it has closed. */
const ABANDONED_SEND_AGE_MS = 2 * REQUEST_TIMEOUT_MS;

/** Saves `input` as a draft and sends it. When the storage write fails, the store returns to its earlier state. */
export function submitSuggestion(
  input: SuggestionContent & Pick<EditSuggestion, 'localId' | 'original'>,
): SendThunk {
  return async (dispatch, getState, {services}) => {
    const {localId} = input;
    const previous = selectSuggestion(getState(), localId);
    const timestamp = getTimestamp(services.clock);
    dispatch(
      suggestionSaved({
        createdAt: timestamp,
        requestLocalId: localId,
        ...previous,
        ...input,
        resourceId: input.original?.id,
        state: 'draft',
        updatedAt: timestamp,
        fallbackLocalId: generateUuid(services),
      }),
    );
    const result = await dispatch(sendDraft(localId));
    if (result?.failure?.reason === 'storage') {
      dispatch(
        previous ? suggestionSaved(previous) : suggestionRemoved(localId),
      );
    }
    return result;
  };
}

/** Stores the draft as `sending`, then posts it. While offline, it only joins the queue. */
export function sendDraft(localId: string): SendThunk {
  return async (dispatch, getState, {services}) => {
    const draft = selectSuggestion(getState(), localId);
    if (draft?.state !== 'draft') {
      return draft;
    }
    const isOnline = onlineManager.isOnline();
    dispatch(
      updateIfUnchanged(draft, {
        failure: undefined,
        ...(isOnline && {
          state: 'sending',
          sendStartedAt: getTimestamp(services.clock),
        }),
      }),
    );
    if (!(await dispatch(persistState()))) {
      dispatch(
        updateIfUnchanged(draft, {
          state: 'draft',
          failure: {reason: 'storage'},
        }),
      );
    } else if (isOnline && isUnchanged(getState(), draft)) {
      await dispatch(postDraft(draft));
    }
    return selectSuggestion(getState(), localId);
  };
}

/** Sends one draft at a time, so that the oldest ones fit within the daily limit. */
export function sendQueuedDrafts(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    dispatch(resetInterruptedSends(ABANDONED_SEND_AGE_MS));
    for (const localId of selectQueuedLocalIds(getState())) {
      // The user may have opened this draft while an earlier one was being sent.
      if (selectQueuedLocalIds(getState()).includes(localId)) {
        await dispatch(sendDraft(localId));
      }
    }
  };
}

/** Turns each suggestion that has been `sending` for `minAgeMs` into a draft. The server ignores a repeat. */
export function resetInterruptedSends(minAgeMs = 0): AppThunk {
  return (dispatch, getState, {services}) => {
    for (const {
      localId,
      state,
      updatedAt,
      sendStartedAt = updatedAt,
    } of selectSuggestions(getState())) {
      // The absolute value covers a device clock that was set back.
      const ageMs = Math.abs(
        services.clock.getTime() - Date.parse(sendStartedAt),
      );
      if (state === 'sending' && ageMs >= minAgeMs) {
        dispatch(suggestionUpdated({id: localId, changes: {state: 'draft'}}));
      }
    }
  };
}

function postDraft(draft: EditSuggestion): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api, services}) => {
    const {localId, resourceId, requestLocalId, fallbackLocalId} = draft;
    try {
      const receipt = await api.submitSuggestion({
        installId: selectInstallId(getState()),
        localId: requestLocalId,
        resourceId,
        ...getSuggestionContent(draft),
      });
      dispatch(
        updateIfUnchanged(draft, {
          ...receipt,
          updatedAt: getTimestamp(services.clock),
        }),
      );
    } catch (error) {
      // A 409 means that an earlier version of this draft was reviewed, so this one is a new suggestion.
      if (
        getErrorResponse(error)?.status === HttpStatusCode.Conflict &&
        requestLocalId !== fallbackLocalId
      ) {
        dispatch(
          updateIfUnchanged(draft, {
            state: 'draft',
            requestLocalId: fallbackLocalId,
          }),
        );
        await dispatch(sendDraft(localId));
      } else {
        dispatch(
          updateIfUnchanged(draft, {
            state: 'draft',
            failure: classifyFailure(error),
          }),
        );
      }
    }
  };
}

/** Undefined for an error that is worth a retry, such as a timeout or a 503. */
function classifyFailure(error: unknown): SendFailure | undefined {
  const response = getErrorResponse(error);
  switch (response?.status) {
    case HttpStatusCode.BadRequest:
    case HttpStatusCode.Conflict:
    case HttpStatusCode.PayloadTooLarge:
      return {reason: 'invalid', fieldErrors: response.data.fieldErrors};
    case HttpStatusCode.TooManyRequests:
      return {reason: 'rateLimited'};
    default:
      return undefined;
  }
}

/** False once `draft` was deleted, cleared, or edited or sent by another browser tab. */
function isUnchanged(state: RootState, draft: EditSuggestion): boolean {
  const current = selectSuggestion(state, draft.localId);
  return (
    current !== undefined &&
    !isSent(current) &&
    isEqual(getSuggestionContent(current), getSuggestionContent(draft))
  );
}

function updateIfUnchanged(
  draft: EditSuggestion,
  changes: Partial<EditSuggestion>,
): AppThunk {
  return (dispatch, getState) => {
    if (isUnchanged(getState(), draft)) {
      dispatch(suggestionUpdated({id: draft.localId, changes}));
    }
  };
}
