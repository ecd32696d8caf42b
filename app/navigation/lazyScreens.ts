import {lazy} from 'react';

// The first screen needs none of these, nor their form, gesture and animation libraries.

export const SavedScreen = lazy(
  () => import('../components/saved/SavedScreen'),
);

export const MoreScreen = lazy(
  () => import('../components/settings/MoreScreen'),
);

export const SettingsScreen = lazy(
  () => import('../components/settings/SettingsScreen'),
);

export const PrivacyScreen = lazy(
  () => import('../components/settings/PrivacyScreen'),
);

export const DataCreditsScreen = lazy(
  () => import('../components/settings/DataCreditsScreen'),
);

export const HandoutScreen = lazy(
  () => import('../components/handout/HandoutScreen'),
);

export const SuggestEditScreen = lazy(
  () => import('../components/suggestions/SuggestEditScreen'),
);

export const AddResourceScreen = lazy(
  () => import('../components/suggestions/AddResourceScreen'),
);

export const EditDraftScreen = lazy(
  () => import('../components/suggestions/EditDraftScreen'),
);

export const MySuggestionsScreen = lazy(
  () => import('../components/suggestions/MySuggestionsScreen'),
);
