import type {
  LinkingOptions,
  NavigatorScreenParams,
} from '@react-navigation/native';

export type TabParamList = {Map: undefined; Saved: undefined; More: undefined};

/** Parameters appear in the website's URLs, so none may hold a position or search text. */
export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ResourceDetail: {resourceId: string};
  SuggestEdit: {resourceId: string};
  AddResource: undefined;
  EditDraft: {localId: string};
  SuggestionConfirmation: {localId: string};
  MySuggestions: undefined;
  Handout: undefined;
  Settings: undefined;
  Privacy: undefined;
  DataCredits: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}

export const linkingConfig: LinkingOptions<StackParamList>['config'] = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {screens: {Map: '', Saved: 'saved', More: 'more'}},
    ResourceDetail: 'site/:resourceId',
    SuggestEdit: 'site/:resourceId/edit',
    AddResource: 'more/add-site',
    EditDraft: 'more/suggestions/:localId/edit',
    SuggestionConfirmation: 'more/suggestions/:localId/confirmation',
    MySuggestions: 'more/suggestions',
    Handout: 'handout',
    Settings: 'more/settings',
    Privacy: 'more/privacy',
    DataCredits: 'more/credits',
  },
};
