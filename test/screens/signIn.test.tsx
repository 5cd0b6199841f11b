import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { SignInScreen } from '@/app/profile/SignInScreen';
import { sendCode, signInWithCode } from '@/services/accounts/signIn';

import { renderScreen } from './support/renderScreen';

jest.mock('@/services/accounts/signIn', () => ({ sendCode: jest.fn(), signInWithCode: jest.fn() }));

afterEach(() => jest.restoreAllMocks());

async function openCodeStep() {
  jest.mocked(sendCode).mockResolvedValue(Date.now() + 60_000);
  renderScreen(SignInScreen);
  fireEvent.changeText(screen.getByLabelText('Phone'), '8 912 345-67-89');
  fireEvent.press(screen.getByRole('checkbox'));
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  return screen.findByLabelText('Code from the SMS', {}, { timeout: 10_000 });
}

test.each([
  ['ios', 'one-time-code'],
  ['android', 'sms-otp'],
] as const)(
  'on %s the field asks for %s autofill, and a code reported twice costs one try',
  async (system, autofill) => {
    jest.replaceProperty(Platform, 'OS', system);
    jest.mocked(signInWithCode).mockReset().mockRejectedValue(new Error('Outage'));
    const { props } = await openCodeStep();
    expect(props.autoComplete).toBe(autofill);
    act(() => ['123456', '123456'].forEach(props.onChangeText));
    await screen.findByText(/^The server did not answer/);
    expect(jest.mocked(signInWithCode).mock.calls).toMatchObject([
      [{ phone: '+79123456789', code: '123456' }],
    ]);
  },
);

test('a minute spent in another app, with timers stopped, ends the countdown', async () => {
  await openCodeStep();
  expect(screen.getByRole('button', { name: /^New code in/ })).toBeDisabled();
  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + 60_000);
  expect(await screen.findByRole('button', { name: 'Send a new code' }, { timeout: 10_000 })).toBeEnabled();
});

test('Android’s Back leads from the code to the number, as it was typed', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  await openCodeStep();
  await act(async () => listen.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 }));
  expect(screen.getByLabelText('Phone')).toHaveDisplayValue('8 912 345-67-89');
});
