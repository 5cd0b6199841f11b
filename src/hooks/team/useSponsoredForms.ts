import { call } from '@/services/call';

import { type ApplicantForm, useApplicantForm } from '../requests/useApplicantForm';

export function useInvitedForm(code: string): ApplicantForm {
  return useApplicantForm({
    kind: 'register',
    variant: code,
    send: (request) => call('redeemInvitation', { ...request, code }),
  });
}

export function useFirstLineForm(): ApplicantForm {
  return useApplicantForm({ kind: 'firstLine', send: (request) => call('registerToFirstLine', request) });
}
