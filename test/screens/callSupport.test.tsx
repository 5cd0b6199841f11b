import { act, fireEvent, screen } from '@testing-library/react-native';

import { CallSupportScreen } from '@/app/home/CallSupportScreen';
import { CONSENT_VERSION } from '@/domain/consent/consent';
import { consentStore } from '@/stores/consent';

import { renderScreen } from './support/renderScreen';

test('agreement to an earlier text does not count: the notice shows again before the dialer', async () => {
  consentStore.setState({ agreed: { supportCall: CONSENT_VERSION - 1 } });
  const { parts, currentRoute } = renderScreen(CallSupportScreen);
  expect(parts.openUrl).not.toHaveBeenCalled();

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Agree and call' })));
  expect(parts.openUrl.mock.calls).toEqual([['tel:88000001234']]);
  expect(consentStore.getState().unsent).toMatchObject([
    { purpose: 'supportCall', consentVersion: CONSENT_VERSION },
  ]);
  expect(currentRoute().name).toBe('Tabs');
});
