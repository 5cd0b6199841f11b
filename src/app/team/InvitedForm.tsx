import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { useInvitedForm } from '@/hooks/team/useSponsoredForms';
import { useSession } from '@/hooks/useSession';

import { ApplicantFields } from '../registration/ApplicantFields';

interface InvitedFormProps {
  code: string;
  /** Opens the plain form, which shares this one's draft. */
  onRegisterAnyway: () => void;
}

export function InvitedForm({ code, onRegisterAnyway }: InvitedFormProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user } = useSession();
  const form = useInvitedForm(code);
  return (
    <>
      {!user && (
        <Button
          compact
          look="plain"
          label={t('team.invitation.haveAccount')}
          onPress={() => navigate('SignIn')}
        />
      )}
      <ApplicantFields form={form} />
      {form.failure?.reason === 'invitationExpired' && (
        <Button look="secondary" label={t('team.invitation.registerAnyway')} onPress={onRegisterAnyway} />
      )}
    </>
  );
}
