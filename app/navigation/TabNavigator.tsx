import {
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {MapScreen} from '../components/map/MapScreen';
import {MoreScreen, SavedScreen} from './lazyScreens';
import {renderScreenLayout} from './renderScreenLayout';
import type {TabParamList} from './routes';
import {TabBar} from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps) {
  return <TabBar {...props} />;
}

export function TabNavigator() {
  const {t} = useTranslation();
  return (
    <Tabs.Navigator
      backBehavior="fullHistory"
      tabBar={renderTabBar}
      screenLayout={renderScreenLayout}
      screenOptions={{headerShown: false}}>
      <Tabs.Screen
        name="Map"
        component={MapScreen}
        options={{title: t('common.tabs.map')}}
      />
      <Tabs.Screen
        name="Saved"
        component={SavedScreen}
        options={{title: t('common.tabs.saved')}}
      />
      <Tabs.Screen
        name="More"
        component={MoreScreen}
        options={{title: t('common.tabs.more')}}
      />
    </Tabs.Navigator>
  );
}
