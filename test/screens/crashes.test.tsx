import { captureException, init } from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary, CrashReporter } from '@/app/shell/CrashBoundary';
import { startCrashReports } from '@/phone/crashReports';

import { renderScreen } from './support/renderScreen';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

test('with no DSN, Sentry is never called', () => {
  startCrashReports(null)(new Error('x'));
  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

test('a report holds no phone, email, address, user or breadcrumb', () => {
  startCrashReports('https://key@sentry.example/1');
  const [{ beforeSend, ...options }] = jest.mocked(init).mock.calls[0];
  const value =
    "Could not open URL 'tel:+79123456789' for иван@пример.рф, 8 (912) 345-67-89, at https://company.example/?token=abc";
  const event = {
    type: undefined,
    exception: { values: [{ value }] },
    user: { id: 'u' },
    breadcrumbs: [{ message: 'Иван' }],
  };

  expect(options).toMatchObject({ sendDefaultPii: false, maxBreadcrumbs: 0 });
  expect(beforeSend(event, {})).toEqual({
    exception: {
      values: [{ value: "Could not open URL '[removed]' for [removed] [removed], at [removed]" }],
    },
  });
});

test('a screen that throws is reported, and can be opened again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const report = jest.fn();
  const draw = jest.fn((): string => {
    throw new Error('Broken');
  });
  const Fragile = () => <Text>{draw()}</Text>;
  renderScreen(() => (
    <CrashReporter value={report}>
      <CrashBoundary>
        <Fragile />
      </CrashBoundary>
    </CrashReporter>
  ));
  expect(report.mock.calls).toEqual([[new Error('Broken')]]);

  draw.mockImplementation(() => 'Working');
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Working')).toBeOnTheScreen();
});
