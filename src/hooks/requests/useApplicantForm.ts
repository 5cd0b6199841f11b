import { StackActions, useNavigation } from '@react-navigation/native';
import { useLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/Toasts';
import type { InputSchema } from '@/domain/checkInput';
import { likelyCountry } from '@/domain/countries';
import { formatPhone } from '@/domain/phone';
import { applicantSchema } from '@/domain/requests/contracts';
import type { Applicant, OwnRequestKind, RequestKind } from '@/domain/requests/request';
import type { Envelope, Receipt } from '@/domain/submissions';
import { call } from '@/services/call';

import { useSession } from '../useSession';
import { type SubmissionForm, useSubmissionForm } from '../useSubmissionForm';

export type ApplicantForm = SubmissionForm<Record<keyof Applicant, string>> & { kind: RequestKind };

interface ApplicantFormOptions {
  kind: RequestKind;
  /** What else tells this request from another with the same fields, such as an invitation's code. */
  variant?: string;
  /** For a form that hides a field, whose drafted value must not hold it back. */
  schema?: InputSchema<Applicant>;
  send: (request: Applicant & Envelope) => Promise<Receipt>;
}

/** The registration form of every kind. Once sent, its screen gives way to "Request sent". */
export function useApplicantForm({
  kind,
  variant,
  schema = applicantSchema,
  send,
}: ApplicantFormOptions): ApplicantForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { user } = useSession();
  const [{ regionCode }] = useLocales();
  const forAnother = kind === 'firstLine';
  const self = forAnother ? null : user;

  // A person's own details follow them from one kind of request to the other.
  const form = useSubmissionForm(forAnother ? 'firstLine' : 'request', {
    initial: {
      applicantName: self?.fullName ?? '',
      phone: self ? formatPhone(self.phone) : '',
      email: self?.email ?? '',
      country: likelyCountry(regionCode),
      city: '',
      sponsorPartnerId: '',
    },
    schema,
    variant: [kind, variant],
    send,
    onSent: () => {
      if (navigation.isFocused()) navigation.dispatch(StackActions.replace('RequestSent', { kind }));
      else showToast(t('requests.sent.title'));
    },
  });
  return { ...form, kind };
}

export function useOwnRequestForm(kind: OwnRequestKind): ApplicantForm {
  return useApplicantForm({ kind, send: (request) => call('submitRequest', { ...request, kind }) });
}
