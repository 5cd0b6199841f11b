import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ConsentBox } from '@/components/ConsentBox';
import { useGlance } from '@/hooks/useGlance';
import type { SubmissionForm } from '@/hooks/useSubmissionForm';

import { FormFailure } from '../shell/FormFailure';

interface SubmitBlockProps {
  form: Pick<SubmissionForm<object>, 'consent' | 'failure' | 'busy' | 'submit'>;
  purpose: ComponentProps<typeof ConsentBox>['purpose'];
}

/** The end of a request's or an office's form: consent, why it was not sent, and Submit. */
export function SubmitBlock({
  form: { consent, failure, busy, submit },
  purpose,
}: SubmitBlockProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { pendingRequest } = useGlance();
  // A duplicate sent from the web page or another device is not listed in this user's My Requests.
  const duplicateAction = pendingRequest
    ? { label: t('requests.mine.title'), onPress: () => navigate('MyRequests') }
    : { label: t('home.call.chat'), onPress: () => navigate('SupportChat') };
  return (
    <>
      <ConsentBox purpose={purpose} {...consent} />
      <FormFailure
        failure={failure}
        action={failure?.reason === 'duplicateRequest' ? duplicateAction : undefined}
      />
      <Button label={t('common.submit')} disabled={!consent.checked} busy={busy} onPress={submit} />
    </>
  );
}
