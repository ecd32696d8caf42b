import {HttpStatusCode} from 'axios';
import type {EditSuggestion} from '../common/suggestion';
import {getErrorResponse} from '../services/api/apiErrors';
import {getTimestamp} from '../services/getTimestamp';
import {selectInstallId} from './settingsSlice';
import type {AppThunk} from './store';
import {
  statusesReceived,
  suggestionRemoved,
  suggestionUpdated,
} from './suggestionsSlice';

export type WithdrawalResult =
  'withdrawn' | 'alreadyReviewed' | 'withdrawalFailed';

export function refreshStatuses(signal?: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    dispatch(
      statusesReceived(
        await api.getSuggestionStatuses(selectInstallId(getState()), signal),
      ),
    );
  };
}

export function withdrawSuggestion(
  localId: string,
  serverId: string,
): AppThunk<Promise<WithdrawalResult>> {
  return async (dispatch, getState, {api, services}) => {
    try {
      await api.withdrawSuggestion(serverId, selectInstallId(getState()));
    } catch (error) {
      return getErrorResponse(error)?.status === HttpStatusCode.Conflict
        ? 'alreadyReviewed'
        : 'withdrawalFailed';
    }
    dispatch(
      suggestionUpdated({
        id: localId,
        changes: {state: 'withdrawn', updatedAt: getTimestamp(services.clock)},
      }),
    );
    return 'withdrawn';
  };
}

/** An attempt whose reply was lost may have reached the server. That copy is withdrawn when the server answers. */
export function deleteDraft({
  localId,
  requestLocalId,
  sendStartedAt,
}: EditSuggestion): AppThunk<Promise<void>> {
  return async (dispatch, getState, {api}) => {
    dispatch(suggestionRemoved(localId));
    if (!sendStartedAt) {
      return;
    }
    const statuses = await api
      .getSuggestionStatuses(selectInstallId(getState()))
      .catch(() => []);
    const serverCopy = statuses.find(
      status => status.localId === requestLocalId,
    );
    if (serverCopy?.state === 'pending') {
      await dispatch(withdrawSuggestion(localId, serverCopy.serverId));
    }
  };
}
