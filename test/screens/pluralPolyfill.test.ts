jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('@sentry/react-native', () => ({}));

test('the production entry has Russian plurals on an engine with no Intl.PluralRules, as Hermes is', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  jest.requireActual('../../index');
  const { textsIn } = jest.requireActual('@/i18n/texts');
  expect([1, 2, 5, 21].map((count) => textsIn('ru')('consent.days', { count }))).toEqual([
    '1 день',
    '2 дня',
    '5 дней',
    '21 день',
  ]);
});
