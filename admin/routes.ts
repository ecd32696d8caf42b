import {CommonActions, type LinkingOptions} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';

/** Parameters appear in URLs, so none may hold search text. */
export type ParamList = {
  Review: {serverId?: string} | undefined;
  Resources: undefined;
  CreateResource: undefined;
  Resource: {resourceId: string};
  EditResource: {resourceId: string};
  CallList: undefined;
  Transfer: undefined;
  NotFound: undefined;
};

export type ScreenName = keyof ParamList;
export type ScreenProps<Name extends ScreenName> = NativeStackScreenProps<
  ParamList,
  Name
>;

export const linking: LinkingOptions<ParamList> = {
  prefixes: [],
  config: {
    path: 'admin',
    screens: {
      Review: {path: 'review/:serverId?', alias: ['']},
      Resources: 'listings',
      CreateResource: 'new-listing',
      Resource: 'listings/:resourceId',
      EditResource: 'listings/:resourceId/edit',
      CallList: 'calls',
      Transfer: 'data',
      NotFound: '*',
    },
  },
};

/** Returns to the screen if it is in the stack, which keeps its search and its scroll position. */
export function buildOpenAction<Name extends ScreenName>(
  name: Name,
  params?: ParamList[Name],
) {
  return CommonActions.navigate(name, params, {pop: true, merge: true});
}
