import { act, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide } from 'expo-splash-screen';

const mockEvaluatedModules: string[] = [];

function mockRecordEvaluation(moduleName: string) {
  mockEvaluatedModules.push(moduleName);
  return {};
}

jest.mock('firebase/firestore', () => mockRecordEvaluation('Firestore'));
jest.mock('@rnmapbox/maps', () => mockRecordEvaluation('Mapbox'));
jest.mock('@/domain/cities/cities.json', () => mockRecordEvaluation('city list'));
jest.mock('libphonenumber-js/max', () => mockRecordEvaluation('phone metadata'));

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'en' }] }));
jest.mock('@sentry/react-native', () => ({}));

// Fake timers hold back the animation frame after which the entry loads the rest of the app.
async function renderFirstFrame() {
  jest.useFakeTimers();
  jest.requireActual('../../index');
  const [App] = jest.mocked(registerRootComponent).mock.calls[0];
  render(<App />);
  await act(async () => {});
}

test('Home is drawn before Firestore, Mapbox, the city list or phone metadata is evaluated', async () => {
  await renderFirstFrame();
  expect(screen.getByText('Support chat')).toBeOnTheScreen();
  expect(mockEvaluatedModules).toEqual([]);
});

test('the splash screen is hidden once Home is drawn', async () => {
  await renderFirstFrame();
  expect(hide).toHaveBeenCalled();
});

test('the evaluation recorder detects a module that the app imports', () => {
  jest.requireActual('@/domain/phone');
  expect(mockEvaluatedModules).toEqual(['phone metadata']);
});
