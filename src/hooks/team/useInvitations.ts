import { useTranslation } from 'react-i18next';

import { invitationLabelSchema, invitationOptionsSchema } from '@/domain/team/contracts';
import { type Invitation, INVITATION_DEFAULTS } from '@/domain/team/invitation';
import { changeInvitation, createInvitation, watchInvitations } from '@/services/team/invitations';
import type { Paged } from '@/types/live';

import { type Action, useAction } from '../useAction';
import { type DraftedForm, useDraftedForm } from '../useDraftedForm';
import type { Form } from '../useForm';
import { useHandOff } from '../useHandOff';
import { usePaged } from '../usePaged';

export function useInvitations(uid: string): Paged<Invitation> {
  return usePaged(['invitations'], (count) => watchInvitations(uid, count));
}

export function useInvitationSharing(): (invitation: Pick<Invitation, 'code' | 'url'>) => void {
  const { t } = useTranslation();
  const { share } = useHandOff();
  return ({ code, url }) => share(t('team.invite.message', { code, url }));
}

/** Makes an invitation with the default limits and opens the share sheet. */
export function useQuickInvitation(): Action {
  const share = useInvitationSharing();
  return useAction(() => createInvitation({ label: null, ...INVITATION_DEFAULTS }), { onDone: share });
}

export function useInvitationOptionsForm(
  onMade: () => void,
): Form<{ label: string; maxUses: number; days: number }> {
  const share = useInvitationSharing();
  return useDraftedForm('invitationOptions', {
    initial: { label: '', ...INVITATION_DEFAULTS },
    schema: invitationOptionsSchema,
    send: async (options) => {
      const made = await createInvitation(options);
      onMade();
      share(made);
    },
  });
}

export function useLabelForm(
  { code, label }: Invitation,
  onSaved: () => void,
): DraftedForm<{ label: string }> {
  return useDraftedForm(`invitationLabel.${code}`, {
    initial: { label: label ?? '' },
    schema: invitationLabelSchema,
    send: (change) => changeInvitation(code, change).then(onSaved),
  });
}

/** Asks, then revokes the invitation with the given code. */
export function useRevocation(): Action<string> {
  const { t } = useTranslation();
  return useAction((code: string) => changeInvitation(code, { revoked: true }), {
    question: () => ({
      title: t('team.invite.revokeQuestion.title'),
      text: t('team.invite.revokeQuestion.text'),
      action: t('team.invite.revoke'),
      destructive: true,
    }),
    done: t('team.invite.revoked'),
  });
}
