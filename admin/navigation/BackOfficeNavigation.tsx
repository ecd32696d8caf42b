import type {ReactNode} from 'react';
import {View} from 'react-native';
import {
  DefaultTheme,
  NavigationContainer,
  type NavigationState,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {joinParts} from '../../app/common/textFormat';
import {useDeviceServices} from '../../app/services/device/useDeviceServices';
import {fixedColors} from '../../app/styles/tokens';
import {CallListScreen} from '../resources/CallListScreen';
import {CreateResourceScreen} from '../resources/CreateResourceScreen';
import {EditResourceScreen} from '../resources/EditResourceScreen';
import {ResourceScreen} from '../resources/ResourceScreen';
import {ResourcesScreen} from '../resources/ResourcesScreen';
import {ReviewScreen} from '../review/ReviewScreen';
import {linking, type ParamList} from '../routes';
import {TransferScreen} from '../transfer/TransferScreen';
import {layoutStyles} from '../ui/layoutStyles';
import {NavigationBar} from './NavigationBar';
import {NotFoundScreen} from './NotFoundScreen';

const Stack = createNativeStackNavigator<ParamList>();

/** The page's own background follows the color scheme. */
const theme = {
  ...DefaultTheme,
  colors: {...DefaultTheme.colors, background: fixedColors.transparent},
};

function renderLayout({
  state,
  children,
}: {
  state: NavigationState<ParamList>;
  children: ReactNode;
}) {
  return (
    <>
      <NavigationBar screenNames={state.routes.map(route => route.name)} />
      <View role="main" style={layoutStyles.fill}>
        {children}
      </View>
    </>
  );
}

export function BackOfficeNavigation() {
  const {focusScreen} = useDeviceServices();
  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: options =>
          joinParts([options?.title, 'Free Food Finder back office']),
      }}
      onStateChange={state =>
        state && focusScreen?.(state.routes[state.index].key)
      }>
      <Stack.Navigator
        layout={renderLayout}
        screenOptions={{headerShown: false}}>
        <Stack.Screen
          name="Review"
          component={ReviewScreen}
          options={{title: 'Review'}}
        />
        <Stack.Screen
          name="Resources"
          component={ResourcesScreen}
          options={{title: 'Listings'}}
        />
        <Stack.Screen
          name="CreateResource"
          component={CreateResourceScreen}
          options={{title: 'New listing'}}
        />
        <Stack.Screen
          name="Resource"
          component={ResourceScreen}
          getId={({params}) => params.resourceId}
          options={{title: 'Listing'}}
        />
        <Stack.Screen
          name="EditResource"
          component={EditResourceScreen}
          getId={({params}) => params.resourceId}
          options={{title: 'Edit listing'}}
        />
        <Stack.Screen
          name="CallList"
          component={CallListScreen}
          options={{title: 'Needs a call'}}
        />
        <Stack.Screen
          name="Transfer"
          component={TransferScreen}
          options={{title: 'Import and export'}}
        />
        <Stack.Screen
          name="NotFound"
          component={NotFoundScreen}
          options={{title: 'Page not found'}}
        />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
