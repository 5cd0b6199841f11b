import CookieManager from '@preeternal/react-native-cookie-manager';
import { render, screen } from '@testing-library/react-native';
import { canOpenURL, openURL } from 'expo-linking';
import { Share } from 'react-native';

import { phoneParts } from '@/phone/parts';

jest.mock('@preeternal/react-native-cookie-manager', () => ({
  __esModule: true,
  default: { clearAllStores: jest.fn() },
}));
jest.mock('@/phone/map/mapParts', () => ({ mapParts: {} }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: jest.fn() }));
jest.mock('react-native-webview', () => ({}));

test('openUrl does not consult canOpenURL, which is false for tel: on Android 11+', async () => {
  jest.mocked(canOpenURL).mockResolvedValue(false);
  await phoneParts.openUrl('tel:88001234567');
  expect(openURL).toHaveBeenCalledWith('tel:88001234567');
});

test('share passes a link inside `message`, because Android drops `url`', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await phoneParts.share('Join: https://join.example/invite/A');
  expect(share).toHaveBeenCalledWith({ message: 'Join: https://join.example/invite/A' });
});

test('clearCookies clears every native cookie store', async () => {
  await phoneParts.clearCookies();
  expect(CookieManager.clearAllStores).toHaveBeenCalledTimes(1);
});

test('KeyboardAvoidingContainer pads for the keyboard, because edge-to-edge Android does not resize the window', () => {
  render(<phoneParts.KeyboardAvoidingContainer testID="room" keyboardVerticalOffset={40} />);
  expect(screen.getByTestId('room').props).toMatchObject({ behavior: 'padding', keyboardVerticalOffset: 40 });
});
