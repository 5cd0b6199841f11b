import '@/i18n/texts';

import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { PartsContext } from '@/contexts/PartsContext';
import { QuestionProvider } from '@/contexts/QuestionContext';
import { i18n } from '@/i18n/i18n';
import { queryClient } from '@/services/queryClient';
import type { Parts } from '@/types/parts';

const Stack = createNativeStackNavigator();
const Blank = () => null;

// A clean-up timer would keep Jest running.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

interface Options {
  params?: object;
  parts?: Partial<Parts>;
  /** Routes that the screen may go to. They draw nothing. */
  routes?: string[];
}

/** Mounts one screen, as the route "Tested" above the route "Tabs". */
export function renderScreen(Tested, { params, parts: given, routes = [] }: Options = {}) {
  const navigation = createNavigationContainerRef();
  const parts = {
    KeyboardScroll: ScrollView,
    KeyboardAvoidingContainer: View,
    openUrl: jest.fn(async () => {}),
    share: jest.fn(async () => {}),
    clearCookies: jest.fn(async () => {}),
    ...given,
  } as jest.Mocked<Parts>;
  const rendered = render(
    <I18nextProvider i18n={i18n}>
      <PartsContext value={parts}>
        <QueryClientProvider client={queryClient}>
          <QuestionProvider>
            <NavigationContainer
              ref={navigation}
              initialState={{ index: 1, routes: [{ name: 'Tabs' }, { name: 'Tested', params }] }}
            >
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                {['Tabs', ...routes].map((name) => (
                  <Stack.Screen key={name} name={name} component={Blank} />
                ))}
                <Stack.Screen name="Tested" component={Tested} />
              </Stack.Navigator>
            </NavigationContainer>
          </QuestionProvider>
        </QueryClientProvider>
      </PartsContext>
    </I18nextProvider>,
  );
  return { parts, unmount: rendered.unmount, currentRoute: () => navigation.getCurrentRoute() };
}
