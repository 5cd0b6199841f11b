import { act, fireEvent, screen } from '@testing-library/react-native';

import { AddOfficeScreen } from '@/app/offices/AddOfficeScreen';
import { CentreEditorScreen } from '@/app/offices/CentreEditorScreen';
import { i18n } from '@/i18n/i18n';
import { saveDraft } from '@/stores/drafts';

import { renderScreen } from './support/renderScreen';

jest.mock('@/services/call', () => ({ call: async () => null }));

async function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(() => jest.advanceTimersByTimeAsync(1000));
}

test.each([
  ['office', AddOfficeScreen],
  ['centre.add', CentreEditorScreen],
])('clearing the draft %j discards its pin', async (draftId, FormScreen) => {
  jest.useFakeTimers();
  saveDraft(draftId, { name: 'Офис', address: 'За рекой', pin: { lat: 55.79, lng: 49.11 } });
  renderScreen(FormScreen, { params: { kind: 'add' }, parts: { MapView: null } });
  await pressButton(i18n.t('requests.form.startOver'));
  await pressButton(i18n.t('common.clear'));
  await act(async () => fireEvent.changeText(screen.getByLabelText('Address'), 'За мостом'));
  await pressButton(/Place on the map/);
  expect(screen.getByLabelText('Confirm the pin')).toBeDisabled();
});
