import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { colors } from '@/styles/theme';

import { HomeScreen } from '../home/HomeScreen';
import { type RootRoutes, sectionRoutes, type TabRoutes } from '../routes';
import { CoreBackground, coreScreen } from './core';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<RootRoutes>();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OWN_HEADER = { headerShown: false };

const laterTabs = (['Team', 'Training', 'Map', 'Profile'] as const).map((name) => (
  <Tab.Screen key={name} name={name} component={coreScreen(name)} />
));

const sectionScreens = (Object.keys(sectionRoutes) as (keyof typeof sectionRoutes)[]).map((name) => (
  <Stack.Screen key={name} name={name} component={coreScreen(name)} options={sectionRoutes[name]} />
));

function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={OWN_HEADER} tabBar={(bar) => <TabBar {...bar} />}>
      <Tab.Screen name="Home" component={HomeScreen} />
      {laterTabs}
    </Tab.Navigator>
  );
}

export function RootNavigator(): ReactElement {
  return (
    <NavigationContainer theme={THEME} documentTitle={{ enabled: false }}>
      <StatusBar style="dark" />
      <Stack.Navigator screenOptions={OWN_HEADER}>
        <Stack.Screen name="Tabs" component={Tabs} />
        {sectionScreens}
      </Stack.Navigator>
      <CoreBackground />
    </NavigationContainer>
  );
}
