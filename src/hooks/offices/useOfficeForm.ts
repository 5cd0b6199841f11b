import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { CentreType } from '@/domain/map/centre';
import type { Point } from '@/domain/map/point';
import { officeSchema } from '@/domain/offices/contracts';
import { call } from '@/services/call';

import { type SubmissionForm, useSubmissionForm } from '../useSubmissionForm';

export interface PlaceValues {
  name: string;
  type: CentreType;
  address: string;
  /** Null until it is confirmed for the address as it now reads. */
  pin: Point | null;
}

/** The form of a suggested office. After submission, `OfficeSent` replaces its screen. */
export function useOfficeForm(): SubmissionForm<PlaceValues> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const sentId = useRef('');
  const initial: PlaceValues = { name: '', type: 'office', address: '', pin: null };
  return useSubmissionForm('office', {
    initial,
    schema: officeSchema,
    send: (office) => {
      sentId.current = office.key;
      return call('submitOffice', office);
    },
    onSent: ({ pin }) => {
      if (!navigation.isFocused()) return showToast(t('offices.sent.title'));
      navigation.dispatch(StackActions.replace('OfficeSent', { id: sentId.current, ...pin }));
    },
  });
}
