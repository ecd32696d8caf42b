import {
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiClient} from '../services/api/apiClient';
import type {DeviceServices} from '../services/device/deviceServices';
import type {RecordWriter} from '../services/storage/recordWriter';
import {rootReducer, type RootState} from './rootReducer';

type ThunkDependencies = {
  api: ApiClient;
  services: DeviceServices;
  recordWriter: RecordWriter;
};

export function createAppStore(dependencies: ThunkDependencies) {
  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: dependencies}}),
    devTools: __DEV__,
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkDependencies,
  UnknownAction
>;
