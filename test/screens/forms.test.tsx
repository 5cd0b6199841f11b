import { act, render, renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { object } from 'yup';

import { TextField } from '@/components/TextField';
import { useDraftedForm } from '@/hooks/useDraftedForm';

jest.mock('react-i18next', () => ({ useTranslation: () => ({ t: String }) }));

const renderForm = (initial: { address: string; hours: string }) =>
  renderHook(() => useDraftedForm('centre', { initial, schema: object(), send: async () => {} }));

test('a restored draft does not revert a field that another user changed', async () => {
  const firstVisit = renderForm({ address: 'Old street', hours: '9–18' });
  await act(async () => firstVisit.result.current.set('hours', '10–19'));
  firstVisit.unmount();

  const secondVisit = renderForm({ address: 'New street', hours: '9–18' });

  expect(secondVisit.result.current.values).toEqual({ address: 'New street', hours: '10–19' });
});

test('a field error is announced to the screen reader', () => {
  render(<TextField label="Phone" error="Fill in this field" />);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Phone: Fill in this field');
});
