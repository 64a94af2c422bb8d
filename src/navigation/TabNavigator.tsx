import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { DealsScreen } from '@/screens/deals/DealsScreen';
import { InvoicesHomeScreen } from '@/screens/invoices/InvoicesHomeScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { NewsScreen } from '@/screens/news/NewsScreen';

import { TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

function renderTabBar(props: BottomTabBarProps): ReactElement {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
      <Tab.Screen name="Invoices" component={InvoicesHomeScreen} />
      <Tab.Screen name="Deals" component={DealsScreen} />
      <Tab.Screen name="News" component={NewsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  );
}
