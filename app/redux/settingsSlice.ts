import {createAction, createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {DISTANCE_UNITS, type DistanceUnit} from '../common/distance';
import {isOneOf} from '../common/isOneOf';
import {getPrimaryLanguage} from '../common/resourceFormat';
import {LANGUAGES, type Language} from '../config/languages';
import type {DeviceServices} from '../services/device/deviceServices';
import {generateUuid} from '../services/generateUuid';
import type {RecordData} from '../services/storage/recordFormat';
import type {PersistedCollection} from './persistedCollection';

type Settings = {
  language: Language;
  unit: DistanceUnit;
  installId: string;
  /** True once the system's location prompt has been shown. */
  hasRequestedLocation: boolean;
};

const initialState: Settings = {
  language: 'en',
  unit: 'mi',
  installId: '',
  hasRequestedLocation: false,
};

export function getDeviceLanguage(services: DeviceServices): Language {
  const languages = services.getLanguageTags().map(getPrimaryLanguage);
  return (
    languages.find(language => isOneOf(LANGUAGES, language)) ??
    initialState.language
  );
}

export function createDefaultSettings(services: DeviceServices): Settings {
  return {
    ...initialState,
    language: getDeviceLanguage(services),
    installId: generateUuid(services),
  };
}

/** Resets every slice. The payload is the new install's settings. */
export const dataCleared = createAction<Settings>('dataCleared');

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsReplaced: (_state, {payload}: PayloadAction<Settings>) => payload,
    settingsChanged: (
      state,
      {payload}: PayloadAction<Partial<Omit<Settings, 'installId'>>>,
    ) => ({...state, ...payload}),
  },
  extraReducers: builder =>
    builder.addCase(dataCleared, (_state, {payload}) => payload),
  selectors: {
    selectLanguage: state => state.language,
    selectUnit: state => state.unit,
    selectInstallId: state => state.installId,
    selectHasRequestedLocation: state => state.hasRequestedLocation,
  },
});

export const {settingsReplaced, settingsChanged} = settingsSlice.actions;
export const {
  selectLanguage,
  selectUnit,
  selectInstallId,
  selectHasRequestedLocation,
} = settingsSlice.selectors;

function isSettings(data: RecordData): data is Settings {
  return (
    isOneOf(LANGUAGES, data.language) &&
    isOneOf(DISTANCE_UNITS, data.unit) &&
    typeof data.installId === 'string' &&
    typeof data.hasRequestedLocation === 'boolean'
  );
}

export const settingsCollection: PersistedCollection<{settings: Settings}> = {
  name: 'settings',
  selectRecords: state => ({current: state.settings}),
  createRestoreAction: data =>
    isSettings(data) ? settingsReplaced(data) : undefined,
};
