import {nanoid, type UnknownAction} from '@reduxjs/toolkit';
import {isNotFoundError} from '../services/api/apiErrors';
import {searchActions} from './searchSlice';
import type {PendingRequest} from './searchState';
import {selectHasRequestedLocation, settingsChanged} from './settingsSlice';
import type {AppThunk} from './store';

/** Dispatches the outcome of `sendRequest`, unless a newer search began or the data was cleared meanwhile. */
function runLatestRequest(
  kind: PendingRequest['kind'],
  sendRequest: AppThunk<Promise<UnknownAction>>,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = nanoid();
    dispatch(searchActions.requestStarted({id, kind}));
    const outcome = await dispatch(sendRequest);
    if (getState().search.pendingRequest?.id === id) {
      dispatch(outcome);
    }
  };
}

export function searchByText(text: string) {
  return runLatestRequest('geocode', (_dispatch, _getState, {api}) =>
    api
      .geocodeText(text.trim())
      .then(searchActions.geocodeSucceeded, error =>
        searchActions.geocodeFailed({isNotFound: isNotFoundError(error)}),
      ),
  );
}

export function searchNearUser({canPrompt}: {canPrompt: boolean}) {
  return runLatestRequest(
    'location',
    async (dispatch, _getState, {services: {location}}) => {
      try {
        let permission = await location.checkPermission();
        if (permission === 'requestable' && canPrompt) {
          dispatch(settingsChanged({hasRequestedLocation: true}));
          permission = await location.requestPermission();
        }
        return permission === 'granted'
          ? searchActions.locationFound(await location.getPosition())
          : searchActions.locationFailed(permission);
      } catch {
        return searchActions.locationFailed('unavailable');
      }
    },
  );
}

/** Unasked, the system's location prompt appears once per install. */
export function startInitialSearch(): AppThunk {
  return (dispatch, getState) => {
    dispatch(searchActions.mapOpened());
    dispatch(
      searchNearUser({canPrompt: !selectHasRequestedLocation(getState())}),
    );
  };
}

/** The response to a press on "My location". */
export function recenterOnUser(): AppThunk {
  return dispatch => {
    dispatch(searchActions.textChanged(''));
    dispatch(searchNearUser({canPrompt: true}));
  };
}
