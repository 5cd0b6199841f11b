import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import {
  CommonActions,
  createNavigationContainerRef,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { QuestionProvider } from '@/contexts/QuestionContext';
import { colors } from '@/styles/theme';

import { HomeScreen } from '../home/HomeScreen';
import { type Destination, type Open, OpenContext } from '../home/useOpen';
import { type RootRoutes, type ScreenName, sectionRoutes, type TabRoutes } from '../routes';
import { screens } from '../screens';
import { Background } from './Background';
import { CrashBoundary } from './CrashBoundary';
import { TabBar } from './TabBar';

const Tab = createBottomTabNavigator<TabRoutes>();
const Stack = createNativeStackNavigator<RootRoutes>();
const container = createNavigationContainerRef();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.page } };
const OWN_HEADER = { headerShown: false };

const open: Open = (...[name, params]) => container.dispatch(CommonActions.navigate(name, params));
const componentOf = (name: ScreenName): (() => ComponentType) => screens[name] as () => ComponentType;

interface Surrounded {
  navigation: { canGoBack: () => boolean; goBack: () => void };
  children: ReactElement;
}

function surround({ navigation, children }: Surrounded): ReactElement {
  return (
    <CrashBoundary onLeave={() => navigation.canGoBack() && navigation.goBack()}>
      <QuestionProvider>{children}</QuestionProvider>
    </CrashBoundary>
  );
}

function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      screenOptions={OWN_HEADER}
      screenLayout={surround}
      tabBar={({ state, navigation }) => (
        <TabBar current={state.routeNames[state.index]} onSelect={navigation.navigate} />
      )}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      {(['Team', 'Training', 'Map', 'Profile'] as const).map((name) => (
        <Tab.Screen key={name} name={name} getComponent={componentOf(name)} />
      ))}
    </Tab.Navigator>
  );
}

export function RootNavigator({ asked }: { asked: Destination | null }): ReactElement {
  return (
    <NavigationContainer
      ref={container}
      theme={THEME}
      documentTitle={{ enabled: false }}
      onReady={() => asked && open(...asked)}
    >
      <OpenContext value={open}>
        <Stack.Navigator screenOptions={OWN_HEADER} screenLayout={surround}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {(Object.keys(sectionRoutes) as (keyof typeof sectionRoutes)[]).map((name) => (
            <Stack.Screen
              key={name}
              name={name}
              getComponent={componentOf(name)}
              options={sectionRoutes[name]}
            />
          ))}
        </Stack.Navigator>
      </OpenContext>
      <QuestionProvider>
        <Background />
      </QuestionProvider>
    </NavigationContainer>
  );
}
