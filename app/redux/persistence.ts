import {parseRecord} from '../services/storage/recordFormat';
import type {PersistedCollection} from './persistedCollection';
import type {RootState} from './rootReducer';
import {savedCollection} from './savedSlice';
import {searchCollection} from './searchSlice';
import {
  createDefaultSettings,
  dataCleared,
  settingsCollection,
  settingsReplaced,
} from './settingsSlice';
import type {AppThunk} from './store';
import {suggestionsCollection} from './suggestionsSlice';

const collections: PersistedCollection<RootState>[] = [
  savedCollection,
  searchCollection,
  settingsCollection,
  suggestionsCollection,
];

/** Everything that the storage should hold, by key. */
export function selectPersistedRecords(
  state: RootState,
): Record<string, object> {
  return Object.fromEntries(
    collections.flatMap(({name, selectRecords}) =>
      Object.entries(selectRecords(state)).map(([id, data]) => [
        `${name}/${id}`,
        data,
      ]),
    ),
  );
}

/** Rejects when the storage cannot be read, because starting empty would overwrite the stored `installId`. */
export function loadStoredState(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {services}) => {
    dispatch(settingsReplaced(createDefaultSettings(services)));
    for (const [key, text] of Object.entries(
      await services.storage.getEntries(),
    )) {
      dispatch(applyStorageEntry(key, text));
    }
  };
}

/** Applies one storage entry to the store, and skips an unreadable one. `text` is null for a removed entry. */
export function applyStorageEntry(key: string, text: string | null): AppThunk {
  return (dispatch, _getState, {recordWriter}) => {
    const [name] = key.split('/');
    const collection = collections.find(candidate => candidate.name === name);
    const data = text === null ? undefined : parseRecord(text);
    const action =
      text === null
        ? collection?.createRemoveAction?.(key.slice(name.length + 1))
        : data && collection?.createRestoreAction(data);
    if (action) {
      recordWriter.markAsStored(key, data);
      dispatch(action);
    }
  };
}

/** Resolves to true once the storage holds the current state, and to false when a write fails. */
export function persistState(): AppThunk<Promise<boolean>> {
  return (_dispatch, getState, {recordWriter}) =>
    recordWriter.writeChanges(() => selectPersistedRecords(getState()));
}

/** Resolves to false when something could not be removed from the storage. */
export function clearStoredState(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, {services, recordWriter}) => {
    // Queued first, so that the new settings are written after it.
    const removal = recordWriter.removeAll();
    dispatch(dataCleared(createDefaultSettings(services)));
    return removal;
  };
}
