import {
  createEntityAdapter,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isSent, type EditSuggestion} from '../common/suggestion';
import type {SuggestionStatus} from '../services/api/apiTypes';
import {isSuggestion} from '../services/storage/isSuggestion';
import type {PersistedCollection} from './persistedCollection';

const adapter = createEntityAdapter({
  selectId: (suggestion: EditSuggestion) => suggestion.localId,
  sortComparer: (first, second) =>
    Date.parse(second.createdAt) - Date.parse(first.createdAt),
});

/** `editedLocalIds` lists the drafts that are open in a form. It is not stored. */
const initialState = adapter.getInitialState<{editedLocalIds: string[]}>({
  editedLocalIds: [],
});

type State = {suggestions: typeof initialState};

export const suggestionsSlice = createSlice({
  name: 'suggestions',
  initialState,
  reducers: {
    suggestionSaved: adapter.setOne,
    /** Does nothing when the suggestion is gone, so a late reply restores no deleted data. */
    suggestionUpdated: adapter.updateOne,
    suggestionRemoved: adapter.removeOne,
    /** Changes only pending suggestions, so a slow reply cannot undo a withdrawal. */
    statusesReceived(state, {payload}: PayloadAction<SuggestionStatus[]>) {
      for (const suggestion of Object.values(state.entities)) {
        const status = payload.find(
          ({serverId}) => serverId === suggestion.serverId,
        );
        if (
          suggestion.state === 'pending' &&
          status &&
          status.state !== 'pending'
        ) {
          suggestion.state = status.state;
          suggestion.updatedAt = status.updatedAt;
        }
      }
    },
    editingStarted(state, {payload}: PayloadAction<string>) {
      state.editedLocalIds.push(payload);
    },
    editingEnded(state, {payload}: PayloadAction<string>) {
      state.editedLocalIds = state.editedLocalIds.filter(
        localId => localId !== payload,
      );
    },
  },
});

export const {
  suggestionSaved,
  suggestionUpdated,
  suggestionRemoved,
  statusesReceived,
  editingStarted,
  editingEnded,
} = suggestionsSlice.actions;

export const {selectAll: selectSuggestions} = adapter.getSelectors(
  (state: State) => state.suggestions,
);

export function selectSuggestion(
  state: State,
  localId: string,
): EditSuggestion | undefined {
  return selectSuggestions(state).find(
    suggestion => suggestion.localId === localId,
  );
}

export function selectDraftCount(state: State): number {
  return selectSuggestions(state).filter(suggestion => !isSent(suggestion))
    .length;
}

/** The unsent suggestions that need no action from the user, oldest first. */
export function selectQueuedLocalIds(state: State): string[] {
  return selectSuggestions(state)
    .filter(suggestion => !isSent(suggestion) && !suggestion.failure)
    .map(({localId}) => localId)
    .filter(localId => !state.suggestions.editedLocalIds.includes(localId))
    .reverse();
}

export const suggestionsCollection: PersistedCollection<State> = {
  name: 'suggestions',
  selectRecords: state => state.suggestions.entities,
  createRestoreAction: data =>
    isSuggestion(data) ? suggestionSaved(data) : undefined,
  createRemoveAction: suggestionRemoved,
};
