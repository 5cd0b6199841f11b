import { sponsoredApplicantSchema } from '@/domain/team/contracts';
import { call } from '@/services/call';

import { type ApplicantForm, useApplicantForm } from '../requests/useApplicantForm';

export function useInvitedForm(code: string): ApplicantForm {
  return useApplicantForm({
    kind: 'register',
    variant: code,
    schema: sponsoredApplicantSchema,
    send: (request) => call('redeemInvitation', { ...request, code }),
  });
}

export function useFirstLineForm(): ApplicantForm {
  return useApplicantForm({
    kind: 'firstLine',
    schema: sponsoredApplicantSchema,
    send: (request) => call('registerToFirstLine', request),
  });
}
