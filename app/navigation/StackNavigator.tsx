import type {ComponentProps} from 'react';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';
import {ResourceDetailScreen} from '../components/resource/ResourceDetailScreen';
import {SuggestionConfirmationScreen} from '../components/suggestions/SuggestionConfirmationScreen';
import {useIsMotionReduced} from '../ui/useIsMotionReduced';
import {
  AddResourceScreen,
  DataCreditsScreen,
  EditDraftScreen,
  HandoutScreen,
  MySuggestionsScreen,
  PrivacyScreen,
  SettingsScreen,
  SuggestEditScreen,
} from './lazyScreens';
import {renderScreenLayout} from './renderScreenLayout';
import type {StackParamList} from './routes';
import {TabNavigator} from './TabNavigator';
import {WindowLayout} from './WindowLayout';

const Stack = createNativeStackNavigator<StackParamList>();

function renderWindowLayout({
  state,
  children,
}: ComponentProps<typeof WindowLayout>) {
  return <WindowLayout state={state}>{children}</WindowLayout>;
}

export function StackNavigator() {
  const {t} = useTranslation();
  const animation = useIsMotionReduced() ? 'none' : 'default';
  return (
    <Stack.Navigator
      layout={renderWindowLayout}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false, animation}}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="ResourceDetail"
        component={ResourceDetailScreen}
        options={{title: t('resource.title')}}
      />
      <Stack.Screen
        name="SuggestEdit"
        component={SuggestEditScreen}
        options={{title: t('suggestions.titles.edit')}}
      />
      <Stack.Screen
        name="AddResource"
        component={AddResourceScreen}
        options={{title: t('suggestions.titles.add')}}
      />
      <Stack.Screen
        name="EditDraft"
        component={EditDraftScreen}
        options={{title: t('suggestions.titles.draft')}}
      />
      <Stack.Screen
        name="SuggestionConfirmation"
        component={SuggestionConfirmationScreen}
        options={{title: t('suggestions.titles.confirmation')}}
      />
      <Stack.Screen
        name="MySuggestions"
        component={MySuggestionsScreen}
        options={{title: t('suggestions.titles.list')}}
      />
      <Stack.Screen
        name="Handout"
        component={HandoutScreen}
        options={{title: t('handout.title')}}
      />
      <Stack.Screen
        name="Settings"
        component={SettingsScreen}
        options={{title: t('settings.title')}}
      />
      <Stack.Screen
        name="Privacy"
        component={PrivacyScreen}
        options={{title: t('settings.privacy.title')}}
      />
      <Stack.Screen
        name="DataCredits"
        component={DataCreditsScreen}
        options={{title: t('settings.credits.title')}}
      />
    </Stack.Navigator>
  );
}
