import type {Action} from '@reduxjs/toolkit';
import type {RecordData} from '../services/storage/recordFormat';

/** The part of a slice that outlives the process. Each record is stored under `<name>/<id>`. */
export type PersistedCollection<State> = {
  name: string;
  /** Records by id. An unchanged record must keep its identity. */
  selectRecords(state: State): Record<string, object>;
  /** An action that puts `data` itself into the state, or undefined when `data` is not a valid record. */
  createRestoreAction(data: RecordData): Action | undefined;
  /** Applies a removal by another browser tab. */
  createRemoveAction?(id: string): Action;
};
