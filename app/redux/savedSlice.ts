import {
  createEntityAdapter,
  createSlice,
  type EntityState,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {Resource} from '../common/resource';
import {isResource} from '../services/storage/isResource';
import type {RecordData} from '../services/storage/recordFormat';
import type {PersistedCollection} from './persistedCollection';

export type SavedResource = {
  resourceId: string;
  snapshot: Resource;
  savedAt: string;
};

type State = {saved: EntityState<SavedResource, string>};

const adapter = createEntityAdapter({
  selectId: (saved: SavedResource) => saved.resourceId,
  sortComparer: (first, second) =>
    Date.parse(second.savedAt) - Date.parse(first.savedAt),
});

export const savedSlice = createSlice({
  name: 'saved',
  initialState: adapter.getInitialState(),
  reducers: {
    resourceSaved: adapter.setOne,
    resourceUnsaved: adapter.removeOne,
    /** Does nothing when the resource is not saved. */
    snapshotRefreshed(state, {payload}: PayloadAction<Resource>) {
      adapter.updateOne(state, {id: payload.id, changes: {snapshot: payload}});
    },
  },
});

export const {resourceSaved, resourceUnsaved, snapshotRefreshed} =
  savedSlice.actions;

export const {
  selectAll: selectSavedResources,
  selectIds: selectSavedResourceIds,
} = adapter.getSelectors((state: State) => state.saved);

export function selectSavedResource(
  state: State,
  resourceId: string,
): SavedResource | undefined {
  return selectSavedResources(state).find(
    saved => saved.resourceId === resourceId,
  );
}

function isSavedResource(data: RecordData): data is SavedResource {
  return (
    isResource(data.snapshot) &&
    data.resourceId === data.snapshot.id &&
    typeof data.savedAt === 'string'
  );
}

export const savedCollection: PersistedCollection<State> = {
  name: 'saved',
  selectRecords: state => state.saved.entities,
  createRestoreAction: data =>
    isSavedResource(data) ? resourceSaved(data) : undefined,
  createRemoveAction: resourceUnsaved,
};
